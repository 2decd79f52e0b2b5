import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { SignalDialSection } from '@/components/readings/signal/SignalDialSection';
import { ListCard } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { Footnote } from '@/components/ui/Notice';
import { Quantity } from '@/components/ui/Quantity';
import { Row } from '@/components/ui/Row';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useSurveys } from '@/contexts/useStoredData';
import { useSurveyResult } from '@/contexts/useSurveyResult';
import { computeChangeDb } from '@/lib/surveys/compareSurveys';
import { formatChangeDb, formatRsrp, getVerdict } from '@/lib/surveys/surveyLabels';
import { findPreviousSurvey } from '@/lib/surveys/surveyOrder';
import { getJudgedCell, isPassing } from '@/lib/surveys/surveyResult';
import type { SignalPayload } from '@/types/signal.types';
import type { Survey } from '@/types/survey.types';

interface PointReadingProps {
  survey: Survey;
  targetId: string;
  payload: SignalPayload;
}

/** The live dial, pass or fail, and the change since the previous survey. */
export function PointReading({ survey, targetId, payload }: PointReadingProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const previousResult = useSurveyResult(findPreviousSurvey(survey, useSurveys())?.id ?? null);
  const previousMeasurement = previousResult?.points.find(
    (point) => point.targetId === targetId,
  )?.measurement;
  const cell = getJudgedCell(payload);
  const isPass = isPassing(cell.rsrp, survey.thresholdDbm);
  const verdict = getVerdict(isPass, t);

  return (
    <>
      <SignalDialSection cell={cell} noServiceReason={payload.noServiceReason} />
      <ListCard>
        <Row
          leading={<IconBadge icon={isPass ? CircleCheck : CircleX} tone={verdict.tone} />}
          title={verdict.label}
          subtitle={
            previousMeasurement
              ? `${previousResult.survey.name}: ${formatRsrp(previousMeasurement.rsrp, localizer)}`
              : undefined
          }
          value={
            previousMeasurement && (
              <Quantity
                value={formatChangeDb(computeChangeDb(previousMeasurement.rsrp, cell.rsrp), localizer)}
                unit="dB"
              />
            )
          }
        />
      </ListCard>
      {payload.anchor && <Footnote>{t('surveys.anchorNote')}</Footnote>}
    </>
  );
}
