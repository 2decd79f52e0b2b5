import type { KindDefinition } from './kind.types';

export const soundKind: KindDefinition<'sound'> = {
  category: 'sensors',
  getHeadline: ({ dbA }, { t, formatNumber }) => ({
    value: formatNumber(dbA, 1),
    unit: 'dB(A)',
    label: t('tool.names.sound'),
    tone: 'muted',
  }),
  fields: [
    { labelKey: 'sound.fields.level', unit: 'dB(A)', fractionDigits: 1, getValue: ({ dbA }) => dbA },
    { labelKey: 'sound.fields.leq', unit: 'dB(A)', fractionDigits: 1, getValue: ({ leq }) => leq },
    { labelKey: 'sound.fields.max', unit: 'dB(A)', fractionDigits: 1, getValue: ({ max }) => max },
    { labelKey: 'sound.fields.peak', unit: 'dB(A)', fractionDigits: 1, getValue: ({ peak }) => peak },
    {
      labelKey: 'sound.fields.offset',
      isCondition: true,
      unit: 'dB',
      fractionDigits: 1,
      getValue: ({ offset }) => offset,
    },
    {
      labelKey: 'sound.fields.duration',
      isCondition: true,
      unit: 's',
      getValue: ({ durationSec }) => durationSec,
    },
    {
      labelKey: 'sound.fields.clipped',
      getValue: ({ isClipped }, t) => t(isClipped ? 'common.yes' : 'common.no'),
    },
  ],
};
