/** Writes are synchronous and throw on failure. */
export interface KeyValueStore {
  listKeys: () => string[];
  getString: (key: string) => string | undefined;
  setString: (key: string, value: string) => void;
  deleteKey: (key: string) => void;
  /** Deletes the backing file. The store is empty and usable afterwards. */
  deleteStore: () => void;
}

export type ChunkWriter = (chunk: Uint8Array) => void;

export type ContentProducer = (writeChunk: ChunkWriter) => void | Promise<void>;

/** Paths are relative to the app's private directory. Deleting a missing path does nothing. */
export interface FileStore {
  /** Atomic: path holds every chunk that produceContent wrote, or is unchanged if anything throws. */
  writeFile: (path: string, produceContent: ContentProducer) => Promise<void>;
  readFile: (path: string) => Promise<Uint8Array>;
  hasFile: (path: string) => boolean;

  /** Returns the names of the direct children. */
  listDirectory: (path: string) => string[];

  deleteDirectory: (path: string) => void;
}

export interface Disk {
  /** An estimate that only selects the message for a failed write. */
  isFull: () => boolean;
}
