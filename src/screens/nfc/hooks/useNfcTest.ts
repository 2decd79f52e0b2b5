import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useDevice } from '@/contexts/useDevice';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useSensor } from '@/layouts/tool/useSensor';
import { createLatestValueMeter } from '@/lib/meters/createLatestValueMeter';
import { createNfcTester } from '@/services/nfcTester';
import type { NfcMode, NfcState } from '@/types/nfc.types';

export type NfcTest = ReturnType<typeof useNfcTest>;

export function useNfcTest() {
  const { t } = useLocalizer();
  const { nfcReader } = useDevice();
  const [meter] = useState(createLatestValueMeter<NfcState>);
  const sensor = useSensor(nfcReader, meter);
  const [tester] = useState(() => createNfcTester(nfcReader));
  const state = useStore(tester.store);
  const [mode, setMode] = useState<NfcMode>('single');

  // A run ends when NFC is switched off, the app goes to the background or the screen closes.
  const canRead = sensor.value?.isEnabled;
  useEffect(() => (canRead ? tester.cancelRun : undefined), [canRead, tester]);

  return {
    ...state,
    sensor,
    mode,
    isRunning: state.phase === 'reading' || state.phase === 'removing',
    selectMode: (newMode: NfcMode) => {
      if (newMode !== mode) tester.clearResult();
      setMode(newMode);
    },
    startRun: () =>
      void tester.startRun(mode, {
        tapCard: t('nfc.phases.reading.title'),
        removeCard: t('nfc.phases.removing.title'),
      }),
    cancelRun: tester.cancelRun,
  };
}
