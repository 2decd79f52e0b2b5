import { clamp } from 'es-toolkit';
import type { NumberRange } from '@/types/common.types';

export function isInRange(value: number, { min, max }: NumberRange): boolean {
  return value >= min && value <= max;
}

/** Returns the position of value in the range, clamped to 0…1. */
export function getRangeFraction(value: number, { min, max }: NumberRange): number {
  return clamp((value - min) / (max - min), 0, 1);
}
