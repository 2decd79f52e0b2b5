import { filterByBuilding } from '@/lib/targets/findTargets';
import type { Survey, SurveyPoint } from '@/types/survey.types';
import type { SurveyResult } from './surveyResult';

/** If the current point's target was deleted, the walk continues at the next unmeasured point. */
export function findCurrentPoint(result: SurveyResult): SurveyPoint | undefined {
  const { currentTargetId } = result.survey;
  if (currentTargetId === null) return undefined;
  return (
    result.points.find((point) => point.targetId === currentTargetId) ??
    findNextPoint(result, currentTargetId)
  );
}

/** Returns the first unmeasured point after targetId. Points that were skipped earlier are not revisited. */
export function findNextPoint({ survey, points }: SurveyResult, targetId: string): SurveyPoint | undefined {
  const laterTargetIds = survey.targetIds.slice(survey.targetIds.indexOf(targetId) + 1);
  return points.find((point) => !point.measurement && laterTargetIds.includes(point.targetId));
}

/** Returns the other surveys of the same building, in the order of surveys. */
export function listComparableSurveys(survey: Survey, surveys: readonly Survey[]): Survey[] {
  return filterByBuilding(surveys, survey.building).filter(({ id }) => id !== survey.id);
}

/** surveys is sorted newest first. */
export function findPreviousSurvey(survey: Survey, surveys: readonly Survey[]): Survey | undefined {
  return listComparableSurveys(survey, surveys).find(({ startedAt }) => startedAt < survey.startedAt);
}
