import type { RawSignalStrength } from '@/types/cellSnapshot.types';
import {
  correctRsrpInAsu,
  correctRsrpInTenths,
  correctSinrInTenths,
  correctUnsignedLteRsrp,
  correctUnsignedNrMetrics,
  nullifyImplausibleRssi,
} from './corrections';
import { LTE_RANGES, NR_RANGES, nullifyOutOfRange } from './validRanges';

export interface SignalMetrics {
  rat: string;
  rsrp: number | null;
  rsrq: number | null;
  sinr: number | null;
  rssi: number | null;
  ageMs: number | null;
}

/** Applies the handset corrections, then replaces each value outside its valid range with null. */
export function normalizeMetrics(raw: RawSignalStrength): SignalMetrics {
  const emptyMetrics = {
    rat: raw.rat,
    rsrp: null,
    rsrq: null,
    sinr: null,
    rssi: null,
    ageMs: raw.ageMs ?? null,
  };
  if (raw.rat === 'LTE') return { ...emptyMetrics, ...normalizeLteMetrics(raw) };
  if (raw.rat === 'NR') return { ...emptyMetrics, ...normalizeNrMetrics(raw) };
  return emptyMetrics;
}

function normalizeLteMetrics(raw: RawSignalStrength) {
  const correctedRsrp = correctUnsignedLteRsrp(correctRsrpInAsu(correctRsrpInTenths(raw.rsrp)));
  const rsrp = nullifyOutOfRange(correctedRsrp, LTE_RANGES.rsrp);
  return {
    rsrp,
    rsrq: nullifyOutOfRange(raw.rsrq, LTE_RANGES.rsrq),
    sinr: nullifyOutOfRange(correctSinrInTenths(raw.sinr), LTE_RANGES.sinr),
    rssi: nullifyImplausibleRssi(nullifyOutOfRange(raw.rssi, LTE_RANGES.rssi), rsrp),
  };
}

function normalizeNrMetrics(raw: RawSignalStrength) {
  const { rsrp, rsrq } = correctUnsignedNrMetrics(raw.rsrp, raw.rsrq);
  return {
    rsrp: nullifyOutOfRange(rsrp, NR_RANGES.rsrp),
    rsrq: nullifyOutOfRange(rsrq, NR_RANGES.rsrq),
    sinr: nullifyOutOfRange(raw.sinr, NR_RANGES.sinr),
  };
}
