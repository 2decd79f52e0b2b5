import { z } from 'zod';

/** Both ends are inclusive. */
export interface NumberRange {
  min: number;
  max: number;
}

export const NOTE_MAX_LENGTH = 2000;

export const idSchema = z.uuid();

/** UTC, in the form of Date.toISOString(), so that string order is time order. The year is 1000 to 2999. */
export const timestampSchema = z.iso.datetime({ precision: 3 }).regex(/^[12]/);

export const noteSchema = z.string().max(NOTE_MAX_LENGTH).nullable();

export function createRangeSchema({ min, max }: NumberRange) {
  return z.number().min(min).max(max);
}
