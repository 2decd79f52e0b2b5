import { getNoise } from '@dev/signals/noise';
import { buildGravityVector, getSine } from '@dev/signals/sensorSignals';
import { createVibrationMeter } from './createVibrationMeter';

const GRAVITY = buildGravityVector(35, -50);

/** jitter is the largest relative deviation of an interval. Returns the payload after each sample. */
function measureMotion(
  getMotion: (timeSec: number) => number,
  { sampleRateHz = 200, jitter = 0, durationSec = 4 } = {},
) {
  const meter = createVibrationMeter();
  const payloads = [];
  for (
    let timeSec = 0;
    timeSec < durationSec;
    timeSec += (1 + jitter * getNoise(payloads.length)) / sampleRateHz
  ) {
    meter.addSample({ ...GRAVITY, x: GRAVITY.x + getMotion(timeSec), timestampSec: 5000 + timeSec }, 0);
    payloads.push(meter.getValue()?.payload);
  }
  return payloads.filter((payload) => payload !== undefined);
}

test('a tilted phone at rest reads 0 from its first value', () => {
  expect(measureMotion(() => 0)[0]).toMatchObject({ rms: 0, peak: 0 });
});

describe.each([
  [100, 0],
  [100, 0.3],
  [200, 0.3],
  [200, 0.5],
  [450, 0.5],
])('at %i Hz with jitter %d', (sampleRateHz, jitter) => {
  test.each([5, 7.3, 12, 25, 33, 40])('a %d Hz sine reads its RMS within 3%%', (frequencyHz) => {
    const payloads = measureMotion((timeSec) => Math.SQRT2 * getSine(frequencyHz, timeSec), {
      sampleRateHz,
      jitter,
    });
    const errors = payloads.map(({ rms }) => Math.abs(rms - 1));
    expect(Math.max(...errors)).toBeLessThan(0.03);
  });
});

test('reports the sample rate from the timestamps', () => {
  expect(measureMotion(() => 0, { sampleRateHz: 104 }).at(-1)?.sampleRateHz).toBe(104);
});

test('a sine that starts at its crest has its amplitude as the peak', () => {
  expect(measureMotion((timeSec) => Math.cos(2 * Math.PI * 10 * timeSec)).at(-1)?.peak).toBeCloseTo(1, 1);
});

test('the peak keeps a burst that has left the RMS window', () => {
  const payload = measureMotion((timeSec) => (timeSec < 1.5 ? 2 * getSine(25, timeSec) : 0)).at(-1);
  expect(payload?.rms).toBeCloseTo(0, 1);
  expect(payload?.peak).toBeCloseTo(2, 1);
});

test('a change of orientation during a gap in samples is not a peak', () => {
  const meter = createVibrationMeter();
  for (let index = 0; index < 200; index++) meter.addSample({ ...GRAVITY, timestampSec: index / 100 }, 0);
  for (let index = 0; index < 200; index++)
    meter.addSample({ ...buildGravityVector(0, 0), timestampSec: 10 + index / 100 }, 0);
  expect(meter.getValue()?.payload.peak).toBe(0);
});
