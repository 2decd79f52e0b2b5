import type { NfcReader } from '@/types/nfc.types';
import { noop } from 'es-toolkit';
import type { DeviceLog, Simulation } from './simulation';
import { trackSubscription } from './trackSubscription';

export function createFakeNfcReader(simulation: Simulation, log: DeviceLog): NfcReader {
  let readCount = 0;
  let cancelPendingRead = noop;

  return {
    emitsOnlyOnChange: true,
    isAvailable: () => Promise.resolve(!simulation.missingSensors.includes('nfc')),
    subscribe(onSample) {
      if (!simulation.silentSensors.includes('nfc')) onSample({ isEnabled: simulation.isNfcEnabled });
      return trackSubscription(log, noop);
    },
    readTag: () =>
      new Promise((resolve) => {
        const read = simulation.getNfcRead(readCount++);
        const timeout = read ? setTimeout(() => resolve(read.result), read.delayMs) : undefined;
        cancelPendingRead = () => {
          clearTimeout(timeout);
          resolve('cancelled');
        };
      }),
    cancelRead() {
      cancelPendingRead();
      return Promise.resolve();
    },
    showPrompt: noop,
  };
}
