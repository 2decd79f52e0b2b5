import { useLocalizer } from '@/contexts/useLocalizer';
import { useRecordSummaries, useSurveys, useTargets } from '@/contexts/useStoredData';
import { joinParts } from '@/lib/format/text';

/** Example description: "128 records · 12 targets · 2 surveys". */
export function useStoredCounts(): { description: string; isEmpty: boolean } {
  const { t } = useLocalizer();
  const recordCount = useRecordSummaries().length;
  const targetCount = useTargets().length;
  const surveyCount = useSurveys().length;
  return {
    isEmpty: recordCount + targetCount + surveyCount === 0,
    description: joinParts(
      t('common.recordCount', { count: recordCount }),
      t('common.targetCount', { count: targetCount }),
      surveyCount > 0 && t('common.surveyCount', { count: surveyCount }),
    ),
  };
}
