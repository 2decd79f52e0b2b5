import { z } from 'zod';
import { createRangeSchema } from './common.types';
import type { SensorSource } from './source.types';

export const SEA_LEVEL_RANGE_HPA = { min: 900, max: 1100 };

export const PRESSURE_UNITS = ['hPa', 'kPa', 'mbar', 'inHg'] as const;
export type PressureUnit = (typeof PRESSURE_UNITS)[number];

export const barometerPayloadSchema = z.object({
  hPa: z.number().positive(),
  /** The display unit. */
  unit: z.enum(PRESSURE_UNITS),
  seaLevelHPa: createRangeSchema(SEA_LEVEL_RANGE_HPA),
  altitudeM: z.number(),
});
export type BarometerPayload = z.infer<typeof barometerPayloadSchema>;

export const barometerPreviewSchema = barometerPayloadSchema.pick({ hPa: true, unit: true, altitudeM: true });

/** Emits pressure in hPa. */
export type PressureSource = SensorSource<number>;
