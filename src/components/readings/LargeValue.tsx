import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useTextSpace } from '@/components/ui/useTextSpace';

/** The main number of a card, with its caption and an optional pill. */
export function LargeValue({
  value,
  caption,
  children,
}: {
  value: string;
  caption: string;
  children?: ReactNode;
}) {
  const variant = useTextSpace() === 'regular' ? 'reading' : 'longReading';
  return (
    <View className="items-center gap-3 py-3">
      <View accessible role="group" aria-label={`${value} ${caption}`} className="self-stretch">
        <Text variant={variant} className="text-center">
          {value}
        </Text>
        <Text tone="muted" className="text-center">
          {caption}
        </Text>
      </View>
      {children}
    </View>
  );
}
