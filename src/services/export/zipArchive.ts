import JSZip from 'jszip';
import type { ChunkWriter } from '@/types/storage.types';
import type { Job } from '../jobRunner';

export interface ZipEntry {
  path: string;
  bytes: Uint8Array;
}

/** Streams an uncompressed archive to writeChunk. PNG and PDF are already compressed. */
export function writeZip(entries: ZipEntry[], writeChunk: ChunkWriter, job: Job): Promise<void> {
  // ZIP times have no zone and jszip writes the UTC fields, so the date is shifted to the local time.
  const date = new Date(Date.now() - new Date().getTimezoneOffset() * 60_000);
  const zip = new JSZip();
  for (const { path, bytes } of entries) zip.file(path, bytes, { date, createFolders: false });

  return new Promise((resolve, reject) => {
    const stream = zip.generateInternalStream({ type: 'uint8array', compression: 'STORE' });
    let isPaused = false;

    // jszip schedules with setImmediate, which is a microtask in React Native and lets no timer run.
    async function yieldToEventLoop(percent: number) {
      isPaused = true;
      stream.pause();
      const doneCount = Math.floor((percent / 100) * entries.length);
      await job.reportProgress({ stage: 'packing', doneCount, totalCount: entries.length });
      isPaused = false;
      stream.resume();
    }

    // The remaining chunks of the current entry still arrive after pause().
    stream.on('data', (chunk, { percent }) => {
      writeChunk(chunk);
      if (!isPaused && job.isSliceExpired()) yieldToEventLoop(percent).catch(reject);
    });
    stream.on('error', reject).on('end', resolve).resume();
  });
}
