import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { clsx } from 'clsx';
import { use, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { withUniwind } from 'uniwind';
import { SheetContext } from '../sheet/SheetContext';
import { Text } from '../Text';
import { useContentColor } from '../theme';

const StyledBottomSheetTextInput = withUniwind(BottomSheetTextInput);

/**
 * Props reach a sheet's portal one commit late. Without its own copy of the text, the native field would revert
 * each keystroke for that commit, which moves the caret and ends IME composition.
 */
function SheetTextInput({ value, onChangeText, ...props }: TextInputProps) {
  const [state, setState] = useState({ text: value, lastValue: value });
  if (value !== state.lastValue) setState({ text: value, lastValue: value });

  function handleChangeText(text: string) {
    setState({ text, lastValue: value });
    onChangeText?.(text);
  }

  return <StyledBottomSheetTextInput {...props} value={state.text} onChangeText={handleChangeText} />;
}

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
