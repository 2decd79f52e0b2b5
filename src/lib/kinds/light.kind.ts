import { convertLux, formatIlluminance, LIGHT_FRACTION_DIGITS } from '@/lib/light/illuminance';
import type { KindDefinition } from './kind.types';

export const lightKind: KindDefinition<'light'> = {
  category: 'sensors',
  getHeadline: ({ lux, unit, rangeLabel }, localizer) => ({
    value: formatIlluminance(lux, unit, localizer),
    unit,
    label: localizer.t(`light.ranges.${rangeLabel}`),
    tone: 'muted',
  }),
  fields: [
    { labelKey: 'light.fields.illuminance', unit: 'lx', getValue: ({ lux }) => lux },
    {
      labelKey: 'light.fields.illuminance',
      unit: 'fc',
      fractionDigits: LIGHT_FRACTION_DIGITS.fc,
      isOptional: true,
      getValue: ({ lux, unit }) => (unit === 'fc' ? convertLux(lux, unit) : null),
    },
    { labelKey: 'light.fields.range', getValue: ({ rangeLabel }, t) => t(`light.ranges.${rangeLabel}`) },
  ],
};
