import { z } from 'zod';
import type { SensorSource } from './source.types';

export const LIGHT_UNITS = ['lx', 'fc'] as const;
export type LightUnit = (typeof LIGHT_UNITS)[number];

export const lightPayloadSchema = z.object({
  lux: z.number().nonnegative(),
  /** The display unit. */
  unit: z.enum(LIGHT_UNITS),
  rangeLabel: z.enum(['below', 'rest', 'general', 'reading', 'precision', 'above']),
});
export type LightPayload = z.infer<typeof lightPayloadSchema>;

/** Emits illuminance in lux. */
export type LightSource = SensorSource<number>;
