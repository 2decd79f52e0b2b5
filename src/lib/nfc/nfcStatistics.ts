import { meanBy } from 'es-toolkit';
import { roundToDigits } from '@/lib/math/roundToDigits';
import type { NfcAttempt, NfcMode, NfcPayload } from '@/types/nfc.types';

export const NFC_ATTEMPT_TIMEOUT_MS = 10_000;

export const NFC_ATTEMPT_COUNTS: Record<NfcMode, number> = { single: 1, five: 5 };

/** attempts must not be empty. */
export function buildNfcPayload(mode: NfcMode, attempts: NfcAttempt[]): NfcPayload {
  const successes = attempts.filter((attempt) => attempt.ok);
  return {
    mode,
    attempts,
    successPct: roundToDigits((successes.length / attempts.length) * 100, 1),
    avgMs:
      successes.length === 0
        ? null
        : roundToDigits(
            meanBy(successes, (attempt) => attempt.ms),
            1,
          ),
  };
}

export function getFailureCause(attempt: NfcAttempt): 'timeout' | 'unreadable' {
  return attempt.ms >= NFC_ATTEMPT_TIMEOUT_MS ? 'timeout' : 'unreadable';
}
