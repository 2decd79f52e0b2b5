import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { View } from 'react-native';
import { useLocalizer } from '@/contexts/useLocalizer';
import { Touchable } from '../Touchable';

// These replace the library's own parts, which announce untranslated labels.

export function SheetHandle() {
  return <View className="my-2.5 h-1 w-10 self-center rounded-full bg-track" />;
}

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={style} className="rounded-t-[28px] bg-surface" />;
}

/** Every pressBehavior except "none" moves the sheet by itself, which would cancel its exit or skip a question. */
export function SheetBackdrop({ onPress, ...props }: BottomSheetBackdropProps & { onPress: () => void }) {
  const { t } = useLocalizer();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      pressBehavior="none"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    >
      <Touchable role="button" aria-label={t('common.dismissSheet')} onPress={onPress} className="flex-1" />
    </BottomSheetBackdrop>
  );
}
