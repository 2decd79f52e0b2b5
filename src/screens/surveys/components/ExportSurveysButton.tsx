import Share2 from 'lucide-react-native/icons/share-2';
import { IconButton } from '@/components/ui/Button';
import { useAppNavigation } from '@/contexts/useAppNavigation';
import { useLocalizer } from '@/contexts/useLocalizer';
import { listMeasurements, type SurveyResult } from '@/lib/surveys/surveyResult';

/** Exports results with the one record that counts for each point. */
export function ExportSurveysButton({ results }: { results: SurveyResult[] }) {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const recordIds = listMeasurements(results.flatMap(({ points }) => points)).map(({ recordId }) => recordId);
  const surveyIds = results.map(({ survey }) => survey.id);
  return (
    <IconButton
      icon={Share2}
      label={t('export.title')}
      isDisabled={recordIds.length === 0}
      onPress={() => navigation.navigate('export', { recordIds, surveyIds })}
    />
  );
}
