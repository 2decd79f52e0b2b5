import { compact, uniq } from 'es-toolkit';
import { getFailureCause } from '@/lib/nfc/nfcStatistics';
import type { KindDefinition } from './kind.types';

export const nfcKind: KindDefinition<'nfc'> = {
  category: 'rfnfc',
  getHeadline: ({ successPct, avgMs }, { t, formatNumber }) => ({
    value: formatNumber(successPct),
    unit: '%',
    label: avgMs === null ? t('nfc.noRead') : `${formatNumber(avgMs)} ms`,
    tone: 'muted',
  }),
  fields: [
    { labelKey: 'nfc.fields.successRate', unit: '%', getValue: ({ successPct }) => successPct },
    { labelKey: 'nfc.fields.averageTime', unit: 'ms', getValue: ({ avgMs }) => avgMs },
    { labelKey: 'nfc.fields.mode', getValue: ({ mode }, t) => t(`nfc.modes.${mode}`) },
    {
      labelKey: 'nfc.fields.tagType',
      getValue: ({ attempts }) => joinDistinctValues(attempts.map(({ tagType }) => tagType)),
    },
    {
      labelKey: 'nfc.fields.uid',
      getValue: ({ attempts }) => joinDistinctValues(attempts.map(({ uid }) => uid)),
    },
    {
      labelKey: 'nfc.fields.attempts',
      isCsvOnly: true,
      getValue: ({ attempts }, t) =>
        attempts
          .map((attempt) => (attempt.ok ? `${attempt.ms} ms` : t(`nfc.failures.${getFailureCause(attempt)}`)))
          .join(';'),
    },
  ],
};

function joinDistinctValues(values: (string | null)[]): string | null {
  return uniq(compact(values)).join('; ') || null;
}
