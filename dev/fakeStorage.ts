import type { FileStore, KeyValueStore } from '@/types/storage.types';
import { invariant, sumBy } from 'es-toolkit';
import type { Simulation } from './simulation';

/** In-memory stores. values and files are their content. A full disk fails additions and allows deletions. */
export function createFakeStorage(simulation: Simulation) {
  const values = new Map<string, string>();
  const files = new Map<string, Uint8Array>();

  function allocateSpace() {
    simulation.beforeWrite();
    if (simulation.isDiskFull) throw new Error('ENOSPC: no space left on device');
  }

  function listPathsUnder(directory: string): string[] {
    return [...files.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  const keyValueStore: KeyValueStore = {
    listKeys: () => [...values.keys()],
    getString: (key) => values.get(key),
    setString(key, value) {
      allocateSpace();
      values.set(key, value);
    },
    deleteKey(key) {
      simulation.beforeWrite();
      values.delete(key);
    },
    deleteStore() {
      simulation.beforeWrite();
      values.clear();
    },
  };

  const fileStore: FileStore = {
    async writeFile(path, produceContent) {
      const chunks: Uint8Array[] = [];
      allocateSpace();
      await produceContent((chunk) => {
        allocateSpace();
        chunks.push(chunk);
      });
      files.set(path, concatenateChunks(chunks));
    },
    readFile(path) {
      const bytes = files.get(path);
      invariant(bytes, `No file at path ${path}`);
      return Promise.resolve(bytes);
    },
    hasFile: (path) => files.has(path),
    listDirectory: (directory) => [
      ...new Set(
        listPathsUnder(directory).map((path) => path.slice(directory.length + 1).replace(/\/.*/, '')),
      ),
    ],
    deleteDirectory(directory) {
      simulation.beforeWrite();
      for (const path of listPathsUnder(directory)) files.delete(path);
    },
  };

  return { keyValueStore, fileStore, values, files };
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
