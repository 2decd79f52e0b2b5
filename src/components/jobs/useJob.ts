import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useRef, useState } from 'react';
import { useFeedback } from '@/contexts/useFeedback';
import { JobCancelledError, type JobOptions, type JobProgress } from '@/services/jobRunner';

const INITIAL_PROGRESS: JobProgress = { stage: 'reading', doneCount: 0, totalCount: 0 };

export type JobState = ReturnType<typeof useJob>;

/** The progress and failure of one export, backup or import. Leaving the screen cancels it. */
export function useJob() {
  const { describeError } = useFeedback();
  const [progress, setProgress] = useState<JobProgress | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runWork(work: (options: JobOptions) => Promise<void>) {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    setErrorMessage(null);
    setProgress(INITIAL_PROGRESS);
    try {
      await work({ signal: controllerRef.current.signal, onProgress: setProgress });
    } catch (error) {
      if (!(error instanceof JobCancelledError)) setErrorMessage(describeError(error));
    } finally {
      controllerRef.current = null;
      setProgress(null);
    }
  }

  return {
    /** Null unless the job is running. */
    progress,
    errorMessage,
    startJob: (work: (options: JobOptions) => Promise<void>) => void runWork(work),
    cancelJob: () => controllerRef.current?.abort(),
  };
}
