import Flag from 'lucide-react-native/icons/flag';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useMemo } from 'react';
import { Button, IconButton } from '@/components/ui/Button';
import { useFeedback } from '@/contexts/useFeedback';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useServices } from '@/contexts/useServices';
import { useRecordSummaries } from '@/contexts/useStoredData';
import { useSurveyResult } from '@/contexts/useSurveyResult';
import { ScrollBody } from '@/layouts/ScrollBody';
import { StackLayout } from '@/layouts/Stack.layout';
import { CellStateMessage } from '@/layouts/tool/CellStateMessage';
import { findCurrentPoint } from '@/lib/surveys/surveyOrder';
import { filterSurveyRecords } from '@/lib/surveys/surveyResult';
import type { ScreenProps } from '@/types/navigation.types';
import { CurrentPointCard } from './components/CurrentPointCard';
import { PointReading } from './components/PointReading';
import { SavePointButton } from './components/SavePointButton';
import { UndoButton } from './components/UndoButton';
import { WalkEndMessage } from './components/WalkEndMessage';
import { usePointMeasurement } from './hooks/usePointMeasurement';

export function SurveyMeasurementScreen({ navigation, route }: ScreenProps<'surveyMeasurement'>) {
  const { surveyId } = route.params;
  const { t, formatNumber } = useLocalizer();
  const { surveys } = useServices();
  const { tryAction } = useFeedback();
  const result = useSurveyResult(surveyId);
  const summaries = useRecordSummaries();
  const lastRecord = useMemo(() => filterSurveyRecords(summaries, surveyId)[0], [summaries, surveyId]);
  const { sensor, payload, readiness } = usePointMeasurement(lastRecord?.takenAt);
  if (!result) return null;

  const { survey } = result;
  const point = findCurrentPoint(result);
  const openResult = () => navigation.replace('surveyResult', { surveyId });

  function savePoint() {
    if (point && payload)
      tryAction(() => surveys.savePoint(surveyId, point.targetId, payload), t('save.saved'));
  }

  function finishSurvey() {
    if (tryAction(() => surveys.finishSurvey(surveyId))) openResult();
  }

  const actions = point ? (
    <>
      <Button
        label={t('surveys.walk.skip')}
        icon={SkipForward}
        variant="secondary"
        widthShare={1}
        onPress={() => tryAction(() => surveys.goToNextPoint(surveyId, point.targetId))}
      />
      <SavePointButton readiness={readiness} onPress={savePoint} />
    </>
  ) : (
    <Button label={t('surveys.finish.action')} icon={Flag} onPress={finishSurvey} />
  );

  return (
    <StackLayout
      title={survey.name}
      subtitle={t('surveys.walk.threshold', { threshold: formatNumber(survey.thresholdDbm) })}
      headerActions={
        <>
          {lastRecord && <UndoButton surveyId={surveyId} lastRecord={lastRecord} />}
          <IconButton icon={LayoutGrid} label={t('surveys.walk.showResult')} onPress={openResult} />
        </>
      }
      actions={actions}
    >
      <ScrollBody>
        {point ? (
          <>
            <CurrentPointCard result={result} point={point} />
            {payload ? (
              <PointReading survey={survey} targetId={point.targetId} payload={payload} />
            ) : (
              <CellStateMessage sensor={sensor} />
            )}
          </>
        ) : (
          <WalkEndMessage result={result} />
        )}
      </ScrollBody>
    </StackLayout>
  );
}
