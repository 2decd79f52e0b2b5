import type { CellSnapshot, RawCell } from '@/types/cellSnapshot.types';
import { resolveLteChannel, resolveNrChannel, type Channel } from './channels';
import { correctTruncatedEarfcn, isNciSentinel, nullifyZeroSinr } from './corrections';
import { normalizeMetrics, type SignalMetrics } from './normalizeMetrics';
import { LTE_RANGES, NR_RANGES, nullifyOutOfRange } from './validRanges';

/** Out of service, modems keep returning their last cell list. */
const MAX_CELL_AGE_MS = 60_000;

interface CellIdentity extends Channel {
  pci: number | null;
  tac: number | null;
  cellId: string | null;
  arfcn: number | null;
}

export interface Cell extends SignalMetrics {
  identity: CellIdentity;
  role: 'primary' | 'secondary' | 'neighbor';
  /** MCC followed by MNC. */
  plmn: string | null;
}

export const UNKNOWN_IDENTITY: CellIdentity = {
  band: null,
  frequencyMhz: null,
  pci: null,
  tac: null,
  cellId: null,
  arfcn: null,
};

/** Returns the snapshot's real, current cells with corrected values. */
export function normalizeCells(snapshot: CellSnapshot): Cell[] {
  const networkMcc = snapshot.networkOperator.slice(0, 3);
  const cells = snapshot.cells
    .filter((rawCell) => (rawCell.ageMs ?? 0) <= MAX_CELL_AGE_MS)
    .map((rawCell) => normalizeCell(rawCell, networkMcc));
  return cells
    .map((cell) => nullifyNciCopiedFromAnchor(cell, cells))
    .filter((cell) => !isNrPlaceholder(cell) && !isGsmReportedAsLte(cell));
}

function normalizeCell(rawCell: RawCell, networkMcc: string): Cell {
  const metrics = normalizeMetrics(rawCell);
  return {
    ...metrics,
    sinr: nullifyZeroSinr(metrics.sinr),
    identity: normalizeIdentity(rawCell, networkMcc),
    role: getRole(rawCell),
    plmn: rawCell.mcc && rawCell.mnc ? rawCell.mcc + rawCell.mnc : null,
  };
}

function getRole({ connectionStatus, isRegistered }: RawCell): Cell['role'] {
  if (connectionStatus === 'secondary') return 'secondary';
  return connectionStatus === 'primary' || isRegistered ? 'primary' : 'neighbor';
}

function normalizeIdentity(rawCell: RawCell, networkMcc: string): CellIdentity {
  if (rawCell.rat === 'LTE') return normalizeLteIdentity(rawCell, rawCell.mcc ?? networkMcc);
  if (rawCell.rat === 'NR') return normalizeNrIdentity(rawCell);
  return UNKNOWN_IDENTITY;
}

function normalizeLteIdentity(rawCell: RawCell, mcc: string): CellIdentity {
  const arfcn = nullifyOutOfRange(correctTruncatedEarfcn(rawCell.arfcn, mcc), LTE_RANGES.arfcn);
  return {
    ...(arfcn === null ? UNKNOWN_IDENTITY : resolveLteChannel(arfcn)),
    arfcn,
    pci: nullifyOutOfRange(rawCell.pci, LTE_RANGES.pci),
    tac: nullifyOutOfRange(rawCell.tac, LTE_RANGES.tac),
    cellId: nullifyOutOfRange(Number(rawCell.cellId), LTE_RANGES.cellId)?.toString() ?? null,
  };
}

function normalizeNrIdentity(rawCell: RawCell): CellIdentity {
  const arfcn = nullifyOutOfRange(rawCell.arfcn, NR_RANGES.arfcn);
  const nci = nullifyOutOfRange(Number(rawCell.cellId), NR_RANGES.cellId);
  return {
    ...(arfcn === null ? UNKNOWN_IDENTITY : resolveNrChannel(arfcn, rawCell.bands)),
    arfcn,
    pci: nullifyOutOfRange(rawCell.pci, NR_RANGES.pci),
    tac: nullifyOutOfRange(rawCell.tac, NR_RANGES.tac),
    cellId: nci === null || isNciSentinel(nci) ? null : String(nci),
  };
}

/** Xiaomi repeats the LTE anchor's ECI as the NCI. */
function nullifyNciCopiedFromAnchor(cell: Cell, cells: Cell[]): Cell {
  const isCopied =
    cell.rat === 'NR' &&
    cells.some(
      ({ rat, role, identity }) =>
        rat === 'LTE' && role === 'primary' && identity.cellId === cell.identity.cellId,
    );
  return isCopied ? { ...cell, identity: { ...cell.identity, cellId: null } } : cell;
}

/** MediaTek lists an NR cell with these constant values while NR is not attached. */
function isNrPlaceholder({ rat, rsrp, rsrq, identity }: Cell): boolean {
  return rat === 'NR' && rsrp === -44 && rsrq === -3 && identity.cellId === null;
}

/** Pixel 6 and 7 list GSM neighbors as LTE cells without these three values. */
function isGsmReportedAsLte({ rat, role, rsrq, rssi, identity }: Cell): boolean {
  return rat === 'LTE' && role !== 'primary' && identity.band === null && rsrq === null && rssi === null;
}
