import { View } from 'react-native';
import { Text, type TextProps } from './Text';

interface LabeledValueProps {
  label: string;
  value: string;
  variant?: TextProps['variant'];
  className?: string;
}

export function LabeledValue({
  label,
  value,
  variant = 'heading',
  className = 'max-w-full',
}: LabeledValueProps) {
  return (
    <View accessible role="group" aria-label={`${label} ${value}`} className={className}>
      <Text variant="tag" tone="muted">
        {label}
      </Text>
      <Text variant={variant}>{value}</Text>
    </View>
  );
}
