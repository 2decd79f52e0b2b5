import Flag from 'lucide-react-native/icons/flag';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState } from 'react';
import { useStore } from 'zustand';
import { Button, IconButton } from '@/components/ui/Button';
import { useFeedback } from '@/contexts/useFeedback';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useServices } from '@/contexts/useServices';
import { useSurveyResult } from '@/contexts/useSurveyResult';
import { ScrollBody } from '@/layouts/ScrollBody';
import { StackLayout } from '@/layouts/Stack.layout';
import { CellStateMessage } from '@/layouts/tool/CellStateMessage';
import { findCurrentPoint } from '@/lib/surveys/surveyOrder';
import { getJudgedCell, isPassing } from '@/lib/surveys/surveyResult';
import { freezeReading } from '@/services/freezeReading';
import type { ScreenProps } from '@/types/navigation.types';
import { CurrentPointCard } from './components/CurrentPointCard';
import { FinishSurveyDialog } from './components/FinishSurveyDialog';
import { PointReading } from './components/PointReading';
import { SavePointButton } from './components/SavePointButton';
import { UndoButton } from './components/UndoButton';
import { WalkEndMessage } from './components/WalkEndMessage';
import { usePointMeasurement } from './hooks/usePointMeasurement';

export function SurveyMeasurementScreen({ navigation, route }: ScreenProps<'surveyMeasurement'>) {
  const { surveyId } = route.params;
  const { t, formatNumber } = useLocalizer();
  const { surveys, records } = useServices();
  const { tryAction } = useFeedback();
  const result = useSurveyResult(surveyId);
  const lastRecord = useStore(records.store, () => surveys.findLastRecord(surveyId));
  const [isFinishing, setIsFinishing] = useState(false);
  const { sensor, payload, readiness } = usePointMeasurement(lastRecord?.takenAt);
  if (!result) return null;

  const { survey } = result;
  const point = findCurrentPoint(result);
  const isPass = payload && isPassing(getJudgedCell(payload).rsrp, survey.thresholdDbm);
  const openResult = () => navigation.replace('surveyResult', { surveyId });

  function savePoint() {
    if (!point || !payload) return;
    const reading = freezeReading({ kind: 'signal', payload });
    tryAction(() => surveys.savePoint(surveyId, point.targetId, reading), t('save.saved'));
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
    <Button label={t('surveys.finish.action')} icon={Flag} onPress={() => setIsFinishing(true)} />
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
            <CurrentPointCard result={result} point={point} isPass={isPass} />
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
      {isFinishing && (
        <FinishSurveyDialog
          surveyId={surveyId}
          onFinished={openResult}
          onClose={() => setIsFinishing(false)}
        />
      )}
    </StackLayout>
  );
}
