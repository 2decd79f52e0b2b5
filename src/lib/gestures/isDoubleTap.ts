export const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_RADIUS_DP = 32;

export interface Tap {
  x: number;
  y: number;
  /** On a monotonic clock. */
  timeMs: number;
}

export function isDoubleTap(firstTap: Tap | undefined, secondTap: Tap): boolean {
  if (!firstTap) return false;
  const distance = Math.hypot(secondTap.x - firstTap.x, secondTap.y - firstTap.y);
  return secondTap.timeMs - firstTap.timeMs < DOUBLE_TAP_INTERVAL_MS && distance < DOUBLE_TAP_RADIUS_DP;
}
