import { z } from 'zod';
import { idSchema, noteSchema, timestampSchema } from './common.types';

export const TARGET_FIELD_MAX_LENGTH = 100;

const targetFieldSchema = z.string().trim().max(TARGET_FIELD_MAX_LENGTH);

/** An omitted floor, location or equipment is the empty string. */
export const targetFieldsSchema = z.object({
  building: targetFieldSchema.min(1),
  floor: targetFieldSchema,
  location: targetFieldSchema,
  equipment: targetFieldSchema,
  note: noteSchema,
});
export type TargetFields = z.infer<typeof targetFieldsSchema>;

export const TARGET_NAME_FIELDS = ['building', 'floor', 'location', 'equipment'] as const;
export type TargetName = Pick<TargetFields, (typeof TARGET_NAME_FIELDS)[number]>;

export const targetSchema = z.object({
  id: idSchema,
  ...targetFieldsSchema.shape,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Target = z.infer<typeof targetSchema>;
