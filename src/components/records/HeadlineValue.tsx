import { View } from 'react-native';
import { Quantity } from '@/components/ui/Quantity';
import { Text } from '@/components/ui/Text';
import { useTextSpace } from '@/components/ui/useTextSpace';
import type { Headline } from '@/lib/kinds/kind.types';

export function HeadlineValue({ value, unit, label, tone }: Headline) {
  const isStacked = useTextSpace() === 'minimal';
  return (
    <View className={isStacked ? 'max-w-full' : 'items-end'}>
      <Quantity value={value} unit={unit} />
      <Text variant="tag" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
