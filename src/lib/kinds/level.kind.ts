import { getLargestAngle, isWithinTolerance } from '@/lib/motion/tilt';
import type { KindDefinition } from './kind.types';

export const levelKind: KindDefinition<'level'> = {
  category: 'sensors',
  getHeadline: (level, { t, formatNumber }) => ({
    value: formatNumber(getLargestAngle(level), 1),
    unit: '°',
    label: t(isWithinTolerance(level) ? 'level.isLevel' : 'level.isTilted'),
    tone: 'muted',
  }),
  fields: [
    { labelKey: 'level.fields.roll', unit: '°', fractionDigits: 1, getValue: ({ roll }) => roll },
    { labelKey: 'level.fields.pitch', unit: '°', fractionDigits: 1, getValue: ({ pitch }) => pitch },
    { labelKey: 'level.fields.grade', unit: '%', fractionDigits: 1, getValue: ({ gradePct }) => gradePct },
    {
      labelKey: 'level.fields.tolerance',
      isCondition: true,
      unit: '°',
      fractionDigits: 2,
      getValue: ({ tolerance }) => tolerance,
    },
    {
      labelKey: 'level.fields.rollZero',
      unit: '°',
      fractionDigits: 2,
      getValue: ({ zeroOffset }) => zeroOffset.roll,
    },
    {
      labelKey: 'level.fields.pitchZero',
      unit: '°',
      fractionDigits: 2,
      getValue: ({ zeroOffset }) => zeroOffset.pitch,
    },
  ],
};
