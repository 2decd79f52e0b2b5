import { useMemo } from 'react';
import { buildSurveyResult, type SurveyResult } from '@/lib/surveys/surveyResult';
import { useRecordSummaries, useSurvey, useTargets } from './useStoredData';

export function useSurveyResult(surveyId: string | null): SurveyResult | undefined {
  const survey = useSurvey(surveyId);
  const summaries = useRecordSummaries();
  const targets = useTargets();
  return useMemo(() => survey && buildSurveyResult(survey, summaries, targets), [survey, summaries, targets]);
}
