import { LightSensor } from 'expo-sensors';
import type { LightSource } from '@/types/light.types';

/** Android discards events inside the interval and never resends them, so any other value can lose the last change. */
const UNTHROTTLED_INTERVAL_MS = -1;

export function createLightSource(): LightSource {
  return {
    emitsOnlyOnChange: true,
    isAvailable: () => LightSensor.isAvailableAsync(),
    subscribe(onSample) {
      LightSensor.setUpdateInterval(UNTHROTTLED_INTERVAL_MS);
      const subscription = LightSensor.addListener(({ illuminance }) => onSample(illuminance));
      return () => subscription.remove();
    },
  };
}
