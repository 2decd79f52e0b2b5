import { useEffect, useState } from 'react';
import { useDevice } from '@/contexts/useDevice';
import { useIsForeground } from '@/contexts/useIsActive';
import type { Coordinates, LocationProvider } from '@/types/location.types';

/** Without assistance data from a network, a first fix outdoors commonly takes most of a minute. */
const FIX_TIMEOUT_MS = 60_000;

export type CoordinatesStatus = 'idle' | 'locating' | 'noPermission' | 'locationDisabled' | 'noFix';

async function prepareLocation({ permission, isEnabled }: LocationProvider): Promise<CoordinatesStatus> {
  const status = await permission.requestAccess();
  if (status !== 'granted' && status !== 'approximate') return 'noPermission';
  return (await isEnabled()) ? 'locating' : 'locationDisabled';
}

export type CoordinatesRequest = ReturnType<typeof useCoordinates>;

/** Gets one position on request. */
export function useCoordinates() {
  const { locationProvider } = useDevice();
  const isForeground = useIsForeground();
  const [status, setStatus] = useState<CoordinatesStatus>('idle');
  const [coordinates, setCoordinates] = useState<Coordinates | null>(null);

  useEffect(() => {
    if (status !== 'locating' || !isForeground) return;

    const reportNoFix = () => setStatus('noFix');
    const timeout = setTimeout(reportNoFix, FIX_TIMEOUT_MS);
    const stopWatching = locationProvider.watchPosition((fix) => {
      setCoordinates(fix);
      setStatus('idle');
    }, reportNoFix);
    return () => {
      clearTimeout(timeout);
      stopWatching();
    };
  }, [status, isForeground, locationProvider]);

  return {
    status,
    coordinates,
    startLocating: () => void prepareLocation(locationProvider).then(setStatus, () => setStatus('noFix')),
    cancelLocating: () => setStatus('idle'),
  };
}
