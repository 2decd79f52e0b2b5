import { differenceBy, uniqBy } from 'es-toolkit';
import { MAX_NEIGHBOR_COUNT, type NeighborCell, type Rat, type ServingCell } from '@/types/signal.types';
import type { Cell } from './normalizeCells';

/** A co-channel neighbor that is at most this much weaker than the serving cell is likely to interfere. */
const INTERFERENCE_MARGIN_DB = 6;

type MeasuredCell = Cell & { rat: Rat; rsrp: number; identity: { pci: number } };

export function isSupportedRat(rat: string): rat is Rat {
  return rat === 'LTE' || rat === 'NR';
}

/** With two SIMs, removes the primary cells of the SIM that is not on networkOperator. */
export function excludeOtherSimCells(cells: Cell[], networkOperator: string): Cell[] {
  const hasOperatorCell = cells.some(({ role, plmn }) => role === 'primary' && plmn === networkOperator);
  if (!hasOperatorCell) return cells;
  return cells.filter(({ role, plmn }) => role !== 'primary' || plmn === null || plmn === networkOperator);
}

/** On 5G NSA, handsets flag the attached NR cell as primary, as secondary or not at all. */
export function selectNrCell(cells: Cell[], hasNrSignalStrength: boolean): Cell | undefined {
  const nrCells = cells.filter((cell) => cell.rat === 'NR');
  const secondaryCells = nrCells.filter((cell) => cell.role === 'secondary');
  const flaggedCell =
    nrCells.find((cell) => cell.role === 'primary') ?? secondaryCells.find((cell) => cell.plmn !== null);
  if (flaggedCell || !hasNrSignalStrength) return flaggedCell;
  return findOnlyCell(secondaryCells) ?? findOnlyCell(nrCells);
}

/** Returns the strongest measured cells that are not attachedCells or copies of them. */
export function selectNeighbors(
  cells: Cell[],
  attachedCells: Cell[],
  servingCells: ServingCell[],
): NeighborCell[] {
  const candidates = differenceBy(cells.filter(isMeasuredCell), attachedCells, getCellKey);
  return uniqBy(candidates, getCellKey)
    .sort((first, second) => second.rsrp - first.rsrp)
    .slice(0, MAX_NEIGHBOR_COUNT)
    .map((cell) => ({
      rat: cell.rat,
      pci: cell.identity.pci,
      band: cell.identity.band,
      rsrp: cell.rsrp,
      rsrq: cell.rsrq,
      isInterferer: servingCells.some((servingCell) => isLikelyInterferer(cell, servingCell)),
    }));
}

function isLikelyInterferer({ rat, rsrp, identity }: MeasuredCell, servingCell: ServingCell): boolean {
  const isCoChannel =
    rat === servingCell.rat && identity.arfcn !== null && identity.arfcn === servingCell.arfcn;
  return isCoChannel && rsrp >= servingCell.rsrp - INTERFERENCE_MARGIN_DB;
}

function isMeasuredCell(cell: Cell): cell is MeasuredCell {
  return isSupportedRat(cell.rat) && cell.rsrp !== null && cell.identity.pci !== null;
}

function findOnlyCell(cells: Cell[]): Cell | undefined {
  return uniqBy(cells, getCellKey).length === 1 ? cells[0] : undefined;
}

function getCellKey({ rat, identity }: Cell): string {
  return [rat, identity.pci, identity.arfcn].join(':');
}
