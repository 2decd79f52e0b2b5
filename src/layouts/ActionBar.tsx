import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ButtonRow } from '@/components/ui/ButtonRow';

/** A screen's main actions. It never scrolls away and rises with the keyboard. */
export function ActionBar({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        className="-mx-px rounded-t-3xl border border-b-0 border-border bg-surface px-4 pt-3"
        style={{ paddingBottom: insets.bottom + 16 }}
      >
        <ButtonRow>{children}</ButtonRow>
      </View>
    </KeyboardStickyView>
  );
}
