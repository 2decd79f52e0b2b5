import { assert, property } from 'fast-check';
import { PROPERTY_OPTIONS, userText } from '@test/propertyOptions';
import { buildFileName } from './buildFileName';

test('keeps letters of any script and a negative floor', () => {
  expect(buildFileName(['Señal', '港タワー A/B', '-1', ''], 'x.png')).toBe('Señal_港タワー-A-B_-1_x.png');
});

test('any text gives a short name without a reserved character', () => {
  assert(
    property(userText, (text) => {
      const name = buildFileName([text.repeat(20)], 'x.png');
      expect(name).toMatch(/^[^\s"*./:<>?\\|%#]*x\.png$/);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(206);
    }),
    PROPERTY_OPTIONS,
  );
});
