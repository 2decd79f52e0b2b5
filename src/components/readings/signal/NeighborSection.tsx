import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Pill } from '@/components/ui/Pill';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Quantity } from '@/components/ui/Quantity';
import { CardHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/contexts/useLocalizer';
import type { Localizer } from '@/lib/format/localizer';
import { joinParts } from '@/lib/format/text';
import { getRangeFraction } from '@/lib/math/range';
import { classifyRsrp, getQualityTone, RSRP_DIAL_RANGE_DBM } from '@/lib/signal/quality';
import type { NeighborCell } from '@/types/signal.types';
import { ReadingSection } from '../ReadingSection';

export function NeighborSection({
  neighbors,
  servingRsrp,
}: {
  neighbors: NeighborCell[];
  servingRsrp: number;
}) {
  const { t } = useLocalizer();
  const isEmpty = neighbors.length === 0;
  return (
    <ReadingSection>
      <CardHeader
        title={t('signal.neighbors.title')}
        caption={t(isEmpty ? 'signal.neighbors.none' : 'signal.neighbors.order')}
      />
      {neighbors.map((neighbor, rank) => (
        <NeighborRow key={rank} neighbor={neighbor} servingRsrp={servingRsrp} />
      ))}
    </ReadingSection>
  );
}

function NeighborRow({
  neighbor: { rat, pci, band, rsrp, isInterferer },
  servingRsrp,
}: {
  neighbor: NeighborCell;
  servingRsrp: number;
}) {
  const localizer = useLocalizer();
  const { t, formatNumber } = localizer;
  const difference = describeDifference(rsrp - servingRsrp, localizer);
  const interference = isInterferer && t('signal.neighbors.interference');

  return (
    <View
      accessible
      role="group"
      aria-label={joinParts(`PCI ${pci}`, rat, band, `${formatNumber(rsrp)} dBm`, difference, interference)}
      className="gap-1"
    >
      <View className="flex-row items-center gap-2">
        <View className="min-w-[30%] shrink">
          <Text variant="label">PCI {pci}</Text>
          <Text variant="caption" tone="muted">
            {joinParts(rat, band)}
          </Text>
        </View>
        <View className="flex-1">
          <ProgressBar
            fraction={getRangeFraction(rsrp, RSRP_DIAL_RANGE_DBM)}
            tone={getQualityTone(classifyRsrp(rsrp))}
          />
        </View>
        <View className="min-w-[34%] shrink">
          <Quantity value={formatNumber(rsrp)} unit="dBm" className="text-right" />
          <Text variant="tag" tone="muted" className="text-right">
            {difference}
          </Text>
        </View>
      </View>
      {interference ? (
        <View className="items-start">
          <Pill label={interference} icon={TriangleAlert} tone="warning" isSmall />
        </View>
      ) : null}
    </View>
  );
}

function describeDifference(differenceDb: number, { t, formatNumber }: Localizer): string {
  if (differenceDb === 0) return t('signal.neighbors.equal');
  return t(differenceDb > 0 ? 'signal.neighbors.stronger' : 'signal.neighbors.weaker', {
    difference: formatNumber(Math.abs(differenceDb)),
  });
}
