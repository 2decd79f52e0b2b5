import type { ShareSheet } from '@/types/device.types';
import type { FilePicker } from '@/types/export.types';
import type { FileStore } from '@/types/storage.types';
import { noop } from 'es-toolkit';

/** Sharing downloads the file. */
export function createBrowserShareSheet(fileStore: FileStore): ShareSheet {
  return {
    async shareFile(path, mimeType) {
      const blob = new Blob([new Uint8Array(await fileStore.readFile(path))], { type: mimeType });
      Object.assign(document.createElement('a'), {
        href: URL.createObjectURL(blob),
        download: path.replace(/.*\//, ''),
      }).click();
    },
  };
}

export function createBrowserFilePicker(): FilePicker {
  return {
    selectFile: () =>
      new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), { type: 'file' });
        input.addEventListener('cancel', () => resolve(null));
        input.addEventListener('change', () => {
          const file = input.files?.item(0) ?? null;
          resolve(
            file && {
              sizeBytes: file.size,
              releaseFile: noop,
              readBytes: async () => new Uint8Array(await file.arrayBuffer()),
            },
          );
        });
        input.click();
      }),
  };
}
