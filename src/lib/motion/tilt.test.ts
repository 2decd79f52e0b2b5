import { computeBubbleOffset } from './computeBubbleOffset';
import { buildLevelPayload, computeTilt, computeZeroOffset, isWithinTolerance } from './tilt';

const NO_OFFSET = { roll: 0, pitch: 0 };

test.each([
  [
    { x: 1, y: 0, z: 1 },
    { roll: 45, pitch: 0 },
  ],
  [
    { x: 0, y: 9.81, z: 0 },
    { roll: 0, pitch: 90 },
  ],
])('gravity %j is the tilt %j', (gravity, expectedTilt) => {
  expect(computeTilt(gravity)).toEqual(expectedTilt);
});

test.each([
  [0, 0],
  [45, 100],
  [-5.7, -10],
  [85, 1143],
  [85.1, null],
  [-90, null],
])('a pitch of %d° has the grade %p', (pitch, expectedGradePct) => {
  expect(buildLevelPayload({ roll: 0, pitch }, NO_OFFSET, 0.5).gradePct).toBe(expectedGradePct);
});

test.each([
  [0.5, -0.5, true],
  [0.54, 0, true],
  [0.56, 0, false],
  [0, -0.6, false],
])('roll %d° and pitch %d° within 0.5° as displayed is %p', (roll, pitch, expectedResult) => {
  expect(isWithinTolerance(buildLevelPayload({ roll, pitch }, NO_OFFSET, 0.5))).toBe(expectedResult);
});

test('rejects a zero offset above 5°', () => {
  expect(computeZeroOffset({ roll: 0, pitch: 8 }, { roll: 0, pitch: 8 })).toBeNull();
});

test.each([
  ['right', { roll: 0.5, pitch: 0 }, 14, 0],
  ['top', { roll: 0, pitch: 0.5 }, 0, -14],
])('the bubble moves to a raised %s edge', (_edge, tilt, expectedX, expectedY) => {
  const offset = computeBubbleOffset(
    { ...tilt, tolerance: 0.5 },
    { toleranceDistance: 14, maxDistance: 112 },
  );
  expect(offset.x).toBeCloseTo(expectedX);
  expect(offset.y).toBeCloseTo(expectedY);
});
