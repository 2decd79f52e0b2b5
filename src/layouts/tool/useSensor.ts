import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createSensorSession } from '@/services/sensorSession';
import type { Meter, SensorSource } from '@/types/source.types';
import { useSourceAccess, type AccessStatus } from './useSourceAccess';

/** What a screen needs to explain why there is no reading, and to offer the remedy. */
export interface SensorCondition {
  status: Exclude<AccessStatus, 'granted'> | 'live';
  requestAccess: () => void;
  retrySampling: () => void;
}

/** Samples source into meter while the screen is active and access is granted. value is null unless live. */
export function useSensor<Sample, Value>(
  source: SensorSource<Sample>,
  meter: Meter<Sample, Value>,
): SensorCondition & { value: Value | null } {
  const access = useSourceAccess(source);
  const [session] = useState(() => createSensorSession(source, meter));
  const { status, value } = useStore(session.store);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    if (!access.canMeasure) return;
    session.startSampling();
    return session.stopSampling;
  }, [access.canMeasure, session]);

  return {
    value,
    status: access.status === 'granted' ? status : access.status,
    requestAccess: access.requestAccess,
    retrySampling: access.canMeasure ? session.restartSampling : access.checkAccess,
  };
}
