import { useState } from 'react';
import { HistoryCard } from '@/components/graphs/HistoryCard';
import { BarometerReading } from '@/components/readings/BarometerReading';
import { ListCard } from '@/components/ui/Card';
import { NumberRow } from '@/components/ui/form/NumberRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useDevice } from '@/contexts/useDevice';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useSetting } from '@/contexts/useSetting';
import { ToolLayout } from '@/layouts/tool/Tool.layout';
import { useSensor } from '@/layouts/tool/useSensor';
import { useTool } from '@/layouts/tool/useTool';
import { createPressureMeter } from '@/lib/barometer/createPressureMeter';
import { buildBarometerPayload, computeAltitudeM } from '@/lib/barometer/pressure';
import { mapChartValues } from '@/lib/graphs/chartGeometry';
import { PRESSURE_UNITS, SEA_LEVEL_RANGE_HPA } from '@/types/barometer.types';

export function BarometerScreen() {
  const { t } = useLocalizer();
  const [unit, setUnit] = useSetting('pressureUnit');
  const [seaLevelHPa, setSeaLevelHPa] = useSetting('seaLevelHPa');
  const [meter] = useState(createPressureMeter);
  const sensor = useSensor(useDevice().pressureSource, meter);
  const tool = useTool(sensor.value, ({ hPa }) => ({
    kind: 'barometer',
    payload: buildBarometerPayload(hPa, unit, seaLevelHPa),
  }));
  const altitudeHistory = mapChartValues(tool.value?.history ?? [], (hPa) =>
    computeAltitudeM(hPa, seaLevelHPa),
  );

  return (
    <ToolLayout tool={tool} sensor={sensor}>
      {tool.reading && <BarometerReading payload={tool.reading.payload} />}
      <SegmentedControl
        label={t('settings.pressureUnit')}
        options={PRESSURE_UNITS}
        selectedOption={unit}
        onSelect={setUnit}
      />
      <HistoryCard
        caption={`${t('barometer.fields.altitude')}, m`}
        unit="m"
        points={altitudeHistory}
        minimumAxisSpan={3}
      />
      <ListCard>
        <NumberRow
          title={t('barometer.fields.seaLevel')}
          value={seaLevelHPa}
          range={SEA_LEVEL_RANGE_HPA}
          unit="hPa"
          inputWidth={84}
          onChange={setSeaLevelHPa}
        />
      </ListCard>
    </ToolLayout>
  );
}
