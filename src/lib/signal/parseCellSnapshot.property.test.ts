import { compact } from 'es-toolkit';
import {
  array,
  assert,
  boolean,
  constant,
  constantFrom,
  integer,
  oneof,
  option,
  property,
  record,
} from 'fast-check';
import { signalPayloadSchema } from '@/types/signal.types';
import { buildSnapshot, UNAVAILABLE } from '@dev/signals/cellSnapshots';
import { PROPERTY_OPTIONS } from '@test/propertyOptions';
import { buildSignalPayload } from './buildSignalPayload';
import { parseCellSnapshot } from './parseCellSnapshot';

const EXPECTED_RANGES: Record<string, Record<string, [number, number]>> = {
  LTE: {
    rsrp: [-140, -43],
    rsrq: [-34, 3],
    sinr: [-20, 30],
    rssi: [-113, -51],
    pci: [0, 503],
    tac: [1, 65_534],
  },
  NR: { rsrp: [-156, -31], rsrq: [-43, 20], sinr: [-23, 40], pci: [0, 1007], tac: [1, 16_777_214] },
};

const rawInteger = oneof(
  integer({ min: -160, max: 160 }),
  integer({ min: -1500, max: 1500 }),
  integer(),
  constant(UNAVAILABLE),
);
const metrics = {
  rat: constantFrom('LTE', 'NR', 'WCDMA'),
  rsrp: rawInteger,
  rsrq: rawInteger,
  sinr: rawInteger,
  rssi: rawInteger,
};
const rawCell = record({
  ...metrics,
  isRegistered: boolean(),
  connectionStatus: constantFrom('none', 'primary', 'secondary', 'unknown'),
  ageMs: option(rawInteger),
  mcc: constantFrom(null, '001', '310'),
  mnc: constantFrom(null, '01', '02'),
  pci: rawInteger,
  tac: rawInteger,
  cellId: rawInteger.map(String),
  arfcn: rawInteger,
  bands: array(rawInteger),
});
const snapshots = record({ cells: array(rawCell), signalStrengths: array(record(metrics)) }).map(
  (overrides) => buildSnapshot([], overrides),
);

test('no value is out of range for any snapshot', () => {
  assert(
    property(snapshots, (snapshot) => {
      const { sample } = parseCellSnapshot(snapshot);
      const violations = compact([sample, sample?.anchor, ...(sample?.neighbors ?? [])]).flatMap((cell) =>
        Object.entries(cell).filter(([field, value]) => {
          const [min, max] = EXPECTED_RANGES[cell.rat]?.[field] ?? [-Infinity, Infinity];
          return typeof value === 'number' && !(value >= min && value <= max);
        }),
      );
      expect(violations).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('any reading on screen can be stored', () => {
  assert(
    property(snapshots, (snapshot) => {
      const cellState = parseCellSnapshot(snapshot);
      const payload = buildSignalPayload(cellState, [cellState.sample]);
      expect(signalPayloadSchema.nullable().safeParse(payload).error).toBeUndefined();
    }),
    PROPERTY_OPTIONS,
  );
});
