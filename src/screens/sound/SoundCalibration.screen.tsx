import { zodResolver } from '@hookform/resolvers/zod';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { LargeValue } from '@/components/readings/LargeValue';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/form/FormField';
import { Footnote, Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useFeedback } from '@/contexts/useFeedback';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useSetting } from '@/contexts/useSetting';
import { ScrollBody } from '@/layouts/ScrollBody';
import { StackLayout } from '@/layouts/Stack.layout';
import { SensorMessage } from '@/layouts/tool/SensorMessage';
import { createNumberInputSchema } from '@/lib/format/inputSchemas';
import { computeSoundOffset, REFERENCE_LEVEL_RANGE_DB } from '@/lib/sound/calibration';
import { useSoundSensor } from './hooks/useSoundSensor';

export function SoundCalibrationScreen() {
  const localizer = useLocalizer();
  const { t, formatNumber, formatSignedNumber } = localizer;
  const { showSuccess } = useFeedback();
  const sensor = useSoundSensor();
  const [offsetDb, setOffsetDb] = useSetting('soundOffset');
  const [isLimited, setIsLimited] = useState(false);
  const schema = z.object({
    referenceDb: createNumberInputSchema({ range: REFERENCE_LEVEL_RANGE_DB, unit: 'dB(A)' }, localizer),
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { referenceDb: '' },
  });
  const rawDb = sensor.value?.levels.dbA;

  const applyReference = handleSubmit(({ referenceDb }) => {
    if (rawDb === undefined) return;
    const calibration = computeSoundOffset(referenceDb, rawDb);
    setIsLimited(calibration.isLimited);
    if (setOffsetDb(calibration.offsetDb)) showSuccess(t('tool.calibration.saved'));
  });

  function resetOffset() {
    setIsLimited(false);
    setOffsetDb(0);
  }

  const actions = (
    <>
      <Button
        label={t('tool.calibration.reset')}
        icon={RotateCcw}
        variant="secondary"
        isDisabled={offsetDb === 0}
        onPress={resetOffset}
      />
      <Button
        label={t('sound.calibration.apply')}
        icon={Check}
        isDisabled={rawDb === undefined}
        onPress={() => void applyReference()}
      />
    </>
  );

  return (
    <StackLayout title={t('sound.calibration.title')} actions={actions}>
      <ScrollBody>
        {rawDb === undefined ? (
          <SensorMessage kind="sound" sensor={sensor} />
        ) : (
          <>
            <Card>
              <LargeValue value={formatNumber(rawDb + offsetDb, 1)} caption="dB(A)">
                <Pill label={t('sound.offset', { offset: formatSignedNumber(offsetDb, 1) })} />
              </LargeValue>
              {isLimited && <Notice tone="warning" message={t('sound.calibration.limited')} />}
            </Card>
            <Card>
              <FormField
                control={control}
                name="referenceDb"
                label={t('sound.calibration.reference')}
                inputMode="decimal"
                enterKeyHint="done"
                onSubmitEditing={() => void applyReference()}
              />
              <Text tone="muted">{t('sound.calibration.instructions')}</Text>
            </Card>
            <Footnote>{t('sound.disclaimer')}</Footnote>
          </>
        )}
      </ScrollBody>
    </StackLayout>
  );
}
