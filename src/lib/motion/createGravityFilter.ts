import type { AccelerationSample, Vector } from '@/types/motion.types';

/** A longer interval means that sampling was paused. Android's slowest rate is 5 Hz. */
const MAX_SAMPLE_INTERVAL_SEC = 0.5;

interface GravityEstimate {
  gravity: Vector;
  /** The time since the previous sample. Null for the first sample and the first after a gap. */
  intervalSec: number | null;
}

/** Returns a first-order low-pass filter that goes by sensor timestamps and restarts after a gap. */
export function createGravityFilter(
  timeConstantSec: number,
): (sample: AccelerationSample) => GravityEstimate {
  let state: { gravity: Vector; timestampSec: number; sampleCount: number } | null = null;

  return ({ timestampSec, ...acceleration }) => {
    const intervalSec = timestampSec - (state?.timestampSec ?? -Infinity);
    if (!state || intervalSec < 0 || intervalSec > MAX_SAMPLE_INTERVAL_SEC) {
      state = { gravity: acceleration, timestampSec, sampleCount: 1 };
      return { gravity: acceleration, intervalSec: null };
    }

    // The filter starts as a plain mean, so that the first sample does not bias it.
    const sampleCount = state.sampleCount + 1;
    const weight = Math.max(1 / sampleCount, 1 - Math.exp(-intervalSec / timeConstantSec));
    // The estimate halfway through the update leaves the remaining motion with a gain of 1.
    const gravity = interpolateVectors(state.gravity, acceleration, weight / 2);
    state = { gravity: interpolateVectors(state.gravity, acceleration, weight), timestampSec, sampleCount };
    return { gravity, intervalSec };
  };
}

function interpolateVectors(start: Vector, end: Vector, fraction: number): Vector {
  return {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
    z: start.z + (end.z - start.z) * fraction,
  };
}
