import { memo } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/contexts/useLocalizer';
import { formatPointName, formatRsrp, getVerdict } from '@/lib/surveys/surveyLabels';
import { findNextPoint } from '@/lib/surveys/surveyOrder';
import type { SurveyResult } from '@/lib/surveys/surveyResult';
import type { SurveyPoint } from '@/types/survey.types';
import { GoToPointButton } from './GoToPointButton';

interface CurrentPointCardProps {
  result: SurveyResult;
  point: SurveyPoint;
  /** Of the live reading. Null while there is none. */
  isPass: boolean | null;
}

/** Memoized, because its screen renders with every sample. */
export const CurrentPointCard = memo(function CurrentPointCard({
  result,
  point,
  isPass,
}: CurrentPointCardProps) {
  const { points, tally } = result;
  const localizer = useLocalizer();
  const { t } = localizer;
  const nextPoint = findNextPoint(result, point.targetId);

  return (
    <Card>
      <View className="-my-4 flex-row items-center gap-3">
        <Text variant="tag" tone="muted" className="flex-1">
          {t('surveys.walk.position', { number: points.indexOf(point) + 1, total: points.length })}
        </Text>
        <GoToPointButton label={t('surveys.walk.change')} result={result} />
      </View>
      <View className="gap-2">
        <View className="min-h-8 flex-row items-center gap-2">
          <Text variant="title" role="heading" aria-live="polite" className="flex-1">
            {formatPointName(point, t)}
          </Text>
          {isPass !== null && <Pill {...getVerdict(isPass, t)} />}
        </View>
        <ProgressBar fraction={tally.measuredCount / points.length} />
        <Text variant="caption" tone="muted">
          {nextPoint
            ? t('surveys.walk.next', { name: formatPointName(nextPoint, t) })
            : t('surveys.walk.lastPoint')}
        </Text>
        {point.measurement && (
          <Text variant="caption" tone="accent">
            {t('surveys.walk.alreadyMeasured', { value: formatRsrp(point.measurement.rsrp, localizer) })}
          </Text>
        )}
      </View>
    </Card>
  );
});
