import { SIGNAL_QUALITIES, type SignalQuality } from '@/types/signal.types';
import type { Tone } from '@/types/theme.types';

export const RSRP_DIAL_RANGE_DBM = { min: -140, max: -44 };

/** The lower limit of each band. Only the limit of poor belongs to the band below it. */
export const QUALITY_LIMITS_DBM = { excellent: -80, good: -90, fair: -100, poor: -110 };

/** A null rsrpDbm is no service. */
export function classifyRsrp(rsrpDbm: number | null): SignalQuality {
  if (rsrpDbm === null) return 'noService';
  if (rsrpDbm >= QUALITY_LIMITS_DBM.excellent) return 'excellent';
  if (rsrpDbm >= QUALITY_LIMITS_DBM.good) return 'good';
  if (rsrpDbm >= QUALITY_LIMITS_DBM.fair) return 'fair';
  if (rsrpDbm > QUALITY_LIMITS_DBM.poor) return 'poor';
  return 'veryPoor';
}

/** Returns a count for every quality, best first. */
export function countQualities(
  cells: readonly { rsrp: number | null }[],
): { quality: SignalQuality; count: number }[] {
  return SIGNAL_QUALITIES.map((quality) => ({
    quality,
    count: cells.filter(({ rsrp }) => classifyRsrp(rsrp) === quality).length,
  }));
}

export function getQualityTone(quality: SignalQuality): Tone {
  return quality === 'noService' ? 'danger' : quality;
}
