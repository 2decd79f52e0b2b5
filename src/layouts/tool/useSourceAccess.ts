import { useCallback, useEffect, useState } from 'react';
import { useIsActive } from '@/contexts/useIsActive';
import type { HardwareSource, PermissionStatus } from '@/types/source.types';

export type AccessStatus = 'waiting' | 'failed' | 'unavailable' | PermissionStatus;

async function readAccessStatus(source: HardwareSource): Promise<AccessStatus> {
  if (!(await source.isAvailable())) return 'unavailable';
  return source.permission?.getStatus() ?? 'granted';
}

/** Reads availability and permission each time the screen becomes active. Only requestAccess shows a prompt. */
export function useSourceAccess(source: HardwareSource) {
  const isActive = useIsActive();
  const [status, setStatus] = useState<AccessStatus>('waiting');

  const checkAccess = useCallback(() => {
    readAccessStatus(source).then(setStatus, () => setStatus('failed'));
  }, [source]);

  useEffect(() => {
    if (isActive) checkAccess();
  }, [isActive, checkAccess]);

  function requestAccess() {
    source.permission?.requestAccess().then(setStatus, () => setStatus('failed'));
  }

  return { status, canMeasure: isActive && status === 'granted', checkAccess, requestAccess };
}
