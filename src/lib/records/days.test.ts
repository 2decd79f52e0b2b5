import { moveRangeEnd, resolveDatePreset } from './days';

test.each([
  ['today', '2027-03-31', '2027-03-31', '2027-03-31'],
  ['last7Days', '2027-03-15', '2027-03-09', '2027-03-15'],
  ['last7Days', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['thisMonth', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-03-31', '2027-02-01', '2027-02-28'],
] as const)('%s on %s runs from %s to %s', (preset, today, firstDay, lastDay) => {
  expect(resolveDatePreset(preset, today)).toEqual({ firstDay, lastDay });
});

test('moving the first day past the last gives that single day', () => {
  const range = moveRangeEnd({ firstDay: '2027-01-01', lastDay: '2027-01-05' }, 'firstDay', '2027-01-09');
  expect(range).toEqual({ firstDay: '2027-01-09', lastDay: '2027-01-09' });
});
