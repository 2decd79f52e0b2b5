import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LightBar } from '@/components/graphs/LightBar';
import { DividedList } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/contexts/useLocalizer';
import { formatIlluminance, LIGHT_RANGES } from '@/lib/light/illuminance';
import type { LightPayload } from '@/types/light.types';
import { LargeValue } from './LargeValue';
import { ALL_SECTIONS, type ReadingProps } from './reading.types';
import { ReadingSection } from './ReadingSection';

/** children is shown between the reading and the table of ranges. */
export function LightReading({
  payload,
  sections = ALL_SECTIONS,
  children,
}: ReadingProps<'light'> & { children?: ReactNode }) {
  const localizer = useLocalizer();
  return (
    <>
      <ReadingSection>
        <LargeValue value={formatIlluminance(payload.lux, payload.unit, localizer)} caption={payload.unit}>
          <Pill label={localizer.t(`light.ranges.${payload.rangeLabel}`)} />
        </LargeValue>
        <LightBar payload={payload} />
      </ReadingSection>
      {children}
      {sections.details && <RangeTable payload={payload} />}
    </>
  );
}

function RangeTable({ payload: { unit, rangeLabel } }: { payload: LightPayload }) {
  const localizer = useLocalizer();
  return (
    <ReadingSection>
      <View className="-my-3">
        <DividedList>
          {LIGHT_RANGES.map(({ label, min, max }) => {
            const isCurrent = label === rangeLabel;
            const variant = isCurrent ? 'label' : 'body';
            return (
              <View key={label} className="min-h-13 flex-row items-center gap-3">
                <Text variant={variant} tone={isCurrent ? 'accent' : 'foreground'} className="flex-1">
                  {localizer.t(`light.ranges.${label}`)}
                </Text>
                <Text
                  variant={variant}
                  tone={isCurrent ? 'accent' : 'muted'}
                  className="max-w-[50%] text-right"
                >
                  {formatIlluminance(min, unit, localizer)}–{formatIlluminance(max, unit, localizer)} {unit}
                </Text>
              </View>
            );
          })}
        </DividedList>
      </View>
    </ReadingSection>
  );
}
