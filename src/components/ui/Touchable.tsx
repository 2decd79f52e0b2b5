import { Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';
import { isDoubleTap, type Tap } from '@/lib/gestures/isDoubleTap';

/** Shared by all controls: the second tap of a double tap lands on whatever has replaced the first control. */
let previousTap: Tap | undefined;

/** A Pressable that ignores the second tap of a double tap. */
export function Touchable({ onPress, ...props }: Omit<PressableProps, 'onPress'> & { onPress?: () => void }) {
  function handlePress(event?: GestureResponderEvent) {
    // A press from a keyboard or a screen reader has no position.
    if (event?.nativeEvent.pageX) {
      const tap = { x: event.nativeEvent.pageX, y: event.nativeEvent.pageY, timeMs: performance.now() };
      if (isDoubleTap(previousTap, tap)) return;
      previousTap = tap;
    }
    onPress?.();
  }

  return <Pressable {...props} onPress={handlePress} />;
}
