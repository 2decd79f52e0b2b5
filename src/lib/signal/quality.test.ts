import { classifyRsrp } from './quality';

test.each([
  [-31, 'excellent'],
  [-80, 'excellent'],
  [-81, 'good'],
  [-90, 'good'],
  [-91, 'fair'],
  [-100, 'fair'],
  [-101, 'poor'],
  [-109, 'poor'],
  [-110, 'veryPoor'],
  [-156, 'veryPoor'],
  [null, 'noService'],
])('classifies %p dBm as %s', (rsrpDbm, expectedQuality) => {
  expect(classifyRsrp(rsrpDbm)).toBe(expectedQuality);
});
