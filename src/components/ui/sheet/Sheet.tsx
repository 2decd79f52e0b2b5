import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ButtonRow } from '../ButtonRow';
import { Notice } from '../Notice';
import { SheetFrame, type SheetBaseProps } from './SheetFrame';

interface SheetProps extends SheetBaseProps {
  children: ReactNode;
  /** Buttons that stay visible above the keyboard while the content scrolls. */
  actions?: ReactNode;
  errorMessage?: string | null;
}

/** A sheet that is as high as its content. */
export function Sheet({ children, actions, errorMessage, ...frameProps }: SheetProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  // While typing, the viewport ends above the footer, so that the platform scrolls the focused field clear of it.
  const viewportMargin = useKeyboardState((keyboard) => keyboard.isVisible) ? footerHeight : 0;

  return (
    <SheetFrame
      {...frameProps}
      renderContent={(header) => (
        <>
          <BottomSheetScrollView keyboardShouldPersistTaps="handled" style={{ marginBottom: viewportMargin }}>
            <View className="gap-3 px-4" style={{ paddingBottom: footerHeight }}>
              {header}
              {children}
            </View>
          </BottomSheetScrollView>
          <View
            className="absolute right-0 bottom-0 left-0 gap-3 bg-surface px-4"
            style={{ paddingTop: actions ? 12 : 0, paddingBottom: insets.bottom + 16 }}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
            <ButtonRow>{actions}</ButtonRow>
          </View>
        </>
      )}
    />
  );
}
