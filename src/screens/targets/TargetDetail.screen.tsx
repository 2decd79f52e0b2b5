import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { RecordRow } from '@/components/records/RecordRow';
import { ToolGrid } from '@/components/tools/ToolGrid';
import { IconButton, LinkButton } from '@/components/ui/Button';
import { Card, ListCardSegment } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useRecordsByTarget, useTarget } from '@/contexts/useStoredData';
import { useToday } from '@/contexts/useToday';
import { ListBody } from '@/layouts/ListBody';
import { StackLayout } from '@/layouts/Stack.layout';
import { formatRelativeDay } from '@/lib/records/days';
import { formatRecordTime, getRecordDay } from '@/lib/records/recordTime';
import { getTargetLabel } from '@/lib/targets/targetLabels';
import type { ScreenProps } from '@/types/navigation.types';
import { RECORD_KINDS } from '@/types/record.types';
import { DeleteTargetDialog } from './components/DeleteTargetDialog';
import { TargetFieldsCard } from './components/TargetFieldsCard';

export function TargetDetailScreen({ navigation, route }: ScreenProps<'targetDetail'>) {
  const { targetId } = route.params;
  const localizer = useLocalizer();
  const { t } = localizer;
  const today = useToday();
  const target = useTarget(targetId);
  const summaries = useRecordsByTarget().get(targetId) ?? [];
  const [isDeleting, setIsDeleting] = useState(false);
  if (!target) return null;

  const listHeader = (
    <>
      <TargetFieldsCard target={target} />
      <SectionHeader title={t('common.measure')} />
      <ToolGrid kinds={RECORD_KINDS} targetId={targetId} columnCount={4} />
      <SectionHeader title={t('common.tabs.records')}>
        {summaries.length > 0 && (
          <LinkButton
            label={t('export.title')}
            onPress={() => navigation.navigate('export', { recordIds: summaries.map(({ id }) => id) })}
          />
        )}
      </SectionHeader>
      {summaries.length === 0 && (
        <Card>
          <Text tone="muted">{t('targets.noRecords')}</Text>
        </Card>
      )}
    </>
  );

  return (
    <StackLayout
      {...getTargetLabel(target, t)}
      headerActions={
        <>
          <IconButton icon={Trash2} label={t('targets.delete.action')} onPress={() => setIsDeleting(true)} />
          <IconButton
            icon={Pencil}
            label={t('targets.edit')}
            onPress={() => navigation.navigate('targetForm', { targetId })}
          />
        </>
      }
    >
      <ListBody
        data={summaries}
        keyExtractor={(summary) => summary.id}
        ListHeaderComponent={listHeader}
        renderItem={({ item: summary, index }) => (
          <ListCardSegment isFirst={index === 0} isLast={index === summaries.length - 1}>
            <RecordRow
              summary={summary}
              title={t(`tool.names.${summary.kind}`)}
              subtitle={`${formatRelativeDay(getRecordDay(summary), today, localizer)}, ${formatRecordTime(summary, localizer)}`}
            />
          </ListCardSegment>
        )}
      />
      {isDeleting && (
        <DeleteTargetDialog
          target={target}
          onDeleted={() => navigation.goBack()}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </StackLayout>
  );
}
