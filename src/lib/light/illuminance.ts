import type { Localizer } from '@/lib/format/localizer';
import { roundToDigits } from '@/lib/math/roundToDigits';
import type { LightPayload, LightUnit } from '@/types/light.types';

const LUX_PER_UNIT: Record<LightUnit, number> = { lx: 1, fc: 10.764 };

export const LIGHT_FRACTION_DIGITS: Record<LightUnit, number> = { lx: 0, fc: 1 };

export const MAX_REFERENCE_LUX = 2000;

/** In lux, darkest first. */
export const LIGHT_RANGES = [
  { label: 'rest', min: 50, max: 150 },
  { label: 'general', min: 300, max: 500 },
  { label: 'reading', min: 500, max: 750 },
  { label: 'precision', min: 1000, max: MAX_REFERENCE_LUX },
] as const;

/** Returns the value as it is displayed in unit. */
export function convertLux(lux: number, unit: LightUnit): number {
  return roundToDigits(lux / LUX_PER_UNIT[unit], LIGHT_FRACTION_DIGITS[unit]);
}

export function formatIlluminance(lux: number, unit: LightUnit, { formatNumber }: Localizer): string {
  return formatNumber(convertLux(lux, unit), LIGHT_FRACTION_DIGITS[unit]);
}

export function buildLightPayload(measuredLux: number, unit: LightUnit): LightPayload {
  const lux = roundToDigits(Math.max(0, measuredLux), 2);
  return { lux, unit, rangeLabel: classifyIlluminance(lux, unit) };
}

/** Compares the displayed value with the displayed limits. A value between two ranges gets the lower one. */
function classifyIlluminance(lux: number, unit: LightUnit): LightPayload['rangeLabel'] {
  const value = convertLux(lux, unit);
  if (value > convertLux(MAX_REFERENCE_LUX, unit)) return 'above';
  return LIGHT_RANGES.findLast(({ min }) => value >= convertLux(min, unit))?.label ?? 'below';
}
