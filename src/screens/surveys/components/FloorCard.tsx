import { clsx } from 'clsx';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { CardHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { TONE_STYLES } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useTextSpace } from '@/components/ui/useTextSpace';
import { useLocalizer } from '@/contexts/useLocalizer';
import { joinParts } from '@/lib/format/text';
import { classifyRsrp, getQualityTone } from '@/lib/signal/quality';
import {
  describeTally,
  formatPassRate,
  formatPointName,
  formatPointNumber,
  formatRsrp,
  getVerdict,
} from '@/lib/surveys/surveyLabels';
import { isPassing, tallyPoints } from '@/lib/surveys/surveyResult';
import { formatFloorHeading } from '@/lib/targets/targetLabels';
import type { SurveyPoint } from '@/types/survey.types';

const CELL_WIDTH_CLASS_NAMES = { regular: 'w-[19.99%]', compact: 'w-[24.99%]', minimal: 'w-[33.32%]' };

interface FloorCardProps {
  floor: string;
  points: SurveyPoint[];
  thresholdDbm: number;
  /** Returns undefined for a point that has no action. */
  getPointAction: (point: SurveyPoint) => (() => void) | undefined;
}

export function FloorCard({ floor, points, thresholdDbm, getPointAction }: FloorCardProps) {
  const { t } = useLocalizer();
  const cellWidthClassName = CELL_WIDTH_CLASS_NAMES[useTextSpace()];
  const tally = tallyPoints(points, thresholdDbm);
  return (
    <Card>
      <CardHeader
        title={formatFloorHeading(floor, t)}
        caption={joinParts(tally.passPct !== null && formatPassRate(tally), describeTally(tally, t))}
      />
      <View className="-m-[3px] flex-row flex-wrap">
        {points.map((point) => (
          <View key={point.targetId} className={clsx('p-[3px]', cellWidthClassName)}>
            <PointCell point={point} thresholdDbm={thresholdDbm} onPress={getPointAction(point)} />
          </View>
        ))}
      </View>
    </Card>
  );
}

function PointCell({
  point,
  thresholdDbm,
  onPress,
}: {
  point: SurveyPoint;
  thresholdDbm: number;
  onPress?: () => void;
}) {
  const localizer = useLocalizer();
  const { t, formatNumber } = localizer;
  const { measurement } = point;
  const tone = measurement ? getQualityTone(classifyRsrp(measurement.rsrp)) : 'muted';
  const isFailure = measurement !== null && !isPassing(measurement.rsrp, thresholdDbm);
  const outcome = measurement
    ? joinParts(formatRsrp(measurement.rsrp, localizer), getVerdict(!isFailure, t).label)
    : t('surveys.notMeasured');

  return (
    <Touchable
      role="button"
      aria-label={`${formatPointName(point, t)}: ${outcome}`}
      disabled={!onPress}
      onPress={onPress}
      className={clsx(
        'min-h-13 grow items-center justify-center rounded-xl border px-0.5 active:opacity-70',
        TONE_STYLES[tone].tint,
        isFailure ? 'border-very-poor' : 'border-transparent',
      )}
    >
      <View className="max-w-full flex-row items-center gap-0.5">
        <Text variant="axis" tone="muted" numberOfLines={4} className="shrink text-center">
          {formatPointNumber(point)}
        </Text>
        {isFailure && <Icon icon={X} tone="danger" size={13} />}
      </View>
      <Text variant="label" tone={tone} className="tabular-nums">
        {measurement ? formatNumber(measurement.rsrp) : '·'}
      </Text>
    </Touchable>
  );
}
