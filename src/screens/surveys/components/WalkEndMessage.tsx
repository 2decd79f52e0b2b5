import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import { Button } from '@/components/ui/Button';
import { StateMessage } from '@/components/ui/StateMessage';
import { useFeedback } from '@/contexts/useFeedback';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useServices } from '@/contexts/useServices';
import { describeTally } from '@/lib/surveys/surveyLabels';
import type { SurveyResult } from '@/lib/surveys/surveyResult';
import { GoToPointButton } from './GoToPointButton';

export function WalkEndMessage({ result }: { result: SurveyResult }) {
  const { survey, points, tally } = result;
  const { t } = useLocalizer();

  const { surveys } = useServices();
  const { tryAction } = useFeedback();
  const skippedPoint = points.find((point) => !point.measurement);

  return (
    <StateMessage
      icon={skippedPoint ? Flag : CircleCheck}
      tone={skippedPoint ? 'accent' : 'success'}
      title={t(skippedPoint ? 'surveys.walk.endOfRoute' : 'surveys.walk.allMeasured')}
      message={describeTally(tally, t)}
    >
      {skippedPoint && (
        <Button
          label={t('surveys.walk.measureSkipped')}
          variant="secondary"
          onPress={() => tryAction(() => surveys.goToPoint(survey.id, skippedPoint.targetId))}
        />
      )}
      <GoToPointButton label={t('surveys.walk.measureAgain')} result={result} />
    </StateMessage>
  );
}
