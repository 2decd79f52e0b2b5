import type { Device } from '@/types/device.types';
import type { FakeDevice } from './createFakeDevice';

/** What the dev entry needs from the browser or the phone that it runs on. */
export interface Host {
  /** Returns the members of fakeDevice to replace with something that works on this host. */
  createAdapters: (fakeDevice: FakeDevice) => Partial<Device>;
  initialScenarioName: string;
  hasSimulatorPanel: boolean;
  rememberScenario: (name: string) => void;
}
