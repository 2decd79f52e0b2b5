import JSZip from 'jszip';
import { AppError } from '@/lib/errors/AppError';
import { hasFormatName, MAX_IMPORT_BYTES, RECORDS_FILE_NAME } from '@/lib/export/recordsFile';
import type { SelectedFile } from '@/types/export.types';

declare module 'jszip' {
  /** A documented method that jszip's type declarations omit. */
  interface JSZipObject {
    internalStream: (type: 'uint8array') => JSZip.JSZipStreamHelper<Uint8Array>;
  }
}

const ZIP_SIGNATURE = 'PK';

/** Returns the text of file, or of the records.json in any directory of it when it is a ZIP. */
export async function readRecordsFile(file: SelectedFile): Promise<string> {
  if (file.sizeBytes > MAX_IMPORT_BYTES) throw createSizeError(file.sizeBytes);
  try {
    const bytes = await file.readBytes();
    const isZip = String.fromCharCode(...bytes.subarray(0, 2)) === ZIP_SIGNATURE;
    const chunks = isZip ? await unpackRecordsFile(bytes) : [bytes];
    return decodeText(chunks);
  } catch (cause) {
    throw cause instanceof AppError
      ? cause
      : new AppError('importDamaged', 'The file could not be read or unpacked', { cause });
  }
}

function decodeText(chunks: Uint8Array[]): string {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    return chunks.map((chunk) => decoder.decode(chunk, { stream: true })).join('');
  } catch (cause) {
    const code = hasFormatName(new TextDecoder().decode(chunks[0])) ? 'importDamaged' : 'importForeign';
    throw new AppError(code, 'The file is not UTF-8 text', { cause });
  }
}

async function unpackRecordsFile(zipBytes: Uint8Array): Promise<Uint8Array[]> {
  const zip = await JSZip.loadAsync(zipBytes);
  const [entry, otherEntry] = zip.filter(
    (path) => path.split(/[/\\]/).at(-1)?.toLowerCase() === RECORDS_FILE_NAME,
  );
  if (!entry) throw new AppError('importForeign', `The ZIP has no ${RECORDS_FILE_NAME}`);
  if (otherEntry) throw new AppError('importAmbiguous', `The ZIP has more than one ${RECORDS_FILE_NAME}`);
  const chunks = await inflateEntry(entry);
  // jszip verifies checksums only while loading and without a size limit, so this follows the limited inflation.
  await JSZip.loadAsync(zipBytes, { checkCRC32: true });
  return chunks;
}

/** A small ZIP can inflate to any size, so the limit is checked while inflating. */
function inflateEntry(entry: JSZip.JSZipObject): Promise<Uint8Array[]> {
  const chunks: Uint8Array[] = [];
  let sizeBytes = 0;

  return new Promise((resolve, reject) => {
    const stream = entry.internalStream('uint8array');
    stream.on('data', (chunk) => {
      chunks.push(chunk);
      sizeBytes += chunk.length;
      if (sizeBytes <= MAX_IMPORT_BYTES) return;
      stream.pause();
      reject(createSizeError(sizeBytes));
    });
    stream
      .on('error', reject)
      .on('end', () => resolve(chunks))
      .resume();
  });
}

function createSizeError(sizeBytes: number): AppError {
  return new AppError('importTooLarge', `sizeBytes ${sizeBytes} exceeds ${MAX_IMPORT_BYTES}`);
}
