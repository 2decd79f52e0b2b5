import { millisecondsInHour } from 'date-fns/constants';
import { AppError } from '@/lib/errors/AppError';
import type { Device } from '@/types/device.types';
import type { ContentProducer } from '@/types/storage.types';
import { EXPORTS_DIRECTORY } from './storage/directories';

/** The receiving app can still be reading a file after the share sheet closes. */
const EXPORT_RETENTION_MS = millisecondsInHour;

export type ShareService = ReturnType<typeof createShareService>;

export function createShareService({ fileStore, shareSheet }: Pick<Device, 'fileStore' | 'shareSheet'>) {
  let isSheetOpen = false;

  /** Does nothing while the sheet is open, because a second call throws on Android. */
  async function shareFile(path: string, mimeType: string) {
    if (isSheetOpen) return;
    isSheetOpen = true;
    try {
      await shareSheet.shareFile(path, mimeType);
    } catch (cause) {
      throw new AppError('shareFailed', `The share sheet rejected mimeType ${mimeType}`, { cause });
    } finally {
      isSheetOpen = false;
    }
  }

  /** Writes exports/<time in ms>/<fileName> and shares it. A failure in either step leaves no file. */
  async function shareExport(fileName: string, mimeType: string, produceContent: ContentProducer) {
    deleteExpiredExports();
    const directory = `${EXPORTS_DIRECTORY}/${Date.now()}`;
    try {
      await fileStore.writeFile(`${directory}/${fileName}`, produceContent);
      await shareFile(`${directory}/${fileName}`, mimeType);
    } catch (error) {
      fileStore.deleteDirectory(directory);
      throw error;
    }
  }

  function deleteExpiredExports() {
    for (const directoryName of fileStore.listDirectory(EXPORTS_DIRECTORY)) {
      const ageMs = Date.now() - Number(directoryName);
      if (ageMs > EXPORT_RETENTION_MS) fileStore.deleteDirectory(`${EXPORTS_DIRECTORY}/${directoryName}`);
    }
  }

  return { shareFile, shareExport, deleteExpiredExports };
}
