import { View } from 'react-native';
import { Divider } from '@/components/ui/Card';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/contexts/useLocalizer';
import { MISSING_VALUE } from '@/lib/format/localizer';
import { appendUnit, joinParts } from '@/lib/format/text';
import { RAT_NAMES, splitLteCellId } from '@/lib/signal/identifiers';
import type { ServingCell, SignalPayload } from '@/types/signal.types';
import { ReadingSection } from '../ReadingSection';

export function CellSection({ payload }: { payload: SignalPayload }) {
  const { t, formatNumber } = useLocalizer();
  const lteCellId = splitLteCellId(payload);

  return (
    <ReadingSection>
      <View className="flex-row items-center gap-3">
        <Text variant="heading" role="heading" className="flex-1">
          {payload.carrier ?? t('signal.unknownCarrier')}
        </Text>
        {payload.rat && <Pill label={RAT_NAMES[payload.rat]} isSmall />}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-3">
        <Identifier label={t('signal.fields.band')} value={payload.band} />
        <Identifier label={t('signal.fields.pci')} value={payload.pci} />
        <Identifier label={t('signal.fields.tac')} value={payload.tac} />
        <Identifier label={t('signal.fields.cellId')} value={payload.cellId} />
      </View>
      <View className="flex-row flex-wrap gap-x-6 gap-y-3">
        <LabeledValue
          variant="body"
          label={t('signal.fields.channel')}
          value={String(payload.arfcn ?? MISSING_VALUE)}
        />
        <LabeledValue
          variant="body"
          label={t('signal.fields.frequency')}
          value={appendUnit(formatNumber(payload.frequencyMhz, 2), 'MHz')}
        />
        {lteCellId && (
          <LabeledValue
            variant="body"
            label={`${t('signal.fields.enb')} / ${t('signal.fields.sector')}`}
            value={`${lteCellId.enbId} / ${lteCellId.sectorId}`}
          />
        )}
      </View>
      {payload.anchor && <AnchorLine anchor={payload.anchor} />}
    </ReadingSection>
  );
}

/** Identifiers are never grouped. */
function Identifier({ label, value }: { label: string; value: string | number | null }) {
  return <LabeledValue variant="value" label={label} value={String(value ?? MISSING_VALUE)} />;
}

function AnchorLine({ anchor: { rsrp, band, pci } }: { anchor: ServingCell }) {
  const { t, formatNumber } = useLocalizer();
  return (
    <>
      <Divider />
      <LabeledValue
        variant="body"
        label={t('signal.anchor')}
        value={joinParts(`${formatNumber(rsrp)} dBm`, band, pci !== null && `PCI ${pci}`)}
      />
    </>
  );
}
