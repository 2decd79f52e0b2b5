import { useState } from 'react';
import { SignalReading } from '@/components/readings/signal/SignalReading';
import { TrendSection } from '@/components/readings/signal/TrendSection';
import { useDevice } from '@/contexts/useDevice';
import { CellStateMessage } from '@/layouts/tool/CellStateMessage';
import { ToolLayout } from '@/layouts/tool/Tool.layout';
import { useSensor } from '@/layouts/tool/useSensor';
import { useTool } from '@/layouts/tool/useTool';
import { buildSignalPayload } from '@/lib/signal/buildSignalPayload';
import { createSignalMeter } from '@/lib/signal/createSignalMeter';
import { SignalActions } from './components/SignalActions';

export function SignalScreen() {
  const [meter] = useState(createSignalMeter);
  const sensor = useSensor(useDevice().cellSource, meter);
  const livePayload = sensor.value && buildSignalPayload(sensor.value.cellState, sensor.value.history);
  const tool = useTool(livePayload, (payload) => ({ kind: 'signal', payload }));
  const payload = tool.value;
  const hasActions = payload !== null || sensor.status === 'waiting';

  return (
    <ToolLayout tool={tool} sensor={sensor} actions={hasActions ? <SignalActions tool={tool} /> : null}>
      {payload && payload.rsrp !== null ? (
        <SignalReading payload={payload} />
      ) : (
        <>
          <CellStateMessage sensor={sensor} />
          {payload && payload.avg !== null && <TrendSection payload={payload} />}
        </>
      )}
    </ToolLayout>
  );
}
