import { convertPressure, PRESSURE_FRACTION_DIGITS } from '@/lib/barometer/pressure';
import { PRESSURE_UNITS, type BarometerPayload, type PressureUnit } from '@/types/barometer.types';
import type { KindDefinition, PayloadField } from './kind.types';

export const barometerKind: KindDefinition<'barometer'> = {
  category: 'sensors',
  getHeadline: ({ hPa, unit, altitudeM }, { formatNumber }) => ({
    value: formatNumber(convertPressure(hPa, unit), PRESSURE_FRACTION_DIGITS[unit]),
    unit,
    label: `${formatNumber(altitudeM)} m`,
    tone: 'muted',
  }),
  fields: [
    ...PRESSURE_UNITS.map(createPressureField),
    { labelKey: 'barometer.fields.altitude', unit: 'm', getValue: ({ altitudeM }) => altitudeM },
    {
      labelKey: 'barometer.fields.seaLevel',
      isCondition: true,
      unit: 'hPa',
      fractionDigits: 2,
      getValue: ({ seaLevelHPa }) => seaLevelHPa,
    },
  ],
};

/** Every record has a value in hPa, and one in its display unit. */
function createPressureField(unit: PressureUnit): PayloadField<BarometerPayload> {
  return {
    labelKey: 'barometer.fields.pressure',
    unit,
    fractionDigits: PRESSURE_FRACTION_DIGITS[unit],
    isOptional: true,
    getValue: (payload) =>
      unit === 'hPa' || unit === payload.unit ? convertPressure(payload.hPa, unit) : null,
  };
}
