import { delay } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { NFC_ATTEMPT_COUNTS, NFC_ATTEMPT_TIMEOUT_MS } from '@/lib/nfc/nfcStatistics';
import type { NfcAttempt, NfcMode, NfcReader } from '@/types/nfc.types';

/** A card that stays on the phone is not discovered again on Android, and is read at once on iOS. */
const CARD_REMOVAL_DURATION_MS = 1500;

export interface NfcTestState {
  phase: 'idle' | 'reading' | 'removing' | 'finished' | 'failed';
  attempts: NfcAttempt[];
  /** Until the current attempt times out. */
  remainingSec: number;
}

/** The texts of the iOS system sheet, which covers the app during a run. */
interface NfcPrompts {
  tapCard: string;
  removeCard: string;
}

const IDLE_STATE: NfcTestState = { phase: 'idle', attempts: [], remainingSec: 0 };

export function createNfcTester(reader: NfcReader) {
  const store = createStore(() => IDLE_STATE);
  let currentRun: AbortController | undefined;

  /** Returns null when the user cancelled, which is not an attempt. */
  async function runAttempt(prompt: string): Promise<NfcAttempt | null> {
    store.setState({ phase: 'reading', remainingSec: NFC_ATTEMPT_TIMEOUT_MS / 1000 });
    const countdown = setInterval(
      () => store.setState(({ remainingSec }) => ({ remainingSec: remainingSec - 1 })),
      1000,
    );
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const timeoutResult = new Promise<'timeout'>((resolve) => {
      timeout = setTimeout(() => resolve('timeout'), NFC_ATTEMPT_TIMEOUT_MS);
    });
    const startMs = performance.now();

    const result = await Promise.race([reader.readTag(prompt), timeoutResult]).finally(() => {
      clearInterval(countdown);
      clearTimeout(timeout);
    });
    const elapsedMs = Math.round(performance.now() - startMs);
    if (result === 'cancelled') return null;
    if (result === 'unreadable') return { ok: false, ms: elapsedMs, tagType: null, uid: null };
    if (result !== 'timeout') return { ok: true, ms: elapsedMs, ...result };

    await reader.cancelRead();
    return { ok: false, ms: NFC_ATTEMPT_TIMEOUT_MS, tagType: null, uid: null };
  }

  async function runAttempts(
    attemptCount: number,
    prompts: NfcPrompts,
    signal: AbortSignal,
  ): Promise<Partial<NfcTestState>> {
    for (let index = 0; index < attemptCount; index++) {
      if (index > 0) {
        store.setState({ phase: 'removing' });
        reader.showPrompt(prompts.removeCard);
        await delay(CARD_REMOVAL_DURATION_MS, { signal });
      }
      const attempt = await runAttempt(prompts.tapCard);
      if (!attempt || signal.aborted) return IDLE_STATE;
      store.setState(({ attempts }) => ({ attempts: [...attempts, attempt] }));
    }
    return { phase: 'finished' };
  }

  async function startRun(mode: NfcMode, prompts: NfcPrompts) {
    if (currentRun) return;
    currentRun = new AbortController();
    const { signal } = currentRun;
    store.setState(IDLE_STATE);

    const finalState = await runAttempts(NFC_ATTEMPT_COUNTS[mode], prompts, signal).catch(() => ({
      ...IDLE_STATE,
      phase: 'failed' as const,
    }));
    if (!signal.aborted) endRun(finalState);
  }

  function endRun(finalState: Partial<NfcTestState>) {
    if (!currentRun) return;
    currentRun.abort();
    currentRun = undefined;
    void reader.cancelRead();
    store.setState(finalState);
  }

  return {
    store,
    startRun,
    /** Discards the attempts of a run in progress. A finished result stays. */
    cancelRun: () => endRun(IDLE_STATE),
    clearResult: () => store.setState(IDLE_STATE),
  };
}
