import { File } from 'expo-file-system';
import type { FilePicker } from '@/types/export.types';

export function createFilePicker(): FilePicker {
  return {
    // No MIME filter: messengers and file managers often label a JSON or ZIP file as a generic binary.
    async selectFile() {
      const { result: file } = await File.pickFileAsync({ multipleFiles: false });
      return file && { sizeBytes: file.size, readBytes: () => file.bytes() };
    },
  };
}
