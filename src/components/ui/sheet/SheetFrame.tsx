import { BottomSheetBackdrop, BottomSheetModal, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useCallback, useEffect, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '@/contexts/useBackButton';
import { useLocalizer } from '@/contexts/useLocalizer';
import { IconButton } from '../Button';
import { DiscardDialog } from '../Dialog';
import { Text } from '../Text';
import { useSurfaceColor } from '../theme';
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
  const surfaceColor = useSurfaceColor('surface');
  const isTopSheet = useIsTopSheet();
  const modalRef = useRef<BottomSheetModal>(null);
  const [discardStep, setDiscardStep] = useState<'none' | 'asking' | 'confirmed'>('none');

  // An unmounted sheet keeps its last content while it slides out, so the dialog closes one render earlier.
  useEffect(() => {
    if (discardStep === 'confirmed') onClose();
  }, [discardStep, onClose]);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    return () => Keyboard.dismiss();
  }, []);

  function requestClose() {
    if (hasUnsavedText) setDiscardStep('asking');
    else onClose();
  }
  useBackButton(true, requestClose);

  // A new backdropComponent would remount the backdrop in the middle of a tap, so it reads the handler from a ref.
  const requestCloseRef = useRef(requestClose);
  useLayoutEffect(() => {
    requestCloseRef.current = requestClose;
  });
  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.6}
        pressBehavior={0}
        onPress={() => requestCloseRef.current()}
        accessibilityLabel={t('common.dismissSheet')}
        accessibilityHint=""
      />
    ),
    [t],
  );

  /** The library also calls this when the exit animation of an unmounted sheet ends; modalRef is null by then. */
  function handleDismiss() {
    if (modalRef.current) onClose();
  }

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
      backgroundStyle={{ backgroundColor: surfaceColor }}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <SheetContext value={true}>
        <View role="dialog" aria-modal aria-hidden={!isTopSheet} aria-label={title} className="flex-1">
          {renderContent(header)}
          {discardStep === 'asking' && (
            <DiscardDialog
              onDiscard={() => setDiscardStep('confirmed')}
              onCancel={() => setDiscardStep('none')}
            />
          )}
        </View>
      </SheetContext>
    </BottomSheetModal>
  );
}

// The library's own handle and background announce untranslated labels.

function SheetHandle() {
  return <View className="my-2.5 h-1 w-10 self-center rounded-full bg-track" />;
}

function SheetBackground({ style }: Pick<BottomSheetBackdropProps, 'style'>) {
  return <View style={style} className="rounded-t-[28px]" />;
}
