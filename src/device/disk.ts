import { Paths } from 'expo-file-system';
import type { Disk } from '@/types/storage.types';

/** MMKV doubles its file when it grows, so a write can fail while some space is still free. */
const FREE_SPACE_MARGIN_BYTES = 100 * 1024 * 1024;

export function createDisk(): Disk {
  return {
    isFull() {
      // Despite its type, availableDiskSpace can be null on iOS.
      const freeBytes = Paths.availableDiskSpace;
      return Number.isFinite(freeBytes) && freeBytes < FREE_SPACE_MARGIN_BYTES;
    },
  };
}
