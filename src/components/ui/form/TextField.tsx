import { clsx } from 'clsx';
import { View, type TextInputProps } from 'react-native';
import { Text } from '../Text';
import { Input, InputError } from './Input';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves the label to screen readers, where the placeholder already names the field. */
  isLabelHidden?: boolean;
  errorMessage?: string | null;
}

export function TextField({ label, isLabelHidden = false, errorMessage, ...inputProps }: TextFieldProps) {
  return (
    <View className="gap-1.5">
      {!isLabelHidden && (
        <Text aria-hidden variant="tag" tone="muted">
          {label}
        </Text>
      )}
      <Input
        aria-label={label}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        isInvalid={Boolean(errorMessage)}
        className={clsx('flex-1 px-3.5 py-3', inputProps.multiline ? 'max-h-40 min-h-18' : 'min-h-12')}
        {...inputProps}
      />
      <InputError message={errorMessage} />
    </View>
  );
}
