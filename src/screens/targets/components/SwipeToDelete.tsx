import Trash2 from 'lucide-react-native/icons/trash-2';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { IconBadge } from '@/components/ui/IconBadge';

/** A swipe to the left calls onSwipe, which asks for confirmation, and the row slides back. */
export function SwipeToDelete({ onSwipe, children }: { onSwipe: () => void; children: ReactNode }) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteBadge}
      onSwipeableWillOpen={onSwipe}
      onSwipeableOpen={() => swipeableRef.current?.close()}
    >
      <View className="bg-surface">{children}</View>
    </Swipeable>
  );
}

function renderDeleteBadge() {
  return (
    <View className="w-20 items-end justify-center pr-1">
      <IconBadge icon={Trash2} tone="danger" />
    </View>
  );
}
