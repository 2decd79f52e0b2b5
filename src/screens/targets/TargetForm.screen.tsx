import Check from 'lucide-react-native/icons/check';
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
import type { TargetFields } from '@/types/target.types';

export function TargetFormScreen({ navigation, route }: ScreenProps<'targetForm'>) {
  const { t } = useLocalizer();
  const { targets } = useServices();
  const { tryAction } = useFeedback();
  const editedTarget = useTarget(route.params.targetId);
  const form = useTargetForm(editedTarget ?? {});
  const { discardDialog, disableGuard } = useDiscardGuard(form.isDirty);
  const isDuplicate = form.duplicate !== undefined;

  function storeTarget(fields: TargetFields): boolean {
    return tryAction(() => {
      if (editedTarget) targets.updateTarget(editedTarget, fields);
      else targets.addTarget(fields);
    }, t('targets.form.saved'));
  }

  const saveAndClose = form.handleSubmit((fields) => {
    if (!storeTarget(fields)) return;
    disableGuard();
    navigation.goBack();
  });

  const saveAndAddAnother = form.handleSubmit((fields) => {
    if (storeTarget(fields)) form.resetFields({ building: fields.building, floor: fields.floor });
  });

  const actions = (
    <>
      {isDuplicate && <Notice tone="warning" message={t('targets.form.duplicate')} />}
      {!editedTarget && (
        <Button
          label={t('targets.form.saveAndAddAnother')}
          variant="secondary"
          isDisabled={isDuplicate}
          onPress={() => void saveAndAddAnother()}
        />
      )}
      <Button
        label={t('common.save')}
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
