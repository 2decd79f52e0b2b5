import Footprints from 'lucide-react-native/icons/footprints';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useMemo, useState, useTransition } from 'react';
import { ReadingView } from '@/components/readings/ReadingView';
import { TargetSelector } from '@/components/targets/TargetSelector';
import { Button, IconButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useFeedback } from '@/contexts/useFeedback';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useServices } from '@/contexts/useServices';
import { useRecordSummary, useSurvey } from '@/contexts/useStoredData';
import { ScrollBody } from '@/layouts/ScrollBody';
import { StackLayout } from '@/layouts/Stack.layout';
import { formatRecordDateTime } from '@/lib/records/recordTime';
import { describeSurveyOutcome } from '@/lib/surveys/surveyLabels';
import type { ScreenProps } from '@/types/navigation.types';
import type { RecordAnnotations } from '@/types/record.types';
import { DeleteRecordsDialog } from './components/DeleteRecordsDialog';
import { ImageSection } from './components/ImageSection';
import { ValuesSection } from './components/ValuesSection';
import { NoteSheet } from './Note.sheet';

export function RecordDetailScreen({ navigation, route }: ScreenProps<'recordDetail'>) {
  const { recordId } = route.params;
  const localizer = useLocalizer();
  const { t } = localizer;
  const { records, images } = useServices();
  const { tryAction, showError } = useFeedback();
  const summary = useRecordSummary(recordId);
  const record = useMemo(() => summary && records.loadRecord(summary.id), [records, summary]);
  const [overlay, setOverlay] = useState<'note' | 'delete' | null>(null);
  const [isSharing, startSharing] = useTransition();
  const survey = useSurvey(summary?.surveyId ?? null);
  if (!summary) return null;

  const surveyOutcome = record && describeSurveyOutcome(record, survey, localizer);

  const closeOverlay = () => setOverlay(null);
  const updateRecord = (changes: Partial<RecordAnnotations>) =>
    tryAction(() => records.updateRecords([recordId], changes));
  const shareImage = () => startSharing(() => images.shareImage(recordId).catch(showError));

  return (
    <StackLayout
      title={t(`tool.names.${summary.kind}`)}
      subtitle={formatRecordDateTime(summary, localizer)}
      actions={
        <>
          <IconButton
            icon={Trash2}
            label={t('records.delete.action')}
            variant="danger"
            isLarge
            onPress={() => setOverlay('delete')}
          />
          <Button
            label={t('records.image.share')}
            icon={Share2}
            isDisabled={!record || isSharing}
            onPress={shareImage}
          />
        </>
      }
    >
      <ScrollBody>
        <ListCard>
          <TargetSelector targetId={summary.targetId} onSelect={(targetId) => updateRecord({ targetId })} />
          <Row
            icon={NotebookPen}
            title={t('common.note')}
            subtitle={summary.note ?? t('common.addNote')}
            maxSubtitleLineCount={6}
            hasChevron
            onPress={() => setOverlay('note')}
          />
          {surveyOutcome && (
            <Row
              leading={<IconBadge icon={Footprints} tone={surveyOutcome.tone} />}
              title={surveyOutcome.label}
              subtitle={surveyOutcome.description}
            />
          )}
        </ListCard>
        {record ? (
          <>
            <ReadingView reading={record} />
            <ImageSection summary={summary} onChange={updateRecord} />
            <ValuesSection record={record} />
          </>
        ) : (
          <Notice tone="danger" message={t('errors.recordUnreadable')} />
        )}
      </ScrollBody>
      {overlay === 'note' && <NoteSheet summary={summary} onClose={closeOverlay} />}
      {overlay === 'delete' && (
        <DeleteRecordsDialog
          recordIds={[recordId]}
          onDeleted={() => navigation.goBack()}
          onClose={closeOverlay}
        />
      )}
    </StackLayout>
  );
}
