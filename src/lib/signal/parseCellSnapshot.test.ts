import { range } from 'es-toolkit';
import type { CellSnapshot, RawCell } from '@/types/cellSnapshot.types';
import {
  buildLteCell,
  buildNeighborCell,
  buildNrCell,
  buildSnapshot,
  UNAVAILABLE,
} from '@dev/signals/cellSnapshots';
import cellCases from '@test/fixtures/cellCases.json';
import { parseCellSnapshot } from './parseCellSnapshot';

const LTE_STRENGTH = { rat: 'LTE', rsrp: -101, rsrq: -13, sinr: 0, rssi: -71 };
const NR_STRENGTH = { rat: 'NR', rsrp: -88, rsrq: -11, sinr: 18, rssi: UNAVAILABLE };

function parseSample(cells: RawCell[], overrides?: Partial<CellSnapshot>) {
  return parseCellSnapshot(buildSnapshot(cells, overrides)).sample;
}

test.each(cellCases)('handset case $id', ({ input, expected }) => {
  expect(parseCellSnapshot(input)).toMatchObject(expected);
});

test.each([
  [{ isAirplaneModeOn: true, simState: 1, isLocationEnabled: false }, 'airplaneMode'],
  [{ simState: 1, isLocationEnabled: false }, 'noSim'],
  [{ isLocationEnabled: false }, 'locationDisabled'],
])('%j has the reason %s', (overrides, expectedReason) => {
  expect(parseCellSnapshot(buildSnapshot([buildLteCell()], overrides)).statusReason).toBe(expectedReason);
});

test.each([
  ['rsrp', -140, -140],
  ['rsrp', -141, undefined],
  ['rsrp', -43, -43],
  ['rsrp', -42, undefined],
  ['rsrp', 0, undefined],
  ['rsrp', -1025, -103],
  ['rsrp', 440, -44],
  ['rsrp', 1, -139],
  ['rsrp', 43, -97],
  ['rsrp', 44, -44],
  ['rsrp', 140, -140],
  ['rsrq', -34, -34],
  ['rsrq', -35, null],
  ['rsrq', 4, null],
  ['sinr', 30, 30],
  ['sinr', 31, 3.1],
  ['sinr', -200, -20],
  ['sinr', 301, null],
  ['sinr', 0, null],
  ['rssi', -51, -51],
  ['rssi', -50, null],
  ['rssi', -95, null],
  ['pci', 0, 0],
  ['pci', 504, null],
  ['tac', 0, null],
  ['cellId', '0', null],
  ['arfcn', 0, null],
  ['ageMs', 60_000, 60_000],
  ['ageMs', 60_001, undefined],
  ['ageMs', null, null],
] as const)('LTE %s %p becomes %p', (field, rawValue, expectedValue) => {
  expect(parseSample([buildLteCell({ [field]: rawValue })])?.[field]).toBe(expectedValue);
});

test.each([
  ['rsrp', -156, -156],
  ['rsrp', -157, undefined],
  ['rsrp', -30, undefined],
  ['rsrq', 5, 5],
  ['rsrq', 21, null],
  ['sinr', 40, 40],
  ['sinr', 41, null],
  ['rssi', -60, null],
  ['pci', 1007, 1007],
  ['pci', 1008, null],
  ['tac', 0, null],
  ['tac', 16_777_215, null],
  ['cellId', '68719476735', '68719476735'],
  ['cellId', '0', null],
  ['cellId', '268435455', null],
  ['cellId', '2147483647', null],
] as const)('NR %s %p becomes %p', (field, rawValue, expectedValue) => {
  expect(parseSample([buildNrCell({ [field]: rawValue })])?.[field]).toBe(expectedValue);
});

