import Check from 'lucide-react-native/icons/check';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/sheet/Sheet';
import { useInlineError } from '@/contexts/useInlineError';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useServices } from '@/contexts/useServices';
import type { Target } from '@/types/target.types';
import { TargetFormFields } from './TargetFormFields';
import { useTargetForm } from './useTargetForm';

interface NewTargetSheetProps {
  /** Supplies the initial building and floor. */
  recentTarget: Target | undefined;
  onSelect: (targetId: string) => void;
  onClose: () => void;
}

/** Adds a target without leaving the screen, so a held or frozen reading stays. */
export function NewTargetSheet({ recentTarget, onSelect, onClose }: NewTargetSheetProps) {
  const { t } = useLocalizer();
  const { targets } = useServices();
  const { errorMessage, tryAction } = useInlineError();
  const form = useTargetForm({ building: recentTarget?.building, floor: recentTarget?.floor });
  const submitForm = form.handleSubmit((fields) => tryAction(() => onSelect(targets.addTarget(fields).id)));

  return (
    <Sheet
      title={t('targets.new')}
      hasUnsavedText={form.isDirty}
      errorMessage={errorMessage}
      onClose={onClose}
      actions={
        <Button
          label={t(form.duplicate ? 'targets.picker.useExisting' : 'targets.picker.addAndUse')}
          icon={Check}
          onPress={() => void submitForm()}
        />
      }
    >
      <TargetFormFields form={form} />
      {form.duplicate && <Notice tone="warning" message={t('targets.form.duplicate')} />}
    </Sheet>
  );
}
