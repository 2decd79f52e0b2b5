import type { CellSnapshot, RawCell } from '@/types/cellSnapshot.types';
import { getDrift, getNoise } from './noise';

/** CellInfo.UNAVAILABLE */
export const UNAVAILABLE = 2147483647;

export function buildLteCell(overrides: Partial<RawCell> = {}): RawCell {
  return {
    rat: 'LTE',
    isRegistered: true,
    connectionStatus: 'primary',
    ageMs: 200,
    mcc: '001',
    mnc: '01',
    pci: 101,
    tac: 4100,
    cellId: '25600513',
    arfcn: 1300,
    bands: [],
    rsrp: -95,
    rsrq: -10,
    sinr: 12,
    rssi: -61,
    ...overrides,
  };
}

export function buildNrCell(overrides: Partial<RawCell> = {}): RawCell {
  const identity = { pci: 412, tac: 20481, cellId: '5368713217', arfcn: 636666, bands: [78] };
  return buildLteCell({ ...identity, rat: 'NR', rsrp: -78, sinr: 21, rssi: UNAVAILABLE, ...overrides });
}

export function buildNeighborCell(overrides: Partial<RawCell> = {}): RawCell {
  const unknownValues = {
    mcc: null,
    mnc: null,
    tac: UNAVAILABLE,
    cellId: String(UNAVAILABLE),
    sinr: UNAVAILABLE,
    rssi: UNAVAILABLE,
  };
  return buildLteCell({
    ...unknownValues,
    isRegistered: false,
    connectionStatus: 'none',
    pci: 233,
    rsrq: -14,
    ...overrides,
  });
}

export function buildSnapshot(cells: RawCell[], overrides: Partial<CellSnapshot> = {}): CellSnapshot {
  return {
    isLocationEnabled: true,
    isAirplaneModeOn: false,
    simState: 5,
    networkOperator: '00101',
    carrierName: 'Example Mobile',
    cells,
    signalStrengths: [],
    ...overrides,
  };
}

/** 5G NSA outdoors, with a co-channel neighbor that comes and goes as an interferer. */
export function simulateCellSnapshot(queryIndex: number): CellSnapshot {
  const varyValue = (mean: number, amplitude: number, phaseSec: number) =>
    Math.round(mean + amplitude * getDrift(queryIndex + phaseSec) + getNoise(queryIndex + phaseSec));
  return buildSnapshot([
    buildLteCell({ rsrp: varyValue(-87, 4, 5) }),
    buildNrCell({
      connectionStatus: 'secondary',
      rsrp: varyValue(-79, 5, 0),
      rsrq: varyValue(-11, 1, 2),
      sinr: varyValue(19, 4, 1),
    }),
    buildNeighborCell({ rat: 'NR', pci: 87, arfcn: 636666, bands: [78], rsrp: varyValue(-87, 3, 30) }),
    buildNeighborCell({ rsrp: varyValue(-98, 3, 60) }),
    buildNeighborCell({ pci: 19, arfcn: 9410, rsrp: varyValue(-105, 3, 90) }),
  ]);
}
