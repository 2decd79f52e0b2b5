import { useEffect, useState } from 'react';
import type { Device } from '@/types/device.types';
import { RECORD_KINDS, type RecordKind } from '@/types/record.types';
import { useDevice } from './useDevice';

const SOURCE_NAMES = {
  signal: 'cellSource',
  sound: 'microphoneSource',
  light: 'lightSource',
  vibration: 'accelerometerSource',
  level: 'accelerometerSource',
  barometer: 'pressureSource',
  nfc: 'nfcReader',
} as const satisfies Record<RecordKind, keyof Device>;

async function listUnavailableTools(device: Device): Promise<RecordKind[]> {
  // A tool whose check fails stays enabled: its own screen reports the failure and offers Retry.
  const availability = await Promise.all(
    RECORD_KINDS.map((kind) => device[SOURCE_NAMES[kind]].isAvailable().catch(() => true)),
  );
  return RECORD_KINDS.filter((_kind, index) => !availability[index]);
}

/** Returns the tools whose hardware this phone lacks. */
export function useUnavailableTools(): RecordKind[] {
  const device = useDevice();
  const [unavailableTools, setUnavailableTools] = useState<RecordKind[]>([]);

  useEffect(() => {
    void listUnavailableTools(device).then(setUnavailableTools);
  }, [device]);

  return unavailableTools;
}
