import type { CellSnapshot } from '@/types/cellSnapshot.types';
import type { SettingsPage } from '@/types/device.types';
import type { Vector } from '@/types/motion.types';
import type { NfcReadResult } from '@/types/nfc.types';
import type { PermissionStatus } from '@/types/source.types';
import { simulateCellSnapshot } from './signals/cellSnapshots';
import {
  simulateAcceleration,
  simulateLux,
  simulateNfcRead,
  simulatePressureHPa,
  simulateSoundLevelDb,
} from './signals/sensorSignals';

export const SENSOR_NAMES = ['cell', 'microphone', 'light', 'accelerometer', 'pressure', 'nfc'] as const;
export type SensorName = (typeof SENSOR_NAMES)[number];
export type PermissionName = 'location' | 'microphone' | 'motion';

/** The state of the simulated phone and its surroundings. The fakes read it on each use, so it can be changed. */
export interface Simulation {
  missingSensors: readonly SensorName[];
  /** Present, but delivering no sample. */
  silentSensors: readonly SensorName[];
  permissions: Record<PermissionName, PermissionStatus>;
  /** The outcome of each permission prompt. */
  permissionAnswer: PermissionStatus;
  isLocationEnabled: boolean;
  hasGpsFix: boolean;
  isNfcEnabled: boolean;
  isDiskFull: boolean;
  canShare: boolean;
  canPrint: boolean;
  languageTags: string[];
  /** Runs before each write to the fake stores, and fails that write by throwing. */
  beforeWrite: () => void;
  getCellSnapshot: (queryIndex: number) => CellSnapshot;
  getSoundLevelDb: (timeSec: number) => number;
  getLux: (timeSec: number) => number;
  getAcceleration: (timeSec: number) => Vector;
  getPressureHPa: (timeSec: number) => number;
  /** Null means that no card is presented. */
  getNfcRead: (readIndex: number) => { delayMs: number; result: NfcReadResult } | null;
}

/** What the app did with the fakes. */
export interface DeviceLog {
  permissionRequests: PermissionName[];
  openedSettingsPages: SettingsPage[];
  sharedFiles: { name: string; mimeType: string; bytes: Uint8Array }[];
  printedHtml: string[];
  activeSubscriptionCount: number;
}

/** A fresh install on an Android phone that has every sensor. */
export function createSimulation(overrides: Partial<Simulation> = {}): Simulation {
  return {
    missingSensors: [],
    silentSensors: [],
    permissions: { location: 'undetermined', microphone: 'undetermined', motion: 'granted' },
    permissionAnswer: 'granted',
    isLocationEnabled: true,
    hasGpsFix: true,
    isNfcEnabled: true,
    isDiskFull: false,
    canShare: true,
    canPrint: true,
    languageTags: ['en-GB'],
    beforeWrite: () => undefined,
    getCellSnapshot: simulateCellSnapshot,
    getSoundLevelDb: simulateSoundLevelDb,
    getLux: simulateLux,
    getAcceleration: simulateAcceleration,
    getPressureHPa: simulatePressureHPa,
    getNfcRead: simulateNfcRead,
    ...overrides,
  };
}

export function setAllPermissions(status: PermissionStatus): Pick<Simulation, 'permissions'> {
  return { permissions: { location: status, microphone: status, motion: status } };
}
