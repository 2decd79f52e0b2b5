import { RSRP_DIAL_RANGE_DBM } from '@/lib/signal/quality';
import { getRangeFraction } from './range';

test.each([
  [-156, 0],
  [-140, 0],
  [-92, 0.5],
  [-44, 1],
  [-31, 1],
])('%i dBm is at %d of the dial', (rsrpDbm, expectedFraction) => {
  expect(getRangeFraction(rsrpDbm, RSRP_DIAL_RANGE_DBM)).toBe(expectedFraction);
});
