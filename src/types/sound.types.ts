import { z } from 'zod';
import { createRangeSchema } from './common.types';
import type { SensorSource } from './source.types';

export const SOUND_OFFSET_RANGE_DB = { min: -20, max: 20 };

/** Levels are in dB(A) and include offset. */
export const soundPayloadSchema = z.object({
  dbA: z.number(),
  leq: z.number(),
  max: z.number(),
  peak: z.number(),
  offset: createRangeSchema(SOUND_OFFSET_RANGE_DB),
  durationSec: z.int().nonnegative(),
  /** True when the input reached full scale since the last reset. */
  isClipped: z.boolean(),
});
export type SoundPayload = z.infer<typeof soundPayloadSchema>;

export const soundPreviewSchema = soundPayloadSchema.pick({ dbA: true });

export interface PcmBuffer {
  /** Mono samples from -1 to 1. */
  samples: Float32Array;
  sampleRateHz: number;
}

export interface MicrophoneSource extends SensorSource<PcmBuffer> {
  /** The assumed sound level of a signal with RMS 1.0. */
  fullScaleDb: number;
}
