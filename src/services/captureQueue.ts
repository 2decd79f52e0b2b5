import { createStore } from 'zustand/vanilla';
import { AppError } from '@/lib/errors/AppError';
import type { RecordImageRequest } from '@/types/image.types';

const CAPTURE_TIMEOUT_MS = 30_000;

export interface CaptureJob {
  id: number;
  request: RecordImageRequest;
  resolve: (bytes: Uint8Array) => void;
  reject: (error: unknown) => void;
}

export type CaptureQueue = ReturnType<typeof createCaptureQueue>;

/** The RecordImageRenderer of the app. RecordCaptureHost renders each job in store and settles it. */
export function createCaptureQueue() {
  const store = createStore<readonly CaptureJob[]>(() => []);
  let nextJobId = 0;

  async function renderImage(request: RecordImageRequest): Promise<Uint8Array> {
    const id = nextJobId++;
    let timeout: ReturnType<typeof setTimeout> | undefined;
    try {
      return await new Promise((resolve, reject) => {
        timeout = setTimeout(
          () => reject(new Error(`No capture within ${CAPTURE_TIMEOUT_MS} ms`)),
          CAPTURE_TIMEOUT_MS,
        );
        store.setState((jobs) => [...jobs, { id, request, resolve, reject }], true);
      });
    } catch (cause) {
      throw new AppError('imageFailed', `Capture of record ${request.record.id} failed`, { cause });
    } finally {
      clearTimeout(timeout);
      store.setState((jobs) => jobs.filter((job) => job.id !== id), true);
    }
  }

  return { store, renderImage };
}
