import { round } from 'es-toolkit';

/** Rounds half away from zero and never returns -0. Labels classify this value, which is the one displayed. */
export function roundToDigits(value: number, fractionDigits: number): number {
  const magnitude = round(Math.abs(value), fractionDigits);
  return magnitude === 0 ? 0 : Math.sign(value) * magnitude;
}
