import { sumBy } from 'es-toolkit';
import { roundToDigits } from '@/lib/math/roundToDigits';
import type { AccelerationSample, Vector, VibrationPayload } from '@/types/motion.types';
import type { Meter } from '@/types/source.types';
import { createGravityFilter } from './createGravityFilter';
import { estimateMeanSquare } from './estimateMeanSquare';

export const RMS_WINDOW_SEC = 1;

/** A cutoff of 0.5 Hz, which attenuates 5 Hz by 0.5%. */
const GRAVITY_TIME_CONSTANT_SEC = 0.32;

/** A tap shakes the phone before the app learns of it, so samples wait this long before they count. */
const TAP_LEAD_SEC = 0.35;
const TAP_DECAY_SEC = 0.6;

/** Linear acceleration in m/s². timeSec is on the sensor's clock. */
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
  let delayedSamples: TraceSample[] = [];
  /** Consecutive samples of at most one window. */
  let pendingWindow: TraceSample[] = [];
  /** The latest whole window. After discarded samples it stays on screen until the next one is whole. */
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
      timeSec: timestampSec,
    });
    const dueCount = delayedSamples.findIndex(({ timeSec }) => timestampSec - timeSec < TAP_LEAD_SEC);
    for (const dueSample of delayedSamples.splice(0, dueCount)) acceptSample(dueSample);
  }

  function acceptSample(sample: TraceSample) {
    peak = Math.max(peak, getMagnitude(sample));
    pendingWindow.push(sample);
    const expiredCount = pendingWindow.findIndex(({ timeSec }) => sample.timeSec - timeSec < RMS_WINDOW_SEC);
    pendingWindow.splice(0, expiredCount);
    if (expiredCount > 0) trace = [...pendingWindow];
  }

  function discardSamples(durationSec: number) {
    delayedSamples = [];
    pendingWindow = [];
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
    const rms = Math.sqrt(sumBy(axisSamples, (samples) => estimateMeanSquare(samples, sampleRateHz)));
    const payload = {
      x: roundToDigits(last.x, 3),
      y: roundToDigits(last.y, 3),
      z: roundToDigits(last.z, 3),
      rms: roundToDigits(rms, 3),
      peak: roundToDigits(Math.max(peak, ...trace.map(getMagnitude)), 3),
      sampleRateHz: Math.round(sampleRateHz),
    };
    return { payload, trace };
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
      peak = 0;
      discardSamples(TAP_DECAY_SEC);
    },
  };
}

function getMagnitude({ x, y, z }: Vector): number {
  return Math.hypot(x, y, z);
}
