import { roundToDigits } from '@/lib/math/roundToDigits';
import type { LevelPayload, Tilt, Vector } from '@/types/motion.types';

/** Beyond this pitch the tangent is too steep for the sensor's resolution. */
const MAX_GRADE_PITCH_DEG = 85;

/** A camera bump tilts a phone by 1° to 3°. More means that the phone moved between the two measurements. */
const MAX_ZERO_OFFSET_DEG = 5;

const DEGREES_PER_RADIAN = 180 / Math.PI;

/** roll is positive when the right edge is higher, pitch when the top edge is higher. */
export function computeTilt({ x, y, z }: Vector): Tilt {
  return {
    roll: Math.atan2(x, Math.hypot(y, z)) * DEGREES_PER_RADIAN,
    pitch: Math.atan2(y, Math.hypot(x, z)) * DEGREES_PER_RADIAN,
  };
}

export function buildLevelPayload(rawTilt: Tilt, zeroOffset: Tilt, tolerance: number): LevelPayload {
  const roll = roundToDigits(rawTilt.roll - zeroOffset.roll, 1);
  const pitch = roundToDigits(rawTilt.pitch - zeroOffset.pitch, 1);
  const gradePct =
    Math.abs(pitch) > MAX_GRADE_PITCH_DEG
      ? null
      : roundToDigits(Math.tan(pitch / DEGREES_PER_RADIAN) * 100, 1);
  return { roll, pitch, gradePct, tolerance, zeroOffset };
}

export function getLargestAngle({ roll, pitch }: Tilt): number {
  return Math.max(Math.abs(roll), Math.abs(pitch));
}

export function isWithinTolerance(level: Tilt & { tolerance: number }): boolean {
  return getLargestAngle(level) <= level.tolerance;
}

/**
 * Turning the phone by 180° inverts the tilt of the surface and keeps the phone's own, so their mean is the
 * phone's own. Returns null when the result exceeds MAX_ZERO_OFFSET_DEG.
 */
export function computeZeroOffset(firstTilt: Tilt, reversedTilt: Tilt): Tilt | null {
  const offset = {
    roll: roundToDigits((firstTilt.roll + reversedTilt.roll) / 2, 2),
    pitch: roundToDigits((firstTilt.pitch + reversedTilt.pitch) / 2, 2),
  };
  return getLargestAngle(offset) > MAX_ZERO_OFFSET_DEG ? null : offset;
}
