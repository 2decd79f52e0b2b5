import { compact } from 'es-toolkit';
import type { CellSnapshot } from '@/types/cellSnapshot.types';
import type { CellState, Rat, ServingCell } from '@/types/signal.types';
import { normalizeCells, UNKNOWN_IDENTITY, type Cell } from './normalizeCells';
import { normalizeMetrics, type SignalMetrics } from './normalizeMetrics';
import { excludeOtherSimCells, isSupportedRat, selectNeighbors, selectNrCell } from './selectCells';

/** TelephonyManager.SIM_STATE_ABSENT */
const SIM_STATE_ABSENT = 1;

/** Turns raw Android values into the serving cell and its neighbors, or the reason why there is none. */
export function parseCellSnapshot(snapshot: CellSnapshot): CellState {
  if (snapshot.isAirplaneModeOn) return { status: 'noService', statusReason: 'airplaneMode', sample: null };
  if (snapshot.simState === SIM_STATE_ABSENT)
    return { status: 'noService', statusReason: 'noSim', sample: null };
  if (!snapshot.isLocationEnabled)
    return { status: 'noPermission', statusReason: 'locationDisabled', sample: null };

  const cells = normalizeCells(snapshot);
  const dataSimCells = excludeOtherSimCells(cells, snapshot.networkOperator);
  const primaryCells = dataSimCells.filter((cell) => cell.role === 'primary');
  if (primaryCells.length > 0 && !primaryCells.some((cell) => isSupportedRat(cell.rat))) {
    return { status: 'noService', statusReason: 'unsupportedRat', sample: null };
  }

  const signalStrengths = snapshot.signalStrengths.map(normalizeMetrics);
  const nrStrength = signalStrengths.find(({ rat }) => rat === 'NR');
  const lteStrength = signalStrengths.find(({ rat }) => rat === 'LTE');
  const nrCell = selectNrCell(dataSimCells, hasRsrp(nrStrength));
  const lteCell = primaryCells.find(({ rat }) => rat === 'LTE');

  const nrServingCell = buildServingCell('NR', nrCell, nrStrength);
  const lteServingCell = buildServingCell('LTE', lteCell, lteStrength);
  const servingCell = nrServingCell ?? lteServingCell;
  if (!servingCell) return { status: 'noService', statusReason: 'noServingCell', sample: null };

  const attachedCells = cells.filter((cell) => cell.role === 'primary' || cell === nrCell);
  return {
    status: 'ok',
    statusReason: null,
    sample: {
      ...servingCell,
      carrier: snapshot.carrierName.trim() || null,
      anchor: nrServingCell ? lteServingCell : null,
      neighbors: selectNeighbors(cells, attachedCells, compact([nrServingCell, lteServingCell])),
    },
  };
}

/** RSRP, RSRQ and RSSI come from one source. SINR prefers signalStrength, because a cell's own is unreliable. */
function buildServingCell(
  rat: Rat,
  cell: Cell | undefined,
  signalStrength: SignalMetrics | undefined,
): ServingCell | null {
  const source = [cell, signalStrength].find(hasRsrp);
  if (!source) return null;
  return {
    ...(cell?.identity ?? UNKNOWN_IDENTITY),
    rat,
    rsrp: source.rsrp,
    rsrq: source.rsrq,
    rssi: source.rssi,
    sinr: signalStrength?.sinr ?? cell?.sinr ?? null,
    ageMs: source.ageMs,
  };
}

function hasRsrp(metrics: SignalMetrics | undefined): metrics is SignalMetrics & { rsrp: number } {
  return metrics !== undefined && metrics.rsrp !== null;
}
