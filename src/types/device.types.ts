import type { ComponentType } from 'react';
import type { PressureSource } from './barometer.types';
import type { FilePicker, PdfPrinter } from './export.types';
import type { ViewCapturer } from './image.types';
import type { LightSource } from './light.types';
import type { LocationProvider } from './location.types';
import type { AccelerometerSource } from './motion.types';
import type { NfcReader } from './nfc.types';
import type { CellState } from './signal.types';
import type { MicrophoneSource } from './sound.types';
import type { SensorSource } from './source.types';
import type { Disk, FileStore, KeyValueStore } from './storage.types';

/** Emits the result of getStatus once per second. */
export interface CellSource extends SensorSource<CellState> {
  /** Rejects when the modem query fails. */
  getStatus: () => Promise<CellState>;
}

export interface ShareSheet {
  /** Takes a FileStore path. Resolves when the sheet closes, whether or not the user shared the file. */
  shareFile: (path: string, mimeType: string) => Promise<void>;
}

export type SettingsPage = 'app' | 'location' | 'airplaneMode' | 'network' | 'nfc';

export interface SystemSettings {
  openPage: (page: SettingsPage) => Promise<void>;
}

export interface PhoneInfo {
  model: string;
  appVersion: string;
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags: () => string[];
  /** ISO 3166-1 alpha-2. */
  getRegionCode: () => string | null;
}

export interface DatePickerProps {
  initialDate: Date;
  language: string;
  confirmLabel: string;
  cancelLabel: string;
  onSelect: (date: Date) => void;
  onCancel: () => void;
}

/** Everything that the app needs from the phone. An entry point builds it and passes it to App. */
export interface Device {
  cellSource: CellSource;
  microphoneSource: MicrophoneSource;
  lightSource: LightSource;
  accelerometerSource: AccelerometerSource;
  pressureSource: PressureSource;
  nfcReader: NfcReader;
  locationProvider: LocationProvider;
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
  disk: Disk;
  viewCapturer: ViewCapturer;
  pdfPrinter: PdfPrinter;
  shareSheet: ShareSheet;
  filePicker: FilePicker;
  systemSettings: SystemSettings;
  phoneInfo: PhoneInfo;
  /** Shows the system date picker while it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}
