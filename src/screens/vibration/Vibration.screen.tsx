import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { VibrationReading } from '@/components/readings/VibrationReading';
import { Footnote } from '@/components/ui/Notice';
import { useDevice } from '@/contexts/useDevice';
import { useLocalizer } from '@/contexts/useLocalizer';
import { ToolLayout } from '@/layouts/tool/Tool.layout';
import { ToolActions } from '@/layouts/tool/ToolActions';
import { useSensor } from '@/layouts/tool/useSensor';
import { useTool } from '@/layouts/tool/useTool';
import { createVibrationMeter } from '@/lib/motion/createVibrationMeter';
import { TraceChart } from './components/TraceChart';

export function VibrationScreen() {
  const { t } = useLocalizer();
  const [meter] = useState(createVibrationMeter);
  const sensor = useSensor(useDevice().accelerometerSource, meter);
  const tool = useTool(sensor.value, ({ payload }) => ({ kind: 'vibration', payload }));

  // While a sheet is open the phone is handled, which is not vibration of the equipment.
  const isSheetOpen = tool.openSheet !== null;
  useEffect(() => meter.setPaused(isSheetOpen), [meter, isSheetOpen]);
  useEffect(() => meter.discardTap(), [meter, tool.isHeld]);

  return (
    <View className="flex-1" onTouchStart={meter.discardTap}>
      <ToolLayout tool={tool} sensor={sensor} actions={<ToolActions tool={tool} onReset={meter.resetPeak} />}>
        {tool.value && (
          <VibrationReading payload={tool.value.payload}>
            <TraceChart trace={tool.value.trace} />
          </VibrationReading>
        )}
        <Footnote>{t('vibration.hint')}</Footnote>
      </ToolLayout>
    </View>
  );
}
