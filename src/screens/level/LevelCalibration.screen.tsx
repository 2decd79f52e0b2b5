import Crosshair from 'lucide-react-native/icons/crosshair';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { StateMessage } from '@/components/ui/StateMessage';
import { StatisticRow } from '@/components/ui/StatisticRow';
import { useDevice } from '@/contexts/useDevice';
import { useFeedback } from '@/contexts/useFeedback';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useSetting } from '@/contexts/useSetting';
import { ScrollBody } from '@/layouts/ScrollBody';
import { StackLayout } from '@/layouts/Stack.layout';
import { SensorMessage } from '@/layouts/tool/SensorMessage';
import { useSensor } from '@/layouts/tool/useSensor';
import { createLevelMeter } from '@/lib/motion/createLevelMeter';
import { getLargestAngle } from '@/lib/motion/tilt';
import type { ScreenProps } from '@/types/navigation.types';
import { useZeroCalibration } from './hooks/useZeroCalibration';

const STEP_ICONS = { first: Smartphone, second: RotateCw };

export function LevelCalibrationScreen({ navigation }: ScreenProps<'levelCalibration'>) {
  const { t, formatSignedNumber } = useLocalizer();
  const { showSuccess } = useFeedback();
  const [zeroOffset, setZeroOffset] = useSetting('levelZeroOffset');
  const [meter] = useState(createLevelMeter);
  const sensor = useSensor(useDevice().accelerometerSource, meter);
  const { step, status, startMeasurement } = useZeroCalibration(sensor.value?.rawTilt, (newOffset) => {
    if (!setZeroOffset(newOffset)) return;
    showSuccess(t('tool.calibration.saved'));
    navigation.goBack();
  });
  const isMeasuring = status === 'measuring';

  const actions = (
    <>
      <Button
        label={t('tool.calibration.reset')}
        icon={RotateCcw}
        variant="secondary"
        widthShare={1}
        isDisabled={getLargestAngle(zeroOffset) === 0}
        onPress={() => setZeroOffset({ roll: 0, pitch: 0 })}
      />
      <Button
        label={t(isMeasuring ? 'level.calibration.measuring' : 'common.measure')}
        icon={Crosshair}
        widthShare={1}
        isDisabled={isMeasuring || !sensor.value}
        onPress={startMeasurement}
      />
    </>
  );

  return (
    <StackLayout title={t('level.calibration.title')} actions={actions}>
      <ScrollBody>
        <Card>
          <StatisticRow
            statistics={[
              { label: t('level.fields.rollZero'), value: formatSignedNumber(zeroOffset.roll, 2), unit: '°' },
              {
                label: t('level.fields.pitchZero'),
                value: formatSignedNumber(zeroOffset.pitch, 2),
                unit: '°',
              },
            ]}
          />
        </Card>
        {status === 'rejected' && <Notice tone="danger" message={t('level.calibration.rejected')} />}
        {sensor.value ? (
          <StateMessage
            icon={STEP_ICONS[step]}
            title={t(`level.calibration.${step}.title`)}
            message={t(`level.calibration.${step}.message`)}
          />
        ) : (
          <SensorMessage kind="level" sensor={sensor} />
        )}
      </ScrollBody>
    </StackLayout>
  );
}
