import { intersection } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { DEFAULT_THRESHOLD_DBM, type Survey, type SurveyFields } from '@/types/survey.types';

/** Repeats the latest of buildingSurveys, which is sorted newest first, or else covers all of buildingTargetIds. */
export function getSurveyDefaults(
  buildingTargetIds: string[],
  buildingSurveys: readonly Survey[],
  t: TFunction,
): Omit<SurveyFields, 'building'> {
  const previousSurvey = buildingSurveys[0];
  const previousTargetIds = intersection(previousSurvey?.targetIds ?? [], buildingTargetIds);
  const firstNames = [t('surveys.defaultNames.before'), t('surveys.defaultNames.after')];
  return {
    name:
      firstNames[buildingSurveys.length] ??
      t('surveys.defaultNames.numbered', { number: buildingSurveys.length + 1 }),
    thresholdDbm: previousSurvey?.thresholdDbm ?? DEFAULT_THRESHOLD_DBM,
    targetIds: previousTargetIds.length > 0 ? previousTargetIds : buildingTargetIds,
  };
}
