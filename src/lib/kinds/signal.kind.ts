import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { RAT_NAMES, splitLteCellId } from '@/lib/signal/identifiers';
import { getQualityTone } from '@/lib/signal/quality';
import type { NeighborCell } from '@/types/signal.types';
import type { KindDefinition } from './kind.types';

export const signalKind: KindDefinition<'signal'> = {
  category: 'signal',
  getHeadline: ({ rsrp, qualityBand }, { t, formatNumber }) => ({
    value: formatNumber(rsrp),
    unit: 'dBm',
    label: t(`signal.quality.${qualityBand}`),
    tone: getQualityTone(qualityBand),
  }),
  fields: [
    { labelKey: 'signal.fields.rsrp', unit: 'dBm', getValue: ({ rsrp }) => rsrp },
    {
      labelKey: 'signal.fields.quality',
      getValue: ({ qualityBand }, t) => t(`signal.quality.${qualityBand}`),
    },
    {
      labelKey: 'signal.fields.noServiceReason',
      isOptional: true,
      getValue: ({ noServiceReason }, t) =>
        noServiceReason && t(`signal.noService.reasons.${noServiceReason}`),
    },
    { labelKey: 'signal.fields.rsrq', unit: 'dB', getValue: ({ rsrq }) => rsrq },
    { labelKey: 'signal.fields.sinr', unit: 'dB', fractionDigits: 1, getValue: ({ sinr }) => sinr },
    { labelKey: 'signal.fields.rssi', unit: 'dBm', getValue: ({ rssi }) => rssi },
    { labelKey: 'signal.fields.carrier', getValue: ({ carrier }) => carrier },
    { labelKey: 'signal.fields.rat', getValue: ({ rat }) => rat && RAT_NAMES[rat] },
    { labelKey: 'signal.fields.band', getValue: ({ band }) => band },
    { labelKey: 'signal.fields.pci', getValue: ({ pci }) => formatIdentifier(pci) },
    { labelKey: 'signal.fields.tac', getValue: ({ tac }) => formatIdentifier(tac) },
    { labelKey: 'signal.fields.cellId', getValue: ({ cellId }) => cellId },
    {
      labelKey: 'signal.fields.enb',
      isOptional: true,
      getValue: (payload) => formatIdentifier(splitLteCellId(payload)?.enbId),
    },
    {
      labelKey: 'signal.fields.sector',
      isOptional: true,
      getValue: (payload) => formatIdentifier(splitLteCellId(payload)?.sectorId),
    },
    { labelKey: 'signal.fields.channel', getValue: ({ arfcn }) => formatIdentifier(arfcn) },
    {
      labelKey: 'signal.fields.frequency',
      unit: 'MHz',
      fractionDigits: 2,
      getValue: ({ frequencyMhz }) => frequencyMhz,
    },
    {
      labelKey: 'signal.fields.anchorRsrp',
      unit: 'dBm',
      isOptional: true,
      getValue: ({ anchor }) => anchor?.rsrp ?? null,
    },
    {
      labelKey: 'signal.fields.anchorBand',
      isOptional: true,
      getValue: ({ anchor }) => anchor?.band ?? null,
    },
    {
      labelKey: 'signal.fields.anchorPci',
      isOptional: true,
      getValue: ({ anchor }) => formatIdentifier(anchor?.pci),
    },
    {
      labelKey: 'signal.fields.anchorCellId',
      isOptional: true,
      getValue: ({ anchor }) => anchor?.cellId ?? null,
    },
    { labelKey: 'signal.fields.min', unit: 'dBm', getValue: ({ min }) => min },
    { labelKey: 'signal.fields.avg', unit: 'dBm', fractionDigits: 1, getValue: ({ avg }) => avg },
    { labelKey: 'signal.fields.max', unit: 'dBm', getValue: ({ max }) => max },
    { labelKey: 'signal.fields.range', unit: 'dB', getValue: ({ range }) => range },
    {
      labelKey: 'signal.neighbors.title',
      isCsvOnly: true,
      getValue: ({ neighbors }, t) =>
        neighbors.map((neighbor) => formatNeighbor(neighbor, t)).join(';') || null,
    },
  ],
};

function formatIdentifier(identifier: number | null | undefined): string | null {
  return identifier?.toString() ?? null;
}

/** Example: "LTE B3 PCI 233 -95 dBm". */
function formatNeighbor({ rat, band, pci, rsrp, isInterferer }: NeighborCell, t: TFunction): string {
  return compact([
    rat,
    band,
    `PCI ${pci}`,
    `${rsrp} dBm`,
    isInterferer && `(${t('signal.neighbors.interference')})`,
  ]).join(' ');
}
