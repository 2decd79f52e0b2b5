import { attempt } from 'es-toolkit';
import { useState } from 'react';
import { useFeedback } from './useFeedback';

/** For a form that shows a failed write beside its button and keeps its input. */
export function useInlineError() {
  const { describeError } = useFeedback();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  /** Returns false, after setting errorMessage, when the synchronous action throws. */
  function tryAction(action: () => void): boolean {
    const [error] = attempt(action);
    setErrorMessage(error ? describeError(error) : null);
    return !error;
  }

  return { errorMessage, tryAction };
}
