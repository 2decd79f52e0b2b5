import { invariant } from 'es-toolkit';
import { createContext, use } from 'react';
import type { Device } from '@/types/device.types';

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = use(DeviceContext);
  invariant(device, 'useDevice requires a DeviceContext provider');
  return device;
}
