import { buildLightPayload, convertLux } from './illuminance';

test.each([
  [0, 'below'],
  [49, 'below'],
  [49.6, 'rest'],
  [50, 'rest'],
  [150, 'rest'],
  [299, 'rest'],
  [300, 'general'],
  [499, 'general'],
  [500, 'reading'],
  [750, 'reading'],
  [999, 'reading'],
  [1000, 'precision'],
  [2000, 'precision'],
  [2000.4, 'precision'],
  [2001, 'above'],
])('classifies %d lx as %s', (lux, expectedLabel) => {
  expect(buildLightPayload(lux, 'lx').rangeLabel).toBe(expectedLabel);
});

test('49.2 lx displays as the 4.6 fc limit of the rest range, and is in it', () => {
  expect(buildLightPayload(49.2, 'fc').rangeLabel).toBe('rest');
});

test('1076.4 lx is 100 fc', () => {
  expect(convertLux(1076.4, 'fc')).toBe(100);
});
