import { useState } from 'react';
import { useDevice } from '@/contexts/useDevice';
import { useSensor } from '@/layouts/tool/useSensor';
import { createSoundMeter } from '@/lib/sound/createSoundMeter';

export function useSoundSensor() {
  const { microphoneSource } = useDevice();
  const [meter] = useState(() => createSoundMeter(microphoneSource.fullScaleDb));
  return { ...useSensor(microphoneSource, meter), resetLevels: meter.resetLevels };
}
