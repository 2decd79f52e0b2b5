import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { STANDARD_GRAVITY, type AccelerometerSource } from '@/types/motion.types';

/** Gives up to about 200 Hz. The hardware can be slower. */
const UPDATE_INTERVAL_MS = 4;

export function createAccelerometerSource(): AccelerometerSource {
  return {
    isAvailable: () => Accelerometer.isAvailableAsync(),
    subscribe(onSample) {
      // Values are in g, and every axis has the opposite sign on iOS.
      const scale = Platform.OS === 'ios' ? -STANDARD_GRAVITY : STANDARD_GRAVITY;
      Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
      const subscription = Accelerometer.addListener(({ x, y, z, timestamp }) => {
        onSample({ x: x * scale, y: y * scale, z: z * scale, timestampSec: timestamp });
      });
      return () => subscription.remove();
    },
  };
}
