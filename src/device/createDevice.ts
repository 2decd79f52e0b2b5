import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';
import type { CellInfoModule } from '@/types/cellSnapshot.types';
import type { Device } from '@/types/device.types';
import { createAccelerometerSource } from './accelerometerSource';
import { createCellSource } from './cellSource';
import { createDisk } from './disk';
import { createFilePicker } from './filePicker';
import { createFileStore } from './fileStore';
import { createKeyValueStore } from './keyValueStore';
import { createLightSource } from './lightSource';
import { createLocationProvider } from './locationProvider';
import { createMicrophoneSource } from './microphoneSource';
import { createAndroidNfcReader } from './nfc/androidNfcReader';
import { createIosNfcReader } from './nfc/iosNfcReader';
import { createPdfPrinter } from './pdfPrinter';
import { createPhoneInfo } from './phoneInfo';
import { createPressureSource } from './pressureSource';
import { createShareSheet } from './shareSheet';
import { SystemDatePicker } from './SystemDatePicker';
import { createSystemSettings } from './systemSettings';
import { createViewCapturer } from './viewCapturer';

const STORE_ID = 'mastmeter';

export function createDevice(): Device {
  const locationProvider = createLocationProvider();
  const cellInfoModule = requireOptionalNativeModule<CellInfoModule>('CellInfo');
  return {
    cellSource: createCellSource(cellInfoModule, locationProvider.permission),
    microphoneSource: createMicrophoneSource(),
    lightSource: createLightSource(),
    accelerometerSource: createAccelerometerSource(),
    pressureSource: createPressureSource(),
    nfcReader: Platform.OS === 'ios' ? createIosNfcReader() : createAndroidNfcReader(),
    locationProvider,
    keyValueStore: createKeyValueStore(STORE_ID),
    fileStore: createFileStore(),
    disk: createDisk(),
    viewCapturer: createViewCapturer(),
    pdfPrinter: createPdfPrinter(),
    shareSheet: createShareSheet(),
    filePicker: createFilePicker(),
    systemSettings: createSystemSettings(),
    phoneInfo: createPhoneInfo(),
    DatePicker: SystemDatePicker,
  };
}
