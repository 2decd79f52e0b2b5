import { getLocalizer } from '@/lib/format/localizer';
import { formatIsoWithOffset, formatRecordDateTime, getRecordDay } from './recordTime';

test.each([
  ['2027-01-08T14:59:59.999Z', 540, '2027-01-08'],
  ['2027-01-08T15:00:00.000Z', 540, '2027-01-09'],
  ['2027-01-01T02:59:59.999Z', -180, '2026-12-31'],
  ['2027-01-08T18:15:00.000Z', 345, '2027-01-09'],
])('%s at offset %i is on %s', (takenAt, utcOffsetMinutes, expectedDay) => {
  expect(getRecordDay({ takenAt, utcOffsetMinutes })).toBe(expectedDay);
});

describe.each([
  [0, '2027-01-08T05:32:05+00:00', 'Jan 8, 2027, 05:32:05 UTC'],
  [-180, '2027-01-08T02:32:05-03:00', 'Jan 8, 2027, 02:32:05 UTC-3'],
  [345, '2027-01-08T11:17:05+05:45', 'Jan 8, 2027, 11:17:05 UTC+5:45'],
])('offset %i', (utcOffsetMinutes, expectedIsoText, expectedDisplayText) => {
  const time = { takenAt: '2027-01-08T05:32:05.000Z', utcOffsetMinutes };

  test('in ISO 8601', () => {
    expect(formatIsoWithOffset(time)).toBe(expectedIsoText);
  });

  test('as displayed', () => {
    expect(formatRecordDateTime(time, getLocalizer('en'))).toBe(expectedDisplayText);
  });
});
