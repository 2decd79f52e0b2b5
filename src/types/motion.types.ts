import { z } from 'zod';
import { createRangeSchema } from './common.types';
import type { SensorSource } from './source.types';

/** In m/s². */
export const STANDARD_GRAVITY = 9.80665;

export const LEVEL_TOLERANCE_RANGE_DEG = { min: 0.1, max: 5 };
export const STEADY_TIME_RANGE_SEC = { min: 1, max: 10 };

/** Linear acceleration in m/s². */
export const vibrationPayloadSchema = z.object({
  x: z.number(),
  y: z.number(),
  z: z.number(),
  rms: z.number().nonnegative(),
  peak: z.number().nonnegative(),
  sampleRateHz: z.number().nonnegative(),
});
export type VibrationPayload = z.infer<typeof vibrationPayloadSchema>;

export const vibrationPreviewSchema = vibrationPayloadSchema.pick({ rms: true });

const angleSchema = createRangeSchema({ min: -180, max: 180 });

/** In degrees. */
export const tiltSchema = z.object({ roll: angleSchema, pitch: angleSchema });
export type Tilt = z.infer<typeof tiltSchema>;

export const levelPayloadSchema = tiltSchema.extend({
  /** Null when the pitch is near 90°. */
  gradePct: z.number().nullable(),
  tolerance: createRangeSchema(LEVEL_TOLERANCE_RANGE_DEG),
  /** The zero calibration that was subtracted from roll and pitch. */
  zeroOffset: tiltSchema,
});
export type LevelPayload = z.infer<typeof levelPayloadSchema>;

export const levelPreviewSchema = levelPayloadSchema.pick({ roll: true, pitch: true, tolerance: true });

export interface Vector {
  x: number;
  y: number;
  z: number;
}

/** In m/s², gravity included, with Android's signs: z is +9.81 when the phone lies face up. */
export interface AccelerationSample extends Vector {
  /** On the sensor's clock, whose origin is not the epoch. */
  timestampSec: number;
}

export type AccelerometerSource = SensorSource<AccelerationSample>;
