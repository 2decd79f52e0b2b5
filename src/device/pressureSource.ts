import { Barometer, DeviceMotion } from 'expo-sensors';
import { Platform } from 'react-native';
import type { PressureSource } from '@/types/barometer.types';
import type { Permission } from '@/types/source.types';
import { mapPermissionResponse } from './permissionStatus';

/** iOS gives no pressure without the motion permission, yet Barometer's own permission calls always answer granted. */
const IOS_MOTION_PERMISSION: Permission = {
  getStatus: async () => mapPermissionResponse(await DeviceMotion.getPermissionsAsync()),
  requestAccess: async () => mapPermissionResponse(await DeviceMotion.requestPermissionsAsync()),
};

export function createPressureSource(): PressureSource {
  return {
    permission: Platform.OS === 'ios' ? IOS_MOTION_PERMISSION : undefined,
    isAvailable: () => Barometer.isAvailableAsync(),
    subscribe(onSample) {
      const subscription = Barometer.addListener(({ pressure }) => onSample(pressure));
      return () => subscription.remove();
    },
  };
}
