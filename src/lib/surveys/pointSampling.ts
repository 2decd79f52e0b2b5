import { CELL_SAMPLE_INTERVAL_MS, type SignalMeasurement } from '@/lib/signal/createSignalMeter';
import { getJudgedCell } from './surveyResult';

/** Android refreshes cell information at least this often. */
const UNKNOWN_AGE_WAIT_MS = 10_000;

export type Readiness =
  { status: 'ready' } | { status: 'stale' } | { status: 'unknownAge'; remainingSec: number };

/** Says whether the modem took measurement after previousSaveMs, which is -Infinity before the first save. */
export function getReadiness(
  { cellState: { sample }, receivedAtMs }: SignalMeasurement,
  previousSaveMs: number,
): Readiness {
  const ageMs = sample && getJudgedCell(sample).ageMs;
  if (ageMs !== null) return { status: receivedAtMs - ageMs > previousSaveMs ? 'ready' : 'stale' };

  const remainingMs = Math.min(UNKNOWN_AGE_WAIT_MS, previousSaveMs + UNKNOWN_AGE_WAIT_MS - receivedAtMs);
  return remainingMs > 0
    ? { status: 'unknownAge', remainingSec: Math.ceil(remainingMs / 1000) }
    : { status: 'ready' };
}

/** Returns the end of the history that the modem measured after previousSaveMs. */
export function getHistorySince(
  { history, receivedAtMs }: SignalMeasurement,
  previousSaveMs: number,
): SignalMeasurement['history'] {
  const lastOutdatedIndex = history.findLastIndex((sample, index) => {
    const sampledAtMs = receivedAtMs - (history.length - 1 - index) * CELL_SAMPLE_INTERVAL_MS;
    const ageMs = sample && getJudgedCell(sample).ageMs;
    return sampledAtMs - (ageMs ?? 0) <= previousSaveMs;
  });
  return history.slice(lastOutdatedIndex + 1);
}
