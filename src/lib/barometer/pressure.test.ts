import { buildBarometerPayload, convertPressure } from './pressure';

test.each([
  ['hPa', 1013.25],
  ['mbar', 1013.25],
  ['kPa', 101.325],
  ['inHg', 29.921],
] as const)('1013.25 hPa in %s is %d', (unit, expectedValue) => {
  expect(convertPressure(1013.25, unit)).toBeCloseTo(expectedValue, 3);
});

test.each([
  [1013.25, 1013.25, 0],
  [1013.27, 1013.25, 0],
  [898.75, 1013.25, 1000],
  [1025.32, 1013.25, -100],
  [1000, 1000, 0],
])('%d hPa with %d hPa at sea level is %d m', (hPa, seaLevelHPa, expectedAltitudeM) => {
  expect(buildBarometerPayload(hPa, 'hPa', seaLevelHPa).altitudeM).toBe(expectedAltitudeM);
});
