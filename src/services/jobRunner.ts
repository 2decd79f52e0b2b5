import { delay } from 'es-toolkit';
import { AppError } from '@/lib/errors/AppError';

/** The longest that a job runs before it lets touches, timers and rendering proceed. */
const TIME_SLICE_MS = 30;

export interface JobProgress {
  stage: 'reading' | 'thumbnails' | 'images' | 'printing' | 'writing' | 'packing' | 'importing';
  doneCount: number;
  /** 0 when the stage cannot be counted. */
  totalCount: number;
}

export interface JobOptions {
  signal?: AbortSignal;
  onProgress?: (progress: JobProgress) => void;
}

export class JobCancelledError extends Error {}

export type Job = ReturnType<typeof createJob>;

export function createJob({ signal, onProgress }: JobOptions) {
  let sliceStartMs = performance.now();

  function isSliceExpired(): boolean {
    return performance.now() - sliceStartMs >= TIME_SLICE_MS;
  }

  function throwIfCancelled() {
    if (signal?.aborted) throw new JobCancelledError('The job signal was aborted');
  }

  /** Yields to the event loop when the time slice has expired. */
  async function reportProgress(progress: JobProgress) {
    onProgress?.(progress);
    if (isSliceExpired()) {
      await delay(0);
      sliceStartMs = performance.now();
    }
    throwIfCancelled();
  }

  /** Array.map for long work: sequential, cancellable and in time slices. */
  async function mapItems<Item, Result>(
    stage: JobProgress['stage'],
    items: readonly Item[],
    mapItem: (item: Item) => Result | Promise<Result>,
  ): Promise<Result[]> {
    const results: Result[] = [];
    for (const item of items) {
      if (results.length === 0 || isSliceExpired())
        await reportProgress({ stage, doneCount: results.length, totalCount: items.length });
      results.push(await mapItem(item));
    }
    return results;
  }

  /** Stops waiting for work that cannot itself be cancelled, on cancellation or with timeoutError. */
  function waitForResult<Result>(
    work: Promise<Result>,
    timeoutMs: number,
    timeoutError: Error,
  ): Promise<Result> {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const interruption = new Promise<never>((_resolve, reject) => {
      timeout = setTimeout(() => reject(timeoutError), timeoutMs);
      signal?.addEventListener('abort', () => reject(new JobCancelledError('The job signal was aborted')));
    });
    return Promise.race([work, interruption]).finally(() => clearTimeout(timeout));
  }

  return { isSliceExpired, throwIfCancelled, reportProgress, mapItems, waitForResult };
}

export type JobRunner = ReturnType<typeof createJobRunner>;

/** Runs exports, backups and imports one at a time. */
export function createJobRunner() {
  let isRunning = false;

  async function runJob<Result>(options: JobOptions, work: (job: Job) => Promise<Result>): Promise<Result> {
    if (isRunning) throw new AppError('busy', 'Another job is running');
    isRunning = true;
    try {
      return await work(createJob(options));
    } finally {
      isRunning = false;
    }
  }

  return { runJob };
}
