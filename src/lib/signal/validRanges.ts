import { isInRange } from '@/lib/math/range';
import type { NumberRange } from '@/types/common.types';
import { RSRP_RANGES_DBM } from '@/types/signal.types';

// The ranges of android.telephony. For tac, cellId and the LTE arfcn they exclude the end values
// (0 and all bits set) that handsets report for "unknown".

export const LTE_RANGES = {
  rsrp: RSRP_RANGES_DBM.LTE,
  rsrq: { min: -34, max: 3 },
  sinr: { min: -20, max: 30 },
  rssi: { min: -113, max: -51 },
  pci: { min: 0, max: 503 },
  tac: { min: 1, max: 65_534 },
  cellId: { min: 1, max: 268_435_454 },
  arfcn: { min: 1, max: 262_143 },
};

export const NR_RANGES = {
  rsrp: RSRP_RANGES_DBM.NR,
  rsrq: { min: -43, max: 20 },
  sinr: { min: -23, max: 40 },
  pci: { min: 0, max: 1007 },
  tac: { min: 1, max: 16_777_214 },
  cellId: { min: 1, max: 68_719_476_735 },
  arfcn: { min: 0, max: 3_279_165 },
};

export function nullifyOutOfRange(value: number, range: NumberRange): number | null {
  return isInRange(value, range) ? value : null;
}
