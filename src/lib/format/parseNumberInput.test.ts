import { assert, constantFrom, oneof, property, string } from 'fast-check';
import { SEA_LEVEL_RANGE_HPA } from '@/types/barometer.types';
import { LEVEL_TOLERANCE_RANGE_DEG } from '@/types/motion.types';
import { THRESHOLD_RANGE_DBM } from '@/types/survey.types';
import { PROPERTY_OPTIONS, userText } from '@test/propertyOptions';
import { parseNumberInput } from './parseNumberInput';

test.each([
  '1013.25',
  '1013,25',
  ' 1013.25 ',
  '1,013.25',
  '1.013,25',
  '1 013,25',
  '１０１３．２５',
  '１０１３。２５',
  '+1013.25',
])('reads "%s" as 1013.25', (text) => {
  expect(parseNumberInput(text, SEA_LEVEL_RANGE_HPA).value).toBe(1013.25);
});

test.each(['-95', '−95', '－９５', 'ー９５', '- 95'])('reads "%s" as -95', (text) => {
  expect(parseNumberInput(text, THRESHOLD_RANGE_DBM).value).toBe(-95);
});

test.each([
  ['1,013', SEA_LEVEL_RANGE_HPA, 1013],
  ['1,013', LEVEL_TOLERANCE_RANGE_DEG, 1.013],
  [',5', LEVEL_TOLERANCE_RANGE_DEG, 0.5],
  ['900', SEA_LEVEL_RANGE_HPA, 900],
  ['1100', SEA_LEVEL_RANGE_HPA, 1100],
  ['0.1', LEVEL_TOLERANCE_RANGE_DEG, 0.1],
  ['5', LEVEL_TOLERANCE_RANGE_DEG, 5],
])('reads "%s" in %j as %d', (text, range, expectedValue) => {
  expect(parseNumberInput(text, range).value).toBe(expectedValue);
});

test.each([
  ['899.99', SEA_LEVEL_RANGE_HPA],
  ['1100.01', SEA_LEVEL_RANGE_HPA],
  ['0.09', LEVEL_TOLERANCE_RANGE_DEG],
  ['5.01', LEVEL_TOLERANCE_RANGE_DEG],
])('refuses "%s" outside %j without clamping', (text, range) => {
  expect(parseNumberInput(text, range)).toEqual({ value: null, error: 'outOfRange' });
});

test.each(['', '.', '-', '1e3', '0x3F5', '1013abc', '10,13,25', 'Infinity'])(
  '"%s" is not a number',
  (text) => {
    expect(parseNumberInput(text, SEA_LEVEL_RANGE_HPA).error).toBe('notANumber');
  },
);

test('is ambiguous when both readings are in range', () => {
  expect(parseNumberInput('1,013', { min: 0, max: 2000 }).error).toBe('ambiguous');
});

test('any text gives an error or a value in range', () => {
  const numberLikeText = string({
    unit: constantFrom('0', '1', '5', '９', '.', ',', ' ', '-', '+'),
    maxLength: 5,
  });
  assert(
    property(oneof(userText, numberLikeText), (text) => {
      const { value } = parseNumberInput(text, { min: -20, max: 20 });
      expect(Math.abs(value ?? 0)).toBeLessThanOrEqual(20);
    }),
    PROPERTY_OPTIONS,
  );
});
