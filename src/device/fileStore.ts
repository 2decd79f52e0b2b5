import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '@/types/storage.types';

/** The absolute document path changes when iOS updates the app, so it is resolved on each use. */
export function resolveFile(path: string): File {
  return new File(Paths.document, path);
}

function resolveDirectory(path: string): Directory {
  return new Directory(Paths.document, path);
}

export function deleteIfExists(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

export function createFileStore(): FileStore {
  return {
    // File.write() is not atomic and ignores a short write on Android. writeBytes() writes everything or throws.
    async writeFile(path, produceContent) {
      const temporaryFile = resolveFile(`${path}.partial`);
      try {
        temporaryFile.create({ intermediates: true, overwrite: true });
        const handle = temporaryFile.open();
        try {
          await produceContent((chunk) => handle.writeBytes(chunk));
        } finally {
          handle.close();
        }
        temporaryFile.moveSync(resolveFile(path), { overwrite: true });
      } catch (error) {
        deleteIfExists(temporaryFile);
        throw error;
      }
    },

    readFile: (path) => resolveFile(path).bytes(),
    hasFile: (path) => resolveFile(path).exists,

    deleteDirectory: (path) => deleteIfExists(resolveDirectory(path)),

    listDirectory(path) {
      const directory = resolveDirectory(path);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
  };
}
