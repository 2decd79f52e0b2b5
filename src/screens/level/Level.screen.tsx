import { useEffect, useState } from 'react';
import { LevelReading } from '@/components/readings/LevelReading';
import { ListCard } from '@/components/ui/Card';
import { NumberRow } from '@/components/ui/form/NumberRow';
import { Row } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useDevice } from '@/contexts/useDevice';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useSetting } from '@/contexts/useSetting';
import { ToolLayout } from '@/layouts/tool/Tool.layout';
import { useSensor } from '@/layouts/tool/useSensor';
import { useTool } from '@/layouts/tool/useTool';
import { createLevelMeter } from '@/lib/motion/createLevelMeter';
import { buildLevelPayload, getLargestAngle } from '@/lib/motion/tilt';
import { LEVEL_TOLERANCE_RANGE_DEG } from '@/types/motion.types';
import type { ScreenProps } from '@/types/navigation.types';
import { useAutoSave } from './hooks/useAutoSave';

export function LevelScreen({ navigation }: ScreenProps<'level'>) {
  const { t, formatPlainNumber } = useLocalizer();
  const [tolerance, setTolerance] = useSetting('levelTolerance');
  const [isAutoSaveOn, setIsAutoSaveOn] = useSetting('levelAutoSave');
  const [zeroOffset] = useSetting('levelZeroOffset');
  const [steadySec] = useSetting('steadySec');
  const [meter] = useState(createLevelMeter);
  useEffect(() => meter.setSteadyRule({ zeroOffset, tolerance }), [meter, zeroOffset, tolerance]);

  const sensor = useSensor(useDevice().accelerometerSource, meter);
  // The offset is part of the value, so that Hold freezes it too.
  const liveValue = sensor.value && { ...sensor.value, zeroOffset };
  const tool = useTool(liveValue, (value) => ({
    kind: 'level',
    payload: buildLevelPayload(value.rawTilt, value.zeroOffset, tolerance),
  }));
  useAutoSave(tool);

  return (
    <ToolLayout tool={tool} sensor={sensor}>
      {tool.value && tool.reading && (
        <LevelReading
          payload={tool.reading.payload}
          steadyFraction={Math.min(1, tool.value.steadyDurationSec / steadySec)}
        />
      )}
      <ListCard>
        <NumberRow
          title={t('level.fields.tolerance')}
          value={tolerance}
          range={LEVEL_TOLERANCE_RANGE_DEG}
          unit="°"
          onChange={setTolerance}
        />
        <SwitchRow
          title={t('level.autoSave')}
          subtitle={t('level.autoSaveHint', { seconds: formatPlainNumber(steadySec) })}
          isOn={isAutoSaveOn}
          onChange={setIsAutoSaveOn}
        />
        <Row
          title={t('level.calibration.title')}
          subtitle={t(
            getLargestAngle(zeroOffset) === 0 ? 'level.calibration.notSet' : 'level.calibration.isSet',
          )}
          hasChevron
          onPress={() => navigation.navigate('levelCalibration')}
        />
      </ListCard>
    </ToolLayout>
  );
}
