import { View } from 'react-native';
import { BubbleLevel } from '@/components/graphs/BubbleLevel';
import { Pill } from '@/components/ui/Pill';
import { StatisticRow } from '@/components/ui/StatisticRow';
import { useLocalizer } from '@/contexts/useLocalizer';
import { isWithinTolerance } from '@/lib/motion/tilt';
import type { ReadingProps } from './reading.types';
import { ReadingSection } from './ReadingSection';

/** steadyFraction is the elapsed part of the steady time, which only the live tool has. */
export function LevelReading({
  payload,
  steadyFraction,
}: ReadingProps<'level'> & { steadyFraction?: number }) {
  const { t, formatNumber } = useLocalizer();
  const isSettling = steadyFraction !== undefined && steadyFraction < 1;
  return (
    <ReadingSection>
      <BubbleLevel payload={payload} steadyFraction={steadyFraction ?? 0} />
      <View className="items-center">
        {isWithinTolerance(payload) ? (
          <Pill label={t(isSettling ? 'level.holdSteady' : 'level.withinTolerance')} tone="success" />
        ) : (
          <Pill label={t('level.outOfTolerance')} />
        )}
      </View>
      <StatisticRow
        statistics={[
          { label: t('level.fields.roll'), value: formatNumber(payload.roll, 1), unit: '°' },
          { label: t('level.fields.pitch'), value: formatNumber(payload.pitch, 1), unit: '°' },
          { label: t('level.fields.grade'), value: formatNumber(payload.gradePct, 1), unit: '%' },
        ]}
      />
    </ReadingSection>
  );
}
