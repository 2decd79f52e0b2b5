import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** Room between a focused field and the keyboard, for the action bar and the field's suggestions or error. */
const KEYBOARD_CLEARANCE = 160;

/** The scrolling content of a screen, with 12 dp between its children. */
export function ScrollBody({ children }: { children: ReactNode }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View className="grow gap-3 px-4 pt-3 pb-4">{children}</View>
    </KeyboardAwareScrollView>
  );
}
