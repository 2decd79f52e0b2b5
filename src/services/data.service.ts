import type { Device } from '@/types/device.types';
import type { SettingsService } from './settings.service';
import type { Database } from './storage/database';
import { EXPORTS_DIRECTORY, IMAGES_DIRECTORY } from './storage/directories';

/** Operations on the stored data as a whole. */
export function createDataService(
  database: Database,
  settings: SettingsService,
  { fileStore, pdfPrinter }: Pick<Device, 'fileStore' | 'pdfPrinter'>,
) {
  /** Derived files go first: if deletion is interrupted, every record is still whole. */
  function deleteAllData() {
    pdfPrinter.clearCache();
    fileStore.deleteDirectory(EXPORTS_DIRECTORY);
    fileStore.deleteDirectory(IMAGES_DIRECTORY);
    database.jsonStore.deleteAllValues();
    for (const state of [database.summaries, database.surveys, database.targets, settings])
      state.resetState();
  }

  return {
    unreadableCountStore: database.jsonStore.unreadableCountStore,

    deleteAllData,
  };
}
