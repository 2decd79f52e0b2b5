import { z } from 'zod';
import { PRESSURE_UNITS, SEA_LEVEL_RANGE_HPA } from './barometer.types';
import { createRangeSchema } from './common.types';
import { LIGHT_UNITS } from './light.types';
import { LEVEL_TOLERANCE_RANGE_DEG, STEADY_TIME_RANGE_SEC, tiltSchema } from './motion.types';
import { SOUND_OFFSET_RANGE_DB } from './sound.types';

export const LANGUAGES = ['en', 'ja', 'es', 'pt-BR', 'id'] as const;
export type Language = (typeof LANGUAGES)[number];

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export const settingsSchema = z.object({
  /** Null follows the phone's language. */
  language: z.enum(LANGUAGES).nullable().default(null),
  appearance: z.enum(APPEARANCES).default('system'),
  pressureUnit: z.enum(PRESSURE_UNITS).default('hPa'),
  lightUnit: z.enum(LIGHT_UNITS).default('lx'),
  levelTolerance: createRangeSchema(LEVEL_TOLERANCE_RANGE_DEG).default(0.5),
  levelAutoSave: z.boolean().default(false),
  levelZeroOffset: tiltSchema.default({ roll: 0, pitch: 0 }),
  steadySec: createRangeSchema(STEADY_TIME_RANGE_SEC).default(2),
  soundOffset: createRangeSchema(SOUND_OFFSET_RANGE_DB).default(0),
  seaLevelHPa: createRangeSchema(SEA_LEVEL_RANGE_HPA).default(1013.25),
  reportCustomer: z.string().default(''),
  reportPreparedBy: z.string().default(''),
});
export type Settings = z.infer<typeof settingsSchema>;
