import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { clsx } from 'clsx';
import { use, useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { withUniwind } from 'uniwind';
import { SheetContext } from '../sheet/SheetContext';
import { Text } from '../Text';
import { useContentColor } from '../theme';

const SheetTextInput = withUniwind(BottomSheetTextInput);

interface InputProps extends TextInputProps {
  isInvalid?: boolean;
  /** Content inside the frame, before the text. */
  prefix?: ReactNode;
  /** Content inside the frame, after the text. */
  suffix?: ReactNode;
}

/** A text input in a frame whose border shows focus and errors. */
export function Input({
  isInvalid = false,
  prefix,
  suffix,
  className,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const InputComponent = use(SheetContext) ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-accent' : 'border-raised';

  return (
    <View
      className={clsx(
        'flex-row items-center rounded-2xl border bg-raised',
        isInvalid ? 'border-very-poor' : validBorderClass,
      )}
    >
      {prefix}
      <InputComponent
        placeholderTextColor={useContentColor('muted')}
        cursorColor={useContentColor('accent')}
        maxFontSizeMultiplier={1.8}
        className={clsx('min-w-0 font-sans text-[16px] text-foreground', className)}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {suffix}
    </View>
  );
}

export function InputError({ message }: { message: string | null | undefined }) {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="caption" tone="danger">
      {message}
    </Text>
  );
}
