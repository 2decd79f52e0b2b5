import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

/**
 * Follows value on the UI thread. It starts at value, so the first frame and an image capture are exact.
 * withTiming jumps to the end when the system asks for reduced motion.
 */
export function useAnimatedNumber(value: number, durationMs: number): SharedValue<number> {
  const animatedValue = useSharedValue(value);
  useEffect(() => {
    animatedValue.set(withTiming(value, { duration: durationMs, easing: Easing.out(Easing.quad) }));
  }, [animatedValue, value, durationMs]);
  return animatedValue;
}
