import type { LocationProvider } from '@/types/location.types';
import { createFakePermission } from './fakePermission';
import type { DeviceLog, Simulation } from './simulation';
import { trackSubscription } from './trackSubscription';

export const SIMULATED_COORDINATES = { lat: 35.68124, lon: 139.76712, accuracyM: 6 };

const FIX_INTERVAL_MS = 1000;

export function createFakeLocationProvider(simulation: Simulation, log: DeviceLog): LocationProvider {
  return {
    permission: createFakePermission('location', simulation, log),
    isEnabled: () => Promise.resolve(simulation.isLocationEnabled),
    watchPosition(onFix) {
      const interval = setInterval(() => {
        if (simulation.hasGpsFix) onFix(SIMULATED_COORDINATES);
      }, FIX_INTERVAL_MS);
      return trackSubscription(log, () => clearInterval(interval));
    },
  };
}
