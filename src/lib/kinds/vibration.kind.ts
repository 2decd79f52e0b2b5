import type { KindDefinition } from './kind.types';

const ACCELERATION = { unit: 'm/s²', fractionDigits: 2 };

export const vibrationKind: KindDefinition<'vibration'> = {
  category: 'sensors',
  getHeadline: ({ rms }, { t, formatNumber }) => ({
    value: formatNumber(rms, 2),
    unit: 'm/s²',
    label: t('tool.names.vibration'),
    tone: 'muted',
  }),
  fields: [
    { labelKey: 'vibration.fields.rms', ...ACCELERATION, getValue: ({ rms }) => rms },
    { labelKey: 'vibration.fields.peak', ...ACCELERATION, getValue: ({ peak }) => peak },
    { labelKey: 'vibration.fields.x', ...ACCELERATION, getValue: ({ x }) => x },
    { labelKey: 'vibration.fields.y', ...ACCELERATION, getValue: ({ y }) => y },
    { labelKey: 'vibration.fields.z', ...ACCELERATION, getValue: ({ z }) => z },
    { labelKey: 'vibration.fields.sampleRate', unit: 'Hz', getValue: ({ sampleRateHz }) => sampleRateHz },
  ],
};
