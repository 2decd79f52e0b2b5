import { createCellSource } from '@/device/cellSource';
import type { CellInfoModule } from '@/types/cellSnapshot.types';
import type { CellSource } from '@/types/device.types';
import { createFakePermission } from './fakePermission';
import type { DeviceLog, Simulation } from './simulation';
import { trackSubscription } from './trackSubscription';

/** Replaces only the Kotlin module: polling and parsing are the production code. */
export function createFakeCellSource(simulation: Simulation, log: DeviceLog): CellSource {
  let queryCount = 0;
  const cellInfoModule: CellInfoModule = {
    hasTelephony: () => !simulation.missingSensors.includes('cell'),
    getSnapshot: () =>
      new Promise((resolve) => {
        if (simulation.silentSensors.includes('cell')) return;
        resolve({
          ...simulation.getCellSnapshot(queryCount++),
          isLocationEnabled: simulation.isLocationEnabled,
        });
      }),
  };
  const source = createCellSource(cellInfoModule, createFakePermission('location', simulation, log));
  return {
    ...source,
    subscribe: (onSample, onError) => trackSubscription(log, source.subscribe(onSample, onError)),
  };
}
