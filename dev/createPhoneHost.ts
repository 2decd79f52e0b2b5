import { createFilePicker } from '@/device/filePicker';
import { createFileStore } from '@/device/fileStore';
import { createPdfPrinter } from '@/device/pdfPrinter';
import { createPhoneInfo } from '@/device/phoneInfo';
import { createShareSheet } from '@/device/shareSheet';
import { SystemDatePicker } from '@/device/SystemDatePicker';
import { createSystemSettings } from '@/device/systemSettings';
import { createViewCapturer } from '@/device/viewCapturer';
import { noop } from 'es-toolkit';
import type { Host } from './host.types';

/** On a development build, only the sensors are simulated. */
export function createPhoneHost(): Host {
  return {
    initialScenarioName: 'default',
    hasSimulatorPanel: true,
    rememberScenario: noop,
    createAdapters: () => ({
      fileStore: createFileStore(),
      viewCapturer: createViewCapturer(),
      pdfPrinter: createPdfPrinter(),
      shareSheet: createShareSheet(),
      filePicker: createFilePicker(),
      systemSettings: createSystemSettings(),
      phoneInfo: createPhoneInfo(),
      DatePicker: SystemDatePicker,
    }),
  };
}
