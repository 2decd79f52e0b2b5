import Check from 'lucide-react-native/icons/check';
import { useNoteInput } from '@/components/records/useNoteInput';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/form/FormField';
import { Sheet } from '@/components/ui/sheet/Sheet';
import { useInlineError } from '@/contexts/useInlineError';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useServices } from '@/contexts/useServices';
import type { RecordSummary } from '@/types/record.types';

export function NoteSheet({ summary, onClose }: { summary: RecordSummary; onClose: () => void }) {
  const { t } = useLocalizer();
  const { records } = useServices();
  const { errorMessage, tryAction } = useInlineError();
  const { note, isChanged, fieldProps } = useNoteInput(summary.note);

  function saveNote() {
    if (note !== undefined && tryAction(() => records.updateRecords([summary.id], { note }))) onClose();
  }

  return (
    <Sheet
      title={t('records.editNote')}
      hasUnsavedText={isChanged}
      errorMessage={errorMessage}
      onClose={onClose}
      actions={
        <Button label={t('common.save')} icon={Check} isDisabled={note === undefined} onPress={saveNote} />
      }
    >
      <FormField {...fieldProps} />
    </Sheet>
  );
}
