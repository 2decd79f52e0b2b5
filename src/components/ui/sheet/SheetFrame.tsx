import { BottomSheetModal, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useCallback, useEffect, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '@/contexts/useBackButton';
import { useLocalizer } from '@/contexts/useLocalizer';
import { IconButton } from '../Button';
import { DiscardDialog } from '../Dialog';
import { Text } from '../Text';
import { SheetBackdrop, SheetBackground, SheetHandle } from './SheetChrome';
import { SheetContext } from './SheetContext';
import { useIsTopSheet } from './sheetStack';

export interface SheetBaseProps {
  title: string;
  /** Shown between the title and the close button. */
  accessory?: ReactNode;
  /** When true, closing asks first. */
  hasUnsavedText?: boolean;
  /** Must unmount the sheet. */
  onClose: () => void;
}

interface SheetFrameProps extends SheetBaseProps {
  /** When absent, the sheet is as high as its content. */
  snapPoints?: string[];
  renderContent: (header: ReactNode) => ReactNode;
}

/** Slides in when it mounts and out when it unmounts. */
export function SheetFrame({
  title,
  accessory,
  hasUnsavedText = false,
  onClose,
  snapPoints,
  renderContent,
}: SheetFrameProps) {
  const { t } = useLocalizer();
  const insets = useSafeAreaInsets();
  const isTopSheet = useIsTopSheet();
  const modalRef = useRef<BottomSheetModal>(null);
  const [hasAppeared, setHasAppeared] = useState(false);
  const [closeStep, setCloseStep] = useState<'none' | 'asking' | 'confirmed'>('none');

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      // Unlike the library's own exit on unmount, dismiss() cannot be interrupted by the closing keyboard.
      modal?.dismiss();
      Keyboard.dismiss();
    };
  }, []);

  // Closing waits for the entrance to start, because the library never removes a sheet that unmounts earlier. It
  // also waits one render, so that the content that slides out no longer has the discard dialog.
  useEffect(() => {
    if (closeStep === 'confirmed' && hasAppeared) onClose();
  }, [closeStep, hasAppeared, onClose]);

  function requestClose() {
    Keyboard.dismiss();
    setCloseStep(hasUnsavedText ? 'asking' : 'confirmed');
  }
  useBackButton(true, requestClose);

  // A new backdropComponent would remount the backdrop in the middle of a tap, so it reads the handler from a ref.
  const requestCloseRef = useRef(requestClose);
  useLayoutEffect(() => {
    requestCloseRef.current = requestClose;
  });
  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <SheetBackdrop {...props} onPress={() => requestCloseRef.current()} />
    ),
    [],
  );

  const header = (
    <View className="flex-row items-center gap-3">
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="title" role="heading" className="max-w-full">
          {title}
        </Text>
        {accessory}
      </View>
      <IconButton icon={X} label={t('common.close')} onPress={requestClose} />
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      snapPoints={snapPoints}
      enableDynamicSizing={!snapPoints}
      enablePanDownToClose={!hasUnsavedText}
      topInset={insets.top + 12}
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onAnimate={() => setHasAppeared(true)}
      onChange={() => setHasAppeared(true)}
      onDismiss={() => setCloseStep('confirmed')}
    >
      <SheetContext value={true}>
        <View role="dialog" aria-modal aria-hidden={!isTopSheet} aria-label={title} className="flex-1">
          {renderContent(header)}
          {closeStep === 'asking' && (
            <DiscardDialog
              onDiscard={() => setCloseStep('confirmed')}
              onCancel={() => setCloseStep('none')}
            />
          )}
        </View>
      </SheetContext>
    </BottomSheetModal>
  );
}
