import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { clsx } from 'clsx';
import { use } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { withUniwind } from 'uniwind';
import { SheetContext } from '../sheet/SheetContext';
import { Text } from '../Text';
import { useContentColor } from '../theme';

const SheetTextInput = withUniwind(BottomSheetTextInput);

/** A text input with the app's font and colours and no frame. */
export function Input({ className, ...props }: TextInputProps) {
  const InputComponent = use(SheetContext) ? SheetTextInput : TextInput;
  return (
    <InputComponent
      placeholderTextColor={useContentColor('muted')}
      cursorColor={useContentColor('accent')}
      maxFontSizeMultiplier={1.8}
      className={clsx('font-sans text-[16px] text-foreground', className)}
      {...props}
    />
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
