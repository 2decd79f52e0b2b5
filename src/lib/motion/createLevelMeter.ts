import type { AccelerationSample, Tilt } from '@/types/motion.types';
import type { Meter } from '@/types/source.types';
import { createGravityFilter } from './createGravityFilter';
import { buildLevelPayload, computeTilt, isWithinTolerance } from './tilt';

const SMOOTHING_TIME_CONSTANT_SEC = 0.15;

export interface LevelMeasurement {
  /** Without the zero calibration. */
  rawTilt: Tilt;
  /** The uninterrupted time within tolerance. */
  steadyDurationSec: number;
  /** Changes each time the tilt leaves the tolerance. */
  episodeId: number;
}

interface SteadyRule {
  zeroOffset: Tilt;
  tolerance: number;
}

interface LevelMeter extends Meter<AccelerationSample, LevelMeasurement> {
  /** Also restarts the steady timer. Until a rule is set, steadyDurationSec stays 0. */
  setSteadyRule: (rule: SteadyRule) => void;
}

export function createLevelMeter(): LevelMeter {
  const estimateGravity = createGravityFilter(SMOOTHING_TIME_CONSTANT_SEC);
  let rule: SteadyRule | null = null;
  let measurement: LevelMeasurement | null = null;
  let steadySinceSec: number | null = null;
  let episodeId = 0;

  return {
    addSample(sample) {
      const { gravity, intervalSec } = estimateGravity(sample);
      const rawTilt = computeTilt(gravity);
      const isSteady =
        rule !== null && isWithinTolerance(buildLevelPayload(rawTilt, rule.zeroOffset, rule.tolerance));
      if (!isSteady) episodeId++;
      if (!isSteady || intervalSec === null || steadySinceSec === null) steadySinceSec = sample.timestampSec;
      measurement = { rawTilt, steadyDurationSec: sample.timestampSec - steadySinceSec, episodeId };
    },
    getValue: () => measurement,
    setSteadyRule(newRule) {
      rule = newRule;
      steadySinceSec = null;
    },
  };
}
