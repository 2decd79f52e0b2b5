import { Dialog } from '@/components/ui/Dialog';
import { useFeedback } from '@/contexts/useFeedback';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useServices } from '@/contexts/useServices';

interface DeleteRecordsDialogProps {
  recordIds: string[];
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteRecordsDialog({ recordIds, onDeleted, onClose }: DeleteRecordsDialogProps) {
  const { t } = useLocalizer();
  const { records } = useServices();
  const { tryAction } = useFeedback();
  const count = recordIds.length;

  function deleteRecords() {
    onClose();
    if (tryAction(() => records.deleteRecords(recordIds), t('records.delete.done', { count }))) onDeleted();
  }

  return (
    <Dialog
      title={t('records.delete.title', { count })}
      message={t('records.delete.message')}
      actions={[{ label: t('common.delete'), variant: 'danger', onPress: deleteRecords }]}
      onCancel={onClose}
    />
  );
}
