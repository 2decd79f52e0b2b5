import { zodResolver } from '@hookform/resolvers/zod';
import Check from 'lucide-react-native/icons/check';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { BuildingField } from '@/components/targets/BuildingField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/form/FormField';
import { Footnote } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useFeedback } from '@/contexts/useFeedback';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useServices } from '@/contexts/useServices';
import { useTargets } from '@/contexts/useStoredData';
import { ScrollBody } from '@/layouts/ScrollBody';
import { StackLayout } from '@/layouts/Stack.layout';
import { useDiscardGuard } from '@/layouts/useDiscardGuard';
import { planPoints } from '@/lib/surveys/planPoints';
import { createPointsFormSchema } from '@/lib/surveys/pointsFormSchema';
import { parseFloorLevel } from '@/lib/targets/compareFloors';
import type { ScreenProps } from '@/types/navigation.types';
import { MAX_SURVEY_POINT_COUNT } from '@/types/survey.types';
import { PointsPreview } from './components/PointsPreview';

export function AddPointsScreen({ navigation, route }: ScreenProps<'addPoints'>) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const services = useServices();
  const { tryAction } = useFeedback();
  const targets = useTargets();

  const schema = createPointsFormSchema(localizer);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      building: route.params.building ?? '',
      firstFloor: '1',
      lastFloor: '',
      hasGroundFloor: false,
      pointsPerFloor: '10',
    },
  });
  const { discardDialog, disableGuard } = useDiscardGuard(formState.isDirty);

  const values = useWatch({ control });
  const previewRequest = schema.safeParse(values).data;
  const hasBasement = [values.firstFloor, values.lastFloor].some(
    (floor = '') => (parseFloorLevel(floor) ?? 0) < 0,
  );

  const addPoints = handleSubmit((request) => {
    const { newPoints } = planPoints(request, targets, localizer);
    if (
      !tryAction(
        () => services.targets.addTargets(newPoints),
        t('surveys.addPoints.done', { count: newPoints.length }),
      )
    )
      return;
    disableGuard();
    if (route.params.isForNewSurvey)
      navigation.replace('surveyForm', { building: request.building, includesAllPoints: true });
    else navigation.goBack();
  });

  return (
    <StackLayout
      title={t('surveys.addPoints.title')}
      actions={<Button label={t('surveys.addPoints.title')} icon={Check} onPress={() => void addPoints()} />}
    >
      <ScrollBody>
        <Card>
          <BuildingField control={control} name="building" />
          <View className="flex-row gap-3">
            {(['firstFloor', 'lastFloor'] as const).map((name) => (
              <View key={name} className="flex-1">
                <FormField
                  control={control}
                  name={name}
                  label={t(`surveys.addPoints.${name}`)}
                  placeholder={t('targets.form.floorExample')}
                  autoCorrect={false}
                  selectTextOnFocus
                />
              </View>
            ))}
          </View>
          {hasBasement && (
            <SwitchRow
              title={t('surveys.addPoints.hasGroundFloor')}
              isOn={values.hasGroundFloor === true}
              onChange={(isOn) => setValue('hasGroundFloor', isOn)}
            />
          )}
          <FormField
            control={control}
            name="pointsPerFloor"
            label={t('surveys.addPoints.pointsPerFloor')}
            inputMode="numeric"
            selectTextOnFocus
          />
        </Card>
        {previewRequest && <PointsPreview plan={planPoints(previewRequest, targets, localizer)} />}
        <Footnote>{t('surveys.addPoints.limit', { limit: MAX_SURVEY_POINT_COUNT })}</Footnote>
      </ScrollBody>
      {discardDialog}
    </StackLayout>
  );
}
