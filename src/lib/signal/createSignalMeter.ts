import { clamp } from 'es-toolkit';
import { TREND_SAMPLE_COUNT, type CellSample, type CellState } from '@/types/signal.types';
import type { Meter } from '@/types/source.types';

export const CELL_SAMPLE_INTERVAL_MS = 1000;

export interface SignalMeasurement {
  cellState: CellState;
  receivedAtMs: number;
  /** One entry per second, ending with cellState's sample. Null is a second without a measurement. */
  history: (CellSample | null)[];
}

/** Keeps the last 60 seconds. Seconds that were not sampled, as in the background, become gaps. */
export function createSignalMeter(): Meter<CellState, SignalMeasurement> {
  let measurement: SignalMeasurement | null = null;

  return {
    addSample(cellState, receivedAtMs) {
      const elapsedMs = measurement ? receivedAtMs - measurement.receivedAtMs : 0;
      const missedCount = clamp(Math.floor(elapsedMs / CELL_SAMPLE_INTERVAL_MS) - 1, 0, TREND_SAMPLE_COUNT);
      const gap = Array<null>(missedCount).fill(null);
      const history = [...(measurement?.history ?? []), ...gap, cellState.sample].slice(-TREND_SAMPLE_COUNT);
      measurement = { cellState, receivedAtMs, history };
    },
    getValue: () => measurement,
  };
}
