import { clsx } from 'clsx';
import { meanBy } from 'es-toolkit';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/contexts/useLocalizer';
import { formatIlluminance, LIGHT_RANGES, MAX_REFERENCE_LUX } from '@/lib/light/illuminance';
import { getRangeFraction } from '@/lib/math/range';
import type { LightPayload } from '@/types/light.types';

/** Each segment runs to the start of the next range, as the labels do. */
const SEGMENTS = LIGHT_RANGES.map((range, index) => ({
  ...range,
  max: LIGHT_RANGES[index + 1]?.min ?? MAX_REFERENCE_LUX,
}));

export function LightBar({ payload: { lux, unit, rangeLabel } }: { payload: LightPayload }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const markerFraction = meanBy(SEGMENTS, (segment) => getRangeFraction(lux, segment));

  return (
    <View accessible role="img" aria-label={`${t('light.fields.range')}: ${t(`light.ranges.${rangeLabel}`)}`}>
      <View className="h-8 flex-row items-center gap-[3px]">
        {SEGMENTS.map(({ label }) => (
          <View
            key={label}
            className={clsx('h-3.5 flex-1 rounded-full', label === rangeLabel ? 'bg-accent' : 'bg-raised')}
          />
        ))}
        <View
          className="absolute -ml-[5px] h-8 w-2.5 rounded-full border-2 border-surface bg-foreground"
          style={{ left: `${markerFraction * 100}%` }}
        />
      </View>
      <View className="flex-row">
        {SEGMENTS.map(({ min }, index) => (
          <Text
            key={min}
            variant="axis"
            tone="muted"
            className={index === 0 ? 'flex-1' : 'flex-2 text-center'}
          >
            {formatIlluminance(min, unit, localizer)}
          </Text>
        ))}
        <Text variant="axis" tone="muted" className="min-w-10 flex-1 text-right">
          {formatIlluminance(MAX_REFERENCE_LUX, unit, localizer)}
        </Text>
      </View>
    </View>
  );
}
