import type { Rat, SignalPayload } from '@/types/signal.types';

export const RAT_NAMES: Record<Rat, string> = { NR: '5G NR', LTE: 'LTE' };

const SECTORS_PER_ENB = 256;

/** Returns null for NR, where the length of the gNB ID depends on the operator. */
export function splitLteCellId({
  rat,
  cellId,
}: Pick<SignalPayload, 'rat' | 'cellId'>): { enbId: number; sectorId: number } | null {
  if (rat !== 'LTE' || cellId === null) return null;
  const eci = Number(cellId);
  return { enbId: Math.floor(eci / SECTORS_PER_ENB), sectorId: eci % SECTORS_PER_ENB };
}
