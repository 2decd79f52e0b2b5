import { SIGNAL_QUALITIES, type SignalQuality } from '@/types/signal.types';
import type { Tone } from '@/types/theme.types';

export const RSRP_DIAL_RANGE_DBM = { min: -140, max: -44 };

/** A null rsrpDbm is no service. */
export function classifyRsrp(rsrpDbm: number | null): SignalQuality {
  if (rsrpDbm === null) return 'noService';
  if (rsrpDbm >= -80) return 'excellent';
  if (rsrpDbm >= -90) return 'good';
  if (rsrpDbm >= -100) return 'fair';
  if (rsrpDbm > -110) return 'poor';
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
