import { clsx } from 'clsx';
import { View } from 'react-native';
import { appendUnit } from '@/lib/format/text';
import type { Tone } from '@/types/theme.types';
import { Quantity } from './Quantity';
import { Text } from './Text';
import { useTextSpace } from './useTextSpace';

interface Statistic {
  label: string;
  value: string;
  unit?: string;
  /** Colours the label, as a legend for a chart. */
  tone?: Tone;
}

/** One line of columns, or two per line with a large system font. */
export function StatisticRow({ statistics }: { statistics: Statistic[] }) {
  const textSpace = useTextSpace();
  const isWrapped = textSpace === 'minimal';
  // Four equal columns are too narrow for a value such as -140.0, so they share the space by content.
  const columnClassName = statistics.length > 3 ? 'grow' : 'flex-1';
  return (
    <View className={clsx('flex-row', isWrapped && 'flex-wrap justify-center gap-y-3')}>
      {statistics.map(({ label, value, unit, tone = 'muted' }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${appendUnit(value, unit)}`}
          className={clsx(
            'px-0.5',
            isWrapped ? 'w-1/2' : columnClassName,
            !isWrapped && index > 0 && 'border-l border-border',
          )}
        >
          <Quantity
            value={value}
            unit={unit}
            variant={textSpace === 'regular' ? 'statistic' : 'value'}
            className="text-center"
          />
          <Text variant="tag" tone={tone} className="text-center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
