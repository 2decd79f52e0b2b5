import type { ButtonProps } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useFeedback } from '@/contexts/useFeedback';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useServices } from '@/contexts/useServices';
import { useRecordsByTarget } from '@/contexts/useStoredData';
import { getTargetLabel } from '@/lib/targets/targetLabels';
import type { Target } from '@/types/target.types';

interface DeleteTargetDialogProps {
  target: Target;
  onDeleted?: () => void;
  onClose: () => void;
}

export function DeleteTargetDialog({ target, onDeleted, onClose }: DeleteTargetDialogProps) {
  const { t } = useLocalizer();
  const { targets } = useServices();
  const { tryAction } = useFeedback();
  const recordCount = useRecordsByTarget().get(target.id)?.length ?? 0;

  function deleteTarget(recordAction: 'unassign' | 'delete') {
    onClose();
    if (tryAction(() => targets.deleteTarget(target.id, recordAction), t('targets.delete.done')))
      onDeleted?.();
  }

  const actions: ButtonProps[] =
    recordCount === 0
      ? [{ label: t('common.delete'), variant: 'danger', onPress: () => deleteTarget('unassign') }]
      : [
          { label: t('targets.delete.unassignRecords'), onPress: () => deleteTarget('unassign') },
          {
            label: t('targets.delete.deleteRecords'),
            variant: 'danger',
            onPress: () => deleteTarget('delete'),
          },
        ];

  return (
    <Dialog
      title={t('common.deleteQuestion', { name: getTargetLabel(target, t).title })}
      message={
        recordCount === 0
          ? t('targets.delete.noRecords')
          : t('targets.delete.hasRecords', { count: recordCount })
      }
      actions={actions}
      onCancel={onClose}
    />
  );
}
