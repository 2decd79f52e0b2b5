import type { CellState, CoverageGapReason, SignalPayload } from '@/types/signal.types';
import { UNKNOWN_IDENTITY } from './normalizeCells';
import { classifyRsrp } from './quality';
import { buildTrend, computeTrendStatistics, type CellHistory } from './trend';

const NO_SERVICE_SAMPLE = {
  ...UNKNOWN_IDENTITY,
  rat: null,
  rsrp: null,
  rsrq: null,
  sinr: null,
  rssi: null,
  ageMs: null,
  carrier: null,
  anchor: null,
  neighbors: [],
};

export function isCoverageGap(statusReason: CellState['statusReason']): statusReason is CoverageGapReason {
  return statusReason === 'noServingCell' || statusReason === 'unsupportedRat';
}

/** Returns null when cellState says nothing about coverage, as in airplane mode or without a SIM. */
export function buildSignalPayload(cellState: CellState, history: CellHistory): SignalPayload | null {
  const { sample, statusReason } = cellState;
  if (!sample && !isCoverageGap(statusReason)) return null;

  const trend = buildTrend(history);
  return {
    ...(sample ?? NO_SERVICE_SAMPLE),
    ...computeTrendStatistics(trend),
    trend,
    qualityBand: classifyRsrp(sample?.rsrp ?? null),
    noServiceReason: isCoverageGap(statusReason) ? statusReason : null,
  };
}
