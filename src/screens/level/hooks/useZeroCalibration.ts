import { useEffect, useEffectEvent, useState } from 'react';
import { computeZeroOffset } from '@/lib/motion/tilt';
import type { Tilt } from '@/types/motion.types';

/** The tap on Measure moves the phone. The tilt is read after this time. */
const SETTLING_TIME_MS = 2000;

/** Takes two measurements of rawTilt and passes the resulting zero offset to onComplete. */
export function useZeroCalibration(rawTilt: Tilt | undefined, onComplete: (zeroOffset: Tilt) => void) {
  const [firstTilt, setFirstTilt] = useState<Tilt | null>(null);
  const [status, setStatus] = useState<'ready' | 'measuring' | 'rejected'>('ready');

  const finishMeasurement = useEffectEvent(() => {
    setStatus('ready');
    if (!rawTilt) return;
    if (!firstTilt) {
      setFirstTilt(rawTilt);
      return;
    }

    setFirstTilt(null);
    const zeroOffset = computeZeroOffset(firstTilt, rawTilt);
    if (zeroOffset) onComplete(zeroOffset);
    else setStatus('rejected');
  });

  useEffect(() => {
    if (status !== 'measuring') return;
    const timeout = setTimeout(() => finishMeasurement(), SETTLING_TIME_MS);
    return () => clearTimeout(timeout);
  }, [status]);

  return {
    step: firstTilt ? ('second' as const) : ('first' as const),
    status,
    startMeasurement: () => setStatus('measuring'),
  };
}
