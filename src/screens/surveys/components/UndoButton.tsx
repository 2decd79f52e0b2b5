import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { IconButton } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useFeedback } from '@/contexts/useFeedback';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useServices } from '@/contexts/useServices';
import { useTarget } from '@/contexts/useStoredData';
import { formatPointName } from '@/lib/surveys/surveyLabels';
import type { RecordSummary } from '@/types/record.types';

/** Undoing deletes a record, so it asks first. */
export function UndoButton({ surveyId, lastRecord }: { surveyId: string; lastRecord: RecordSummary }) {
  const { t } = useLocalizer();
  const { surveys } = useServices();
  const { tryAction } = useFeedback();
  const target = useTarget(lastRecord.targetId);
  const [isConfirming, setIsConfirming] = useState(false);

  function undoSave() {
    setIsConfirming(false);
    tryAction(() => surveys.undoSave(surveyId, lastRecord));
  }

  return (
    <>
      <IconButton icon={Undo2} label={t('surveys.undo.title')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Dialog
          title={t('surveys.undo.title')}
          message={t('surveys.undo.message', {
            name: target ? formatPointName(target, t) : t('common.unassigned'),
          })}
          actions={[{ label: t('surveys.undo.confirm'), variant: 'danger', onPress: undoSave }]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
