/** File contents by URI. */
export const mockFiles = new Map<string, number[]>();

class FileSystemEntry {
  readonly uri: string;

  constructor(...segments: string[]) {
    this.uri = segments.join('/');
  }

  get exists() {
    return this.listUris().length > 0;
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const uri of this.listUris()) mockFiles.delete(uri);
  }

  private listUris() {
    return [...mockFiles.keys()].filter((uri) => uri === this.uri || uri.startsWith(`${this.uri}/`));
  }
}

class File extends FileSystemEntry {
  static pickFileAsync() {
    return Promise.resolve({ result: new File('file:///picked.json') });
  }

  create() {
    mockFiles.set(this.uri, []);
  }

  open() {
    return { writeBytes: (bytes: Uint8Array) => mockFiles.get(this.uri)?.push(...bytes), close: jest.fn() };
  }

  bytes() {
    return Promise.resolve(Uint8Array.from(mockFiles.get(this.uri) ?? []));
  }

  moveSync(destination: File) {
    mockFiles.set(destination.uri, mockFiles.get(this.uri) ?? []);
    mockFiles.delete(this.uri);
  }
}

/** The part of expo-file-system that the adapters use. */
export const fileSystemMock = {
  File,
  Directory: FileSystemEntry,
  Paths: { document: 'file:///documents', cache: 'file:///cache', availableDiskSpace: null as number | null },
};
