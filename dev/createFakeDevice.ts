import type { Device } from '@/types/device.types';
import { createFakeCellSource } from './fakeCellSource';
import { createFakeLocationProvider } from './fakeLocationProvider';
import { createFakeNfcReader } from './fakeNfcReader';
import { createFakeSensors } from './fakeSensors';
import { createFakeStorage } from './fakeStorage';
import { createSimulation, type DeviceLog, type Simulation } from './simulation';

export type FakeDevice = Device &
  ReturnType<typeof createFakeStorage> & { simulation: Simulation; log: DeviceLog };

/** A whole phone in memory, with no dependency on React Native or a browser. */
export function createFakeDevice(overrides?: Partial<Simulation>): FakeDevice {
  const simulation = createSimulation(overrides);
  const log: DeviceLog = {
    permissionRequests: [],
    openedSettingsPages: [],
    sharedFiles: [],
    printedHtml: [],
    activeSubscriptionCount: 0,
  };
  const storage = createFakeStorage(simulation);

  return {
    simulation,
    log,
    ...storage,
    ...createFakeSensors(simulation, log),
    cellSource: createFakeCellSource(simulation, log),
    nfcReader: createFakeNfcReader(simulation, log),
    locationProvider: createFakeLocationProvider(simulation, log),
    disk: { isFull: () => simulation.isDiskFull },
    viewCapturer: { captureView: (_view, { format }) => Promise.resolve(new TextEncoder().encode(format)) },
    pdfPrinter: {
      printHtml: (html) =>
        new Promise((resolve) => {
          log.printedHtml.push(html);
          if (simulation.canPrint) resolve(new TextEncoder().encode('%PDF'));
        }),
      clearCache: () => {
        log.printedHtml = [];
      },
    },
    shareSheet: {
      async shareFile(path, mimeType) {
        if (!simulation.canShare) throw new Error(`No activity accepts mimeType ${mimeType}`);
        log.sharedFiles.push({
          name: path.replace(/.*\//, ''),
          mimeType,
          bytes: await storage.fileStore.readFile(path),
        });
      },
    },
    filePicker: { selectFile: () => Promise.resolve(null) },
    systemSettings: {
      openPage(page) {
        log.openedSettingsPages.push(page);
        return Promise.resolve();
      },
    },
    phoneInfo: {
      model: 'Simulator',
      appVersion: '1.0.0',
      getLanguageTags: () => simulation.languageTags,
      getRegionCode: () => 'GB',
    },
    DatePicker: () => null,
  };
}
