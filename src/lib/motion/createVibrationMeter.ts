import { sumBy } from 'es-toolkit';
import { roundToDigits } from '@/lib/math/roundToDigits';
import type { AccelerationSample, Vector, VibrationPayload } from '@/types/motion.types';
import type { Meter } from '@/types/source.types';
import { computeMeanSquare } from './computeMeanSquare';
import { createGravityFilter } from './createGravityFilter';

export const RMS_WINDOW_SEC = 1;

/** A cutoff of 0.5 Hz, which attenuates 5 Hz by 0.5%. */
const GRAVITY_TIME_CONSTANT_SEC = 0.32;

/** A tap shakes the phone before the app learns of it, so samples wait this long before they count. */
const TAP_LEAD_SEC = 0.35;
const TAP_DECAY_SEC = 0.6;

interface LinearSample extends Vector {
  timestampSec: number;
  intervalSec: number;
}

/** timeSec is on a clock that stops while samples are discarded. */
export type TraceSample = Vector & { timeSec: number };

interface VibrationMeter extends Meter<
  AccelerationSample,
  { payload: VibrationPayload; trace: TraceSample[] }
> {
  /** Keeps the samples around the present moment out of the RMS and the peak. */
  discardTap: () => void;
  /** Discards samples while isPaused, and the tap that pauses or resumes. */
  setPaused: (isPaused: boolean) => void;
  resetPeak: () => void;
}

export function createVibrationMeter(): VibrationMeter {
  const estimateGravity = createGravityFilter(GRAVITY_TIME_CONSTANT_SEC);
  let delayedSamples: LinearSample[] = [];
  let trace: TraceSample[] = [];
  let latestTimestampSec = -Infinity;
  let discardUntilSec = -Infinity;
  let isPaused = false;
  let peak = 0;

  function addSample(sample: AccelerationSample) {
    const { timestampSec } = sample;
    const { gravity, intervalSec } = estimateGravity(sample);
    latestTimestampSec = timestampSec;
    if (intervalSec === null) {
      // The gravity estimate starts again and needs one time constant to settle.
      trace = [];
      discardSamples(GRAVITY_TIME_CONSTANT_SEC);
      return;
    }
    if (isPaused || timestampSec < discardUntilSec) return;

    delayedSamples.push({
      x: sample.x - gravity.x,
      y: sample.y - gravity.y,
      z: sample.z - gravity.z,
      timestampSec,
      intervalSec,
    });
    const dueCount = delayedSamples.findIndex(
      (delayed) => timestampSec - delayed.timestampSec < TAP_LEAD_SEC,
    );
    for (const dueSample of delayedSamples.splice(0, dueCount)) acceptSample(dueSample);
  }

  function acceptSample({ x, y, z, intervalSec }: LinearSample) {
    const timeSec = (trace.at(-1)?.timeSec ?? 0) + intervalSec;
    trace.push({ x, y, z, timeSec });
    const expiredCount = trace.findIndex((entry) => timeSec - entry.timeSec < RMS_WINDOW_SEC);
    trace.splice(0, expiredCount);
    peak = Math.max(peak, Math.hypot(x, y, z));
  }

  function discardSamples(durationSec: number) {
    delayedSamples = [];
    discardUntilSec = latestTimestampSec + durationSec;
  }

  function getValue() {
    const first = trace[0];
    const last = trace.at(-1);
    if (!first || !last || last.timeSec === first.timeSec) return null;

    const sampleRateHz = (trace.length - 1) / (last.timeSec - first.timeSec);
    const axisSamples = (['x', 'y', 'z'] as const).map((axis) =>
      trace.map((sample) => ({ timeSec: sample.timeSec, value: sample[axis] })),
    );
    const rms = Math.sqrt(sumBy(axisSamples, (samples) => computeMeanSquare(samples, sampleRateHz)));
    const payload = {
      x: roundToDigits(last.x, 3),
      y: roundToDigits(last.y, 3),
      z: roundToDigits(last.z, 3),
      rms: roundToDigits(rms, 3),
      peak: roundToDigits(peak, 3),
      sampleRateHz: Math.round(sampleRateHz),
    };
    return { payload, trace: [...trace] };
  }

  return {
    addSample,
    getValue,
    discardTap: () => discardSamples(TAP_DECAY_SEC),
    setPaused(shouldPause) {
      isPaused = shouldPause;
      discardSamples(TAP_DECAY_SEC);
    },
    resetPeak() {
      trace = [];
      peak = 0;
      discardSamples(TAP_DECAY_SEC);
    },
  };
}
