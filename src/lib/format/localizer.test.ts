import { getLocalizer } from './localizer';

test.each([
  ['en', '12,008.4'],
  ['ja', '12,008.4'],
  ['es', '12.008,4'],
  ['pt-BR', '12.008,4'],
  ['id', '12.008,4'],
] as const)('formats a number in %s as %s', (language, expectedText) => {
  expect(getLocalizer(language).formatNumber(12008.42, 1)).toBe(expectedText);
});

test('never formats a negative zero', () => {
  expect(getLocalizer('en').formatNumber(-0.04, 1)).toBe('0.0');
});
