import { useState } from 'react';
import { useDevice } from '@/contexts/useDevice';
import { useSensor } from '@/layouts/tool/useSensor';
import { buildSignalPayload } from '@/lib/signal/buildSignalPayload';
import { createSignalMeter } from '@/lib/signal/createSignalMeter';
import { getHistorySince, getReadiness } from '@/lib/surveys/pointSampling';

/** The live signal, limited to what the modem measured after previousSaveTime. */
export function usePointMeasurement(previousSaveTime: string | undefined) {
  const [meter] = useState(createSignalMeter);
  const sensor = useSensor(useDevice().cellSource, meter);
  const previousSaveMs = previousSaveTime ? Date.parse(previousSaveTime) : -Infinity;
  const payload =
    sensor.value && buildSignalPayload(sensor.value.cellState, getHistorySince(sensor.value, previousSaveMs));
  return {
    sensor,
    payload,
    readiness: payload && sensor.value && getReadiness(sensor.value, previousSaveMs),
  };
}
