import { isNotNil, mean } from 'es-toolkit';
import { roundToDigits } from '@/lib/math/roundToDigits';
import type { ServingCell, SignalPayload, TrendPoint } from '@/types/signal.types';

/** One entry per second, oldest first. Null is a second without a measurement. */
export type CellHistory = readonly (ServingCell | null)[];

export function buildTrend(history: CellHistory): TrendPoint[] {
  return history.map((cell, index) => {
    const point = { t: index - (history.length - 1), rsrp: cell?.rsrp ?? null };
    const previousCell = history.slice(0, index).findLast(isNotNil);
    const change = cell && previousCell && detectCellChange(previousCell, cell);
    return change ? { ...point, change } : point;
  });
}

export function computeTrendStatistics(
  trend: TrendPoint[],
): Pick<SignalPayload, 'min' | 'avg' | 'max' | 'range'> {
  const values = trend.map((point) => point.rsrp).filter(isNotNil);
  if (values.length === 0) return { min: null, avg: null, max: null, range: null };

  const min = Math.min(...values);
  const max = Math.max(...values);
  return { min, avg: roundToDigits(mean(values), 1), max, range: max - min };
}

/** An identifier that only one of the cells reports is not a change. */
function detectCellChange(previousCell: ServingCell, cell: ServingCell): TrendPoint['change'] {
  if (previousCell.rat !== cell.rat) return 'rat';
  const hasOtherIdentity = (['cellId', 'pci', 'arfcn'] as const).some(
    (key) => previousCell[key] !== null && cell[key] !== null && previousCell[key] !== cell[key],
  );
  return hasOtherIdentity ? 'cell' : undefined;
}
