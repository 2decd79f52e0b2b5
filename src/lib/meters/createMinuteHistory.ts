import type { ChartPoint } from '@/lib/graphs/chartGeometry';

export const HISTORY_RANGE_SEC = { min: -60, max: 0 };

const POINT_INTERVAL_MS = 500;

/** A longer interval between two values is drawn as a gap. */
const MAX_INTERVAL_MS = 3000;

/** The last 60 seconds of a value, for a live chart. */
export function createMinuteHistory() {
  let entries: { timeMs: number; value: number | null }[] = [];

  function addValue(value: number, timeMs: number) {
    const intervalMs = Math.abs(timeMs - (entries.at(-1)?.timeMs ?? -Infinity));
    if (intervalMs < POINT_INTERVAL_MS) return;

    entries = entries.filter((entry) => (entry.timeMs - timeMs) / 1000 >= HISTORY_RANGE_SEC.min);
    if (intervalMs > MAX_INTERVAL_MS) entries.push({ timeMs, value: null });
    entries.push({ timeMs, value });
  }

  /** x is in seconds relative to the newest point. */
  function getPoints(): ChartPoint[] {
    const endMs = entries.at(-1)?.timeMs ?? 0;
    return entries.map(({ timeMs, value }) => ({ x: (timeMs - endMs) / 1000, y: value }));
  }

  return { addValue, getPoints };
}
