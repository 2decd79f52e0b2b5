import { zodResolver } from '@hookform/resolvers/zod';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Play from 'lucide-react-native/icons/play';
import { useMemo, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { FormField } from '@/components/ui/form/FormField';
import { InputError } from '@/components/ui/form/Input';
import { Footnote } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useFeedback } from '@/contexts/useFeedback';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useServices } from '@/contexts/useServices';
import { useSurveys, useTargets } from '@/contexts/useStoredData';
import { ScrollBody } from '@/layouts/ScrollBody';
import { StackLayout } from '@/layouts/Stack.layout';
import { useDiscardGuard } from '@/layouts/useDiscardGuard';
import { getSurveyDefaults } from '@/lib/surveys/getSurveyDefaults';
import { createSurveyFormSchema } from '@/lib/surveys/surveyFormSchema';
import { filterByBuilding } from '@/lib/targets/findTargets';
import { sortTargets } from '@/lib/targets/groupTargets';
import type { ScreenProps } from '@/types/navigation.types';
import { PointSelectionSheet } from './PointSelection.sheet';

/** The iOS number pads have no minus sign. */
const SIGNED_NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function SurveyFormScreen({ navigation, route }: ScreenProps<'surveyForm'>) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { surveys } = useServices();
  const { tryAction } = useFeedback();
  const allTargets = useTargets();
  const targets = useMemo(
    () => sortTargets(filterByBuilding(allTargets, route.params.building)),
    [allTargets, route.params.building],
  );
  const building = targets[0]?.building ?? route.params.building;
  const allTargetIds = targets.map(({ id }) => id);
  const defaults = getSurveyDefaults(allTargetIds, filterByBuilding(useSurveys(), building), t);

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createSurveyFormSchema(localizer)),
    defaultValues: {
      name: defaults.name,
      thresholdDbm: String(defaults.thresholdDbm),
      targetIds: route.params.includesAllPoints ? allTargetIds : defaults.targetIds,
    },
  });
  const points = useController({ control, name: 'targetIds' });
  const [isSelectingPoints, setIsSelectingPoints] = useState(false);
  const { discardDialog, disableGuard } = useDiscardGuard(formState.isDirty);

  const startSurvey = handleSubmit((fields) =>
    tryAction(() => {
      const surveyId = surveys.startSurvey({ ...fields, building });
      disableGuard();
      navigation.replace('surveyMeasurement', { surveyId });
    }),
  );

  return (
    <StackLayout
      title={t('surveys.new')}
      subtitle={building}
      actions={<Button label={t('surveys.form.start')} icon={Play} onPress={() => void startSurvey()} />}
    >
      <ScrollBody>
        <Card>
          <FormField control={control} name="name" label={t('surveys.form.name')} selectTextOnFocus />
          <FormField
            control={control}
            name="thresholdDbm"
            label={`${t('surveys.threshold')} (dBm)`}
            keyboardType={SIGNED_NUMBER_KEYBOARD}
          />
        </Card>
        <ListCard>
          <Row
            icon={ListChecks}
            title={t('surveys.points')}
            value={t('common.progress', { done: points.field.value.length, total: targets.length })}
            hasChevron
            onPress={() => setIsSelectingPoints(true)}
          />
        </ListCard>
        <InputError message={points.fieldState.error?.message} />
        <Footnote>{t('surveys.form.hint')}</Footnote>
      </ScrollBody>
      {isSelectingPoints && (
        <PointSelectionSheet
          targets={targets}
          selectedIds={points.field.value}
          onChange={points.field.onChange}
          onClose={() => setIsSelectingPoints(false)}
        />
      )}
      {discardDialog}
    </StackLayout>
  );
}
