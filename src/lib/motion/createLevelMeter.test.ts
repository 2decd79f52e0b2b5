import { buildGravityVector } from '@dev/signals/sensorSignals';
import { createLevelMeter } from './createLevelMeter';

function measureAt(timestampsSec: number[], pitchDeg: number) {
  const meter = createLevelMeter();
  meter.setSteadyRule({ zeroOffset: { roll: 0, pitch: 0 }, tolerance: 0.5 });
  for (const timestampSec of timestampsSec)
    meter.addSample({ ...buildGravityVector(0, pitchDeg), timestampSec }, 0);
  return meter.getValue();
}

test('the steady time goes by sensor timestamps', () => {
  expect(measureAt([7, 7.25, 7.5, 7.75], 0.2)?.steadyDurationSec).toBe(0.75);
});

test('the steady time is 0 outside the tolerance', () => {
  expect(measureAt([7, 7.25, 7.5], 0.6)?.steadyDurationSec).toBe(0);
});

test('a gap in samples restarts the steady time within the same episode', () => {
  expect(measureAt([7, 7.25, 10, 10.25], 0.2)).toMatchObject({ steadyDurationSec: 0.25, episodeId: 0 });
});
