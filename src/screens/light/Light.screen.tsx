import { useState } from 'react';
import { LightReading } from '@/components/readings/LightReading';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useDevice } from '@/contexts/useDevice';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useSetting } from '@/contexts/useSetting';
import { ToolLayout } from '@/layouts/tool/Tool.layout';
import { useSensor } from '@/layouts/tool/useSensor';
import { useTool } from '@/layouts/tool/useTool';
import { buildLightPayload } from '@/lib/light/illuminance';
import { createLatestValueMeter } from '@/lib/meters/createLatestValueMeter';
import { LIGHT_UNITS } from '@/types/light.types';

export function LightScreen() {
  const { t } = useLocalizer();
  const [unit, setUnit] = useSetting('lightUnit');
  const [meter] = useState(createLatestValueMeter<number>);
  const sensor = useSensor(useDevice().lightSource, meter);
  const tool = useTool(sensor.value, (lux) => ({ kind: 'light', payload: buildLightPayload(lux, unit) }));

  return (
    <ToolLayout tool={tool} sensor={sensor}>
      {tool.reading && (
        <LightReading payload={tool.reading.payload}>
          <SegmentedControl
            label={t('settings.lightUnit')}
            options={LIGHT_UNITS}
            selectedOption={unit}
            onSelect={setUnit}
          />
        </LightReading>
      )}
    </ToolLayout>
  );
}
