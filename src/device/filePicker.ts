import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FilePicker } from '@/types/export.types';
import { deleteIfExists } from './fileStore';

export function createFilePicker(): FilePicker {
  return {
    // No MIME filter: messengers and file managers often label a JSON or ZIP file as a generic binary.
    async selectFile() {
      const { result: file } = await File.pickFileAsync({ multipleFiles: false });
      if (!file) return null;
      return {
        sizeBytes: file.size,
        readBytes: () => file.bytes(),
        // iOS returns a temporary copy. Android returns the user's own file, which must stay.
        releaseFile() {
          if (Platform.OS === 'ios') deleteIfExists(file);
        },
      };
    },
  };
}
