import type { Tilt } from '@/types/motion.types';
import { getLargestAngle } from './tilt';

interface BubbleScale {
  /** The distance from the centre at a tilt of exactly the tolerance. */
  toleranceDistance: number;
  /** The distance that the bubble approaches as the tilt grows. */
  maxDistance: number;
}

/** Returns the bubble's offset in screen coordinates, where y points down. It moves to the high side. */
export function computeBubbleOffset(
  level: Tilt & { tolerance: number },
  { toleranceDistance, maxDistance }: BubbleScale,
): { x: number; y: number } {
  const toleranceRatio = getLargestAngle(level) / level.tolerance;
  const distance = (maxDistance * toleranceRatio) / (toleranceRatio + maxDistance / toleranceDistance - 1);
  const direction = Math.atan2(-level.pitch, level.roll);
  return { x: distance * Math.cos(direction), y: distance * Math.sin(direction) };
}
