import { useMemo } from 'react';
import { View } from 'react-native';
import { RecordRow } from '@/components/records/RecordRow';
import { ListCardSegment } from '@/components/ui/Card';
import { SelectionMark } from '@/components/ui/OptionRow';
import type { RowProps } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useTarget } from '@/contexts/useStoredData';
import { ListBody } from '@/layouts/ListBody';
import { joinParts } from '@/lib/format/text';
import { buildTimeline } from '@/lib/records/buildTimeline';
import { formatRelativeDay } from '@/lib/records/days';
import { formatRecordTime } from '@/lib/records/recordTime';
import { getTargetLabel } from '@/lib/targets/targetLabels';
import type { RecordSummary } from '@/types/record.types';
import type { Selection } from '../hooks/useSelection';

interface TimelineProps {
  summaries: readonly RecordSummary[];
  selection: Selection;
  today: string;
}

export function Timeline({ summaries, selection, today }: TimelineProps) {
  const localizer = useLocalizer();
  const items = useMemo(() => buildTimeline(summaries), [summaries]);
  return (
    <ListBody
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) =>
        item.type === 'day' ? (
          <DayHeader
            title={formatRelativeDay(item.day, today, localizer)}
            recordIds={item.recordIds}
            selection={selection}
          />
        ) : (
          <ListCardSegment isFirst={item.isFirst} isLast={item.isLast}>
            <TimelineRow summary={item.summary} selection={selection} />
          </ListCardSegment>
        )
      }
    />
  );
}

function DayHeader({
  title,
  recordIds,
  selection,
}: {
  title: string;
  recordIds: string[];
  selection: Selection;
}) {
  const { t } = useLocalizer();
  const header = (
    <SectionHeader title={title}>
      <Text variant="tag" tone="muted">
        {t('common.recordCount', { count: recordIds.length })}
      </Text>
    </SectionHeader>
  );
  if (!selection.isActive) return header;

  const isSelected = selection.areAllSelected(recordIds);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => selection.toggleRecords(recordIds)}
      className="flex-row items-center gap-4 pl-6 active:opacity-60"
    >
      <SelectionMark isSelected={isSelected} />
      <View className="flex-1">{header}</View>
    </Touchable>
  );
}

function TimelineRow({ summary, selection }: { summary: RecordSummary; selection: Selection }) {
  const localizer = useLocalizer();
  const { title, subtitle } = getTargetLabel(useTarget(summary.targetId), localizer.t);
  const isSelected = selection.areAllSelected([summary.id]);
  const toggleRecord = () => selection.toggleRecords([summary.id]);

  const checkboxProps: Partial<RowProps> = {
    role: 'checkbox',
    'aria-checked': isSelected,
    onPress: toggleRecord,
    leading: (
      <View className="size-10 items-center justify-center">
        <SelectionMark isSelected={isSelected} />
      </View>
    ),
  };
  return (
    <RecordRow
      summary={summary}
      title={title}
      subtitle={joinParts(formatRecordTime(summary, localizer), subtitle)}
      onLongPress={toggleRecord}
      {...(selection.isActive && checkboxProps)}
    />
  );
}
