import { isInRange } from '@/lib/math/range';
import { LTE_RANGES } from './validRanges';

// One function per handset quirk. docs/measurements.md credits the projects that reported them.

/** Samsung, Sony and Huawei report LTE RSRP in 0.1 dB, with or without a sign. */
export function correctRsrpInTenths(rsrp: number): number {
  const magnitude = Math.abs(rsrp);
  return isInRange(magnitude, { min: 440, max: 1400 }) ? -Math.round(magnitude / 10) : rsrp;
}

export function correctRsrpInAsu(rsrp: number): number {
  return isInRange(rsrp, { min: 1, max: 43 }) ? rsrp - 140 : rsrp;
}

export function correctUnsignedLteRsrp(rsrp: number): number {
  return isInRange(rsrp, { min: 44, max: 140 }) ? -rsrp : rsrp;
}

/** Huawei omits both signs. A positive NR rsrq alone is legal, so rsrp decides. */
export function correctUnsignedNrMetrics(rsrp: number, rsrq: number): { rsrp: number; rsrq: number } {
  return rsrp > 0 ? { rsrp: -rsrp, rsrq: rsrq > 0 ? -rsrq : rsrq } : { rsrp, rsrq };
}

/** Some handsets report LTE SINR in 0.1 dB. Inside the valid range the unit is undetectable. */
export function correctSinrInTenths(sinr: number): number {
  return isInRange(sinr, LTE_RANGES.sinr) ? sinr : sinr / 10;
}

/** Samsung and Pixel report a constant 0 as a cell's SINR. */
export function nullifyZeroSinr(sinr: number | null): number | null {
  return sinr === 0 ? null : sinr;
}

/** RSSI includes the reference signal's power, so a valid rssi exceeds rsrp. */
export function nullifyImplausibleRssi(rssi: number | null, rsrp: number | null): number | null {
  return rssi !== null && rsrp !== null && rssi <= rsrp ? null : rssi;
}

const NCI_SENTINELS = [268_435_455, 2_147_483_647];

/** MediaTek and Pixel report the 28-bit or the 31-bit maximum for an unknown NCI. */
export function isNciSentinel(nci: number): boolean {
  return NCI_SENTINELS.includes(nci);
}

const TRUNCATED_EARFCN_RANGES = [
  { mccs: ['302', '310', '311'], min: 1200, max: 1799 }, // B66 in Canada and the USA
  { mccs: ['310', '311'], min: 3050, max: 3399 }, // B71 in the USA
  { mccs: ['730'], min: 900, max: 1799 }, // B66 in Chile
];

/** Some modems truncate earfcn to 16 bits. The mcc shows when the apparent band is not in use there. */
export function correctTruncatedEarfcn(earfcn: number, mcc: string): number {
  const isTruncated = TRUNCATED_EARFCN_RANGES.some(
    (range) => range.mccs.includes(mcc) && isInRange(earfcn, range),
  );
  return isTruncated ? earfcn + 2 ** 16 : earfcn;
}
