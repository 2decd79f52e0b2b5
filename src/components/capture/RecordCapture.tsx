import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';
import { ReadingSection } from '@/components/readings/ReadingSection';
import { ReadingView } from '@/components/readings/ReadingView';
import { FieldGrid } from '@/components/ui/FieldGrid';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/contexts/useLocalizer';
import { joinParts, limitLineBreaks } from '@/lib/format/text';
import { formatFields } from '@/lib/kinds/kindDefinitions';
import { formatCoordinates, getCoordinates } from '@/lib/records/coordinates';
import { getShortId } from '@/lib/records/recordNames';
import { formatRecordDateTime } from '@/lib/records/recordTime';
import { getFullTargetLabel } from '@/lib/targets/targetLabels';
import type { RecordImageRequest } from '@/types/image.types';

/** The content of a record's image. */
export function RecordCapture({ record, target, variant }: RecordImageRequest) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const sections = {
    details: variant === 'full',
    chart: record.includeChart,
    neighbors: record.includeNeighbors,
  };
  if (variant === 'thumbnail') {
    // The negative margin crops the section's top rule.
    return (
      <View className="-mt-px px-5">
        <ReadingView reading={record} sections={sections} />
      </View>
    );
  }

  const { title, subtitle } = getFullTargetLabel(target, t);
  const conditions = formatFields(record, localizer).filter(({ isCondition }) => isCondition);
  const coordinates = getCoordinates(record);
  return (
    <View className="px-5 pt-5 pb-1.5">
      <View className="gap-0.5 pb-3.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="label" tone="accent">
            {t(`tool.names.${record.kind}`)}
          </Text>
          <Text variant="caption" tone="muted">
            {formatRecordDateTime(record, localizer)}
          </Text>
        </View>
        <Text variant="title">{title}</Text>
        {subtitle !== '' && (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        )}
      </View>
      <ReadingView reading={record} sections={sections} />
      <ReadingSection>
        {conditions.length > 0 && <FieldGrid fields={conditions} />}
        {record.note !== null && <Text variant="caption">{limitLineBreaks(record.note)}</Text>}
        {coordinates && (
          <View className="flex-row items-center gap-1.5">
            <Icon icon={MapPin} size={16} />
            <Text>{formatCoordinates(coordinates)}</Text>
          </View>
        )}
        <Text variant="axis" tone="muted">
          {joinParts('MastMeter', getShortId(record.id), t('common.referenceOnly'))}
        </Text>
      </ReadingSection>
    </View>
  );
}