describe('bands', () => {
  test.each([
    ['001', 1300, 'B3'],
    ['310', 1200, 'B66'],
    ['311', 3050, 'B71'],
    ['302', 3050, 'B7'],
    ['730', 900, 'B66'],
    ['310', 900, 'B2'],
  ])('MCC %s with EARFCN %i is %s', (mcc, arfcn, expectedBand) => {
    expect(parseSample([buildLteCell({ mcc, arfcn, bands: [20] })])?.band).toBe(expectedBand);
  });

  test("a neighbor's truncated EARFCN is corrected with the network's MCC", () => {
    expect(
      parseSample([buildLteCell(), buildNeighborCell({ arfcn: 1275 })], { networkOperator: '302220' })
        ?.neighbors,
    ).toMatchObject([{ band: 'B66' }]);
  });

  test('a reported NR band that does not contain the channel is ignored', () => {
    expect(parseSample([buildNrCell({ arfcn: 648768, bands: [1] })])?.band).toBe('n77/n78');
  });

  test.each([
    [1815, buildLteCell({ arfcn: 1300 })],
    [3731.52, buildNrCell({ arfcn: 648768 })],
  ])('derives %d MHz from the channel', (expectedMhz, cell) => {
    expect(parseSample([cell])?.frequencyMhz).toBe(expectedMhz);
  });
});

describe('selection', () => {
  test('an empty cell list with a valid SignalStrength is not a dead zone', () => {
    expect(parseSample([], { signalStrengths: [LTE_STRENGTH] })).toMatchObject({ rsrp: -101, pci: null });
  });

  test('a SINR of 0 from SignalStrength is a measurement', () => {
    expect(parseSample([buildLteCell()], { signalStrengths: [LTE_STRENGTH] })?.sinr).toBe(0);
  });

  test('a PLMN mismatch alone keeps the serving cell', () => {
    expect(parseSample([buildLteCell({ mnc: '99' })])?.pci).toBe(101);
  });

  test("the other SIM's LTE cell does not hide that the data SIM is on 3G", () => {
    const snapshot = buildSnapshot([buildLteCell({ mnc: '02' }), buildLteCell({ rat: 'WCDMA' })]);
    expect(parseCellSnapshot(snapshot).statusReason).toBe('unsupportedRat');
  });

  test('a secondary NR cell with a PLMN is serving, with the LTE cell as its anchor', () => {
    const sample = parseSample([buildLteCell(), buildNrCell({ connectionStatus: 'secondary' })]);
    expect(sample).toMatchObject({ rat: 'NR', anchor: { rat: 'LTE', rsrp: -95 }, neighbors: [] });
  });

  test('an unflagged NR cell is a neighbor while SignalStrength has no NR entry', () => {
    expect(parseSample([buildLteCell(), buildNeighborCell({ rat: 'NR' })])).toMatchObject({
      rat: 'LTE',
      neighbors: [{ rat: 'NR' }],
    });
  });

  test.each([
    ['secondary', 2],
    ['none', null],
  ])(
    'with an NR SignalStrength and two NR cells, one of status %s, the PCI is %p',
    (connectionStatus, expectedPci) => {
      const cells = [
        buildLteCell(),
        buildNeighborCell({ rat: 'NR', pci: 1 }),
        buildNeighborCell({ rat: 'NR', pci: 2, connectionStatus }),
      ];
      expect(parseSample(cells, { signalStrengths: [NR_STRENGTH] })?.pci).toBe(expectedPci);
    },
  );
});

describe('neighbors', () => {
  test('keeps the strongest 16', () => {
    const neighbors = range(20).map((index) => buildNeighborCell({ pci: index, rsrp: -120 + index }));
    expect(parseSample([buildLteCell(), ...neighbors])?.neighbors.map(({ pci }) => pci)).toEqual(
      range(19, 3, -1),
    );
  });

  test.each([
    [-90, 1300, true],
    [-101, 1300, true],
    [-102, 1300, false],
    [-90, 6300, false],
  ])(
    '%i dBm on channel %i beside -95 dBm on channel 1300 has isInterferer %p',
    (rsrp, arfcn, isInterferer) => {
      expect(parseSample([buildLteCell(), buildNeighborCell({ rsrp, arfcn })])?.neighbors).toMatchObject([
        { isInterferer },
      ]);
    },
  );
});
