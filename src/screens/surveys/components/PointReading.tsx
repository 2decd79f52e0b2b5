import History from 'lucide-react-native/icons/history';
import { SignalDialSection } from '@/components/readings/signal/SignalDialSection';
import { ListCard } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Notice';
import { Quantity } from '@/components/ui/Quantity';
import { Row } from '@/components/ui/Row';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useSurveys } from '@/contexts/useStoredData';
import { useSurveyResult } from '@/contexts/useSurveyResult';
import { computeChangeDb } from '@/lib/surveys/compareSurveys';
import { formatChangeDb, formatRsrp } from '@/lib/surveys/surveyLabels';
import { findPreviousSurvey } from '@/lib/surveys/surveyOrder';
import { getJudgedCell } from '@/lib/surveys/surveyResult';
import type { SignalPayload } from '@/types/signal.types';
import type { Survey } from '@/types/survey.types';

interface PointReadingProps {
  survey: Survey;
  targetId: string;
  payload: SignalPayload;
}

/** The live dial and the change since the previous survey. */
export function PointReading({ survey, targetId, payload }: PointReadingProps) {
  const localizer = useLocalizer();
  const previousResult = useSurveyResult(findPreviousSurvey(survey, useSurveys())?.id ?? null);
  const previousMeasurement = previousResult?.points.find(
    (point) => point.targetId === targetId,
  )?.measurement;
  const cell = getJudgedCell(payload);

  return (
    <>
      <SignalDialSection cell={cell} noServiceReason={payload.noServiceReason} />
      {previousMeasurement && (
        <ListCard>
          <Row
            icon={History}
            title={previousResult.survey.name}
            subtitle={formatRsrp(previousMeasurement.rsrp, localizer)}
            value={
              <Quantity
                value={formatChangeDb(computeChangeDb(previousMeasurement.rsrp, cell.rsrp), localizer)}
                unit="dB"
              />
            }
          />
        </ListCard>
      )}
      {payload.anchor && <Footnote>{localizer.t('surveys.anchorNote')}</Footnote>}
    </>
  );
}
