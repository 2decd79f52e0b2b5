import { roundToDigits } from '@/lib/math/roundToDigits';
import type { BarometerPayload, PressureUnit } from '@/types/barometer.types';

const HPA_PER_UNIT: Record<PressureUnit, number> = { hPa: 1, kPa: 10, mbar: 1, inHg: 33.8639 };

export const PRESSURE_FRACTION_DIGITS: Record<PressureUnit, number> = { hPa: 2, kPa: 3, mbar: 2, inHg: 2 };

export function convertPressure(hPa: number, unit: PressureUnit): number {
  return hPa / HPA_PER_UNIT[unit];
}

/** The international barometric formula. */
export function computeAltitudeM(hPa: number, seaLevelHPa: number): number {
  return 44330 * (1 - (hPa / seaLevelHPa) ** (1 / 5.255));
}

export function buildBarometerPayload(
  measuredHPa: number,
  unit: PressureUnit,
  seaLevelHPa: number,
): BarometerPayload {
  const hPa = roundToDigits(measuredHPa, PRESSURE_FRACTION_DIGITS.hPa);
  return { hPa, unit, seaLevelHPa, altitudeM: roundToDigits(computeAltitudeM(hPa, seaLevelHPa), 0) };
}
