import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { TargetFormFields } from '@/components/targets/TargetFormFields';
import { useTargetForm } from '@/components/targets/useTargetForm';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useFeedback } from '@/contexts/useFeedback';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useServices } from '@/contexts/useServices';
import { useTarget } from '@/contexts/useStoredData';
import { ScrollBody } from '@/layouts/ScrollBody';
import { StackLayout } from '@/layouts/Stack.layout';
import { useDiscardGuard } from '@/layouts/useDiscardGuard';
import type { ScreenProps } from '@/types/navigation.types';
import type { Target, TargetFields } from '@/types/target.types';

export function TargetFormScreen({ navigation, route }: ScreenProps<'targetForm'>) {
  const { t } = useLocalizer();
  const { targets } = useServices();
  const { tryAction } = useFeedback();
  const editedTarget = useTarget(route.params.targetId);
  const form = useTargetForm(editedTarget ?? {});
  const { discardDialog, disableGuard } = useDiscardGuard(form.isDirty);
  const isDuplicate = form.isDirty && form.duplicate !== undefined;

  const [hasAddedTarget, setHasAddedTarget] = useState(false);
  // After "Save and add another", the untouched building and floor are not a further target.
  const isUntouchedRepeat = hasAddedTarget && !form.isDirty;

  function updateTargetAndLeave(target: Target, fields: TargetFields) {
    targets.updateTarget(target, fields);
    disableGuard();
    navigation.goBack();
  }

  function addTargetAndLeave(fields: TargetFields) {
    const target = targets.addTarget(fields);
    disableGuard();
    if (hasAddedTarget) navigation.goBack();
    else navigation.replace('targetDetail', { targetId: target.id });
  }

  const saveAndClose = form.handleSubmit((fields) => {
    if (isUntouchedRepeat) navigation.goBack();
    else if (editedTarget)
      tryAction(() => updateTargetAndLeave(editedTarget, fields), t('targets.form.saved'));
    else tryAction(() => addTargetAndLeave(fields), t('targets.form.saved'));
  });

  const saveAndAddAnother = form.handleSubmit((fields) => {
    if (!tryAction(() => targets.addTarget(fields), t('targets.form.saved'))) return;
    form.resetFields({ building: fields.building, floor: fields.floor });
    setHasAddedTarget(true);
  });

  const actions = (
    <>
      {isDuplicate && <Notice tone="warning" message={t('targets.form.duplicate')} />}
      {!editedTarget && (
        <Button
          label={t('targets.form.saveAndAddAnother')}
          variant="secondary"
          isDisabled={isDuplicate || isUntouchedRepeat}
          onPress={() => void saveAndAddAnother()}
        />
      )}
      <Button
        label={t(isUntouchedRepeat ? 'common.done' : 'common.save')}
        icon={Check}
        isDisabled={isDuplicate}
        onPress={() => void saveAndClose()}
      />
    </>
  );

  return (
    <StackLayout title={t(editedTarget ? 'targets.edit' : 'targets.new')} actions={actions}>
      <ScrollBody>
        <Card>
          <TargetFormFields form={form} />
        </Card>
      </ScrollBody>
      {discardDialog}
    </StackLayout>
  );
}
