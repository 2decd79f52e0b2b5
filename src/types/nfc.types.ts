import { z } from 'zod';
import { createRangeSchema } from './common.types';
import type { SensorSource } from './source.types';

export const NFC_MODES = ['single', 'five'] as const;
export type NfcMode = (typeof NFC_MODES)[number];

const nfcAttemptSchema = z.object({
  ok: z.boolean(),
  /** Time from the prompt to the read or the failure. */
  ms: z.int().nonnegative(),
  tagType: z.string().nullable(),
  uid: z.string().nullable(),
});
export type NfcAttempt = z.infer<typeof nfcAttemptSchema>;

export const nfcPayloadSchema = z.object({
  mode: z.enum(NFC_MODES),
  attempts: z.array(nfcAttemptSchema).min(1).max(5),
  successPct: createRangeSchema({ min: 0, max: 100 }),
  /** Over successful attempts. Null when there is none. */
  avgMs: z.number().nonnegative().nullable(),
});
export type NfcPayload = z.infer<typeof nfcPayloadSchema>;

export const nfcPreviewSchema = nfcPayloadSchema.pick({ successPct: true, avgMs: true });

export interface NfcState {
  /** The state of the system NFC switch. */
  isEnabled: boolean;
}

/** 'unreadable' is a tag that was detected but did not connect. */
export type NfcReadResult = Pick<NfcAttempt, 'tagType' | 'uid'> | 'unreadable' | 'cancelled';

/** Reads work only while there is a subscription. */
export interface NfcReader extends SensorSource<NfcState> {
  /** Waits for a tag with no timeout. prompt is shown in the iOS system sheet. */
  readTag: (prompt: string) => Promise<NfcReadResult>;
  /** Resolves a pending readTag as 'cancelled' and closes the iOS system sheet. Never rejects. */
  cancelRead: () => Promise<void>;
  /** Replaces the text of the iOS system sheet. */
  showPrompt: (prompt: string) => void;
}
