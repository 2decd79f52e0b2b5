import { clsx } from 'clsx';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useLocalizer } from '@/contexts/useLocalizer';
import { createNumberInputSchema } from '@/lib/format/inputSchemas';
import { appendUnit } from '@/lib/format/text';
import type { NumberRange } from '@/types/common.types';
import { Row, type RowProps } from '../Row';
import { Text } from '../Text';
import { Input, InputError } from './Input';

interface NumberRowProps extends Pick<RowProps, 'title' | 'icon'> {
  value: number;
  range: NumberRange;
  unit: string;
  /** The width of the input at the default font size. */
  inputWidth?: number;
  onChange: (value: number) => void;
}

interface Edit {
  text: string;
  initialValue: number;
  appliedValue: number;
  errorMessage?: string;
}

/** Valid text applies as it is typed. Invalid text shows the range and restores the value from before the edit. */
export function NumberRow({ title, icon, value, range, unit, inputWidth = 52, onChange }: NumberRowProps) {
  const localizer = useLocalizer();
  const { t, formatPlainNumber } = localizer;
  const { fontScale } = useWindowDimensions();
  const [lastEdit, setEdit] = useState<Edit | null>(null);
  // A change of value from elsewhere ends the edit.
  const edit = lastEdit?.appliedValue === value ? lastEdit : null;

  function handleChangeText(text: string) {
    const initialValue = edit?.initialValue ?? value;
    const result = createNumberInputSchema({ range, unit }, localizer).safeParse(text);
    const appliedValue = result.data ?? initialValue;
    setEdit({ text, initialValue, appliedValue, errorMessage: result.error?.issues[0]?.message });
    onChange(appliedValue);
  }

  function handleBlur() {
    if (!edit?.errorMessage) setEdit(null);
  }

  return (
    <View className={clsx(edit?.errorMessage && 'pb-3')}>
      <Row
        title={title}
        icon={icon}
        subtitle={t('common.input.rangeHint', {
          min: formatPlainNumber(range.min),
          max: appendUnit(formatPlainNumber(range.max), unit),
        })}
        value={
          <View className="-my-1">
            <Input
              aria-label={title}
              value={edit?.text ?? formatPlainNumber(value)}
              onChangeText={handleChangeText}
              onBlur={handleBlur}
              inputMode="decimal"
              enterKeyHint="done"
              selectTextOnFocus
              isInvalid={Boolean(edit?.errorMessage)}
              className="min-h-12 px-1 text-right font-bold"
              style={{ width: inputWidth * fontScale }}
              suffix={
                <Text variant="caption" tone="muted" className="pr-3">
                  {unit}
                </Text>
              }
            />
          </View>
        }
      />
      <InputError message={edit?.errorMessage} />
    </View>
  );
}
