import { MISSING_VALUE } from '@/lib/format/localizer';
import { appendUnit } from '@/lib/format/text';
import { Text, type TextProps } from './Text';

interface QuantityProps extends TextProps {
  value: string;
  unit?: string;
}

/** A formatted number followed by its unit in smaller type. The degree sign is part of the number. */
export function Quantity({ value, unit, variant = 'value', ...textProps }: QuantityProps) {
  const hasSeparateUnit = unit !== undefined && unit !== '°' && value !== MISSING_VALUE;
  return (
    <Text variant={variant} {...textProps}>
      {hasSeparateUnit ? value : appendUnit(value, unit)}
      {hasSeparateUnit && <Text variant="caption" tone="muted">{` ${unit}`}</Text>}
    </Text>
  );
}
