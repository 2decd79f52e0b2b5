import type { CellSnapshot, RawCell } from '@/types/cellSnapshot.types';
import type { Dataset } from '@/types/export.types';
import { createFakeDevice, type FakeDevice } from './createFakeDevice';
import { buildDemoSite, buildSiteWithOpenSurvey } from './data/demoSite';
import { buildExtremeSite, EXTREME_CELLS } from './data/extremeSite';
import { buildLargeSite } from './data/largeSite';
import { storeDataset } from './data/storeDataset';
import { buildLteCell, buildNeighborCell, buildNrCell, buildSnapshot } from './signals/cellSnapshots';
import { ACCESS_CARD, buildGravityVector } from './signals/sensorSignals';
import { SENSOR_NAMES, setAllPermissions, type Simulation } from './simulation';

/** All permissions are granted unless the scenario sets them. */
export interface Scenario extends Partial<Simulation> {
  buildDataset?: () => Partial<Dataset>;
  /** Raw values that are added to the store. */
  storedValues?: Record<string, string>;
}

function reportCells(cells: RawCell[], overrides?: Partial<CellSnapshot>): Scenario {
  return { getCellSnapshot: () => buildSnapshot(cells, overrides) };
}

/** docs/development.md describes each scenario. */
export const SCENARIOS = {
  default: { permissions: { location: 'undetermined', microphone: 'undetermined', motion: 'granted' } },
  demo: { buildDataset: buildDemoSite },
  'demo-open-survey': { buildDataset: buildSiteWithOpenSurvey },
  large: { buildDataset: () => buildLargeSite(10_000) },
  extremes: {
    buildDataset: buildExtremeSite,
    ...reportCells(EXTREME_CELLS),
    getLux: () => 120_000,
    getSoundLevelDb: () => 105,
  },

  'signal-excellent': reportCells([buildNrCell({ rsrp: -78 })]),
  'signal-very-poor': reportCells([buildLteCell({ rsrp: -112, rsrq: -17, sinr: -3, rssi: -83 })]),
  'signal-trend': {
    getCellSnapshot: (queryIndex) =>
      buildSnapshot([buildLteCell({ rsrp: -100 + Math.abs((queryIndex % 20) - 10) })]),
  },
  'signal-neighbors': reportCells([
    buildLteCell({ rsrp: -82 }),
    ...[-95, -85, -105].map((rsrp, index) => buildNeighborCell({ pci: 201 + index, rsrp })),
  ]),
  'signal-handover': {
    getCellSnapshot: (queryIndex) =>
      buildSnapshot(
        [[buildLteCell()], [], [buildLteCell({ pci: 7, rsrp: -88 })], [buildNrCell()]][
          Math.floor(queryIndex / 5) % 4
        ] ?? [],
      ),
  },
  'signal-stale': reportCells([buildLteCell({ ageMs: 24_000 })]),
  'signal-no-service': reportCells([]),
  'signal-3g-only': reportCells([buildLteCell({ rat: 'WCDMA' })]),
  'signal-no-sim': reportCells([], { simState: 1 }),
  'signal-airplane-mode': reportCells([], { isAirplaneModeOn: true }),
  'signal-query-fails': {
    getCellSnapshot: () => {
      throw new Error('The modem query failed');
    },
  },

  'sound-60-db': { getSoundLevelDb: () => 60 },
  'sound-clipping': { getSoundLevelDb: () => 115 },
  'light-constant': { getLux: () => 620 },
  'light-dark': { getLux: () => 12 },
  'level-steady': { getAcceleration: () => buildGravityVector(0, 0.2) },
  'level-tilted': { getAcceleration: () => buildGravityVector(1.2, -0.8) },
  'barometer-sea-level': { getPressureHPa: () => 1013.25 },
  'nfc-four-of-five': {
    getNfcRead: (readIndex) =>
      readIndex % 5 < 4 ? { delayMs: 100 + 20 * (readIndex % 5), result: ACCESS_CARD } : null,
  },
  'nfc-no-card': { getNfcRead: () => null },
  'nfc-unreadable-card': { getNfcRead: () => ({ delayMs: 600, result: 'unreadable' }) },
  'nfc-off': { isNfcEnabled: false },
  'nfc-reader-fails': {
    getNfcRead: () => {
      throw new Error('The NFC session was invalidated');
    },
  },

  'permissions-not-asked': setAllPermissions('undetermined'),
  'permissions-denied': { ...setAllPermissions('denied'), permissionAnswer: 'denied' },
  'permissions-blocked': setAllPermissions('blocked'),
  'location-approximate': {
    permissions: { location: 'approximate', microphone: 'granted', motion: 'granted' },
  },
  'location-off': { isLocationEnabled: false },
  'location-no-fix': { hasGpsFix: false },
  'sensors-missing': { missingSensors: ['cell', 'light', 'pressure', 'nfc'] },
  'sensors-silent': { silentSensors: SENSOR_NAMES },

  'storage-full': { buildDataset: buildDemoSite, isDiskFull: true },
  'storage-damaged': { buildDataset: buildDemoSite, storedValues: { 'record:truncated': '{"id":"3f9a' } },
  'storage-newer-format': { storedValues: { formatVersion: '2' } },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export function isScenarioName(name: string): name is ScenarioName {
  return Object.hasOwn(SCENARIOS, name);
}

export function createScenarioDevice({
  buildDataset,
  storedValues = {},
  isDiskFull = false,
  ...simulation
}: Scenario): FakeDevice {
  const device = createFakeDevice({ ...setAllPermissions('granted'), ...simulation });
  if (buildDataset) storeDataset(device, buildDataset());
  for (const [key, value] of Object.entries(storedValues)) device.values.set(key, value);
  device.simulation.isDiskFull = isDiskFull;
  return device;
}
