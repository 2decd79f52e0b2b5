import { array, constantFrom, oneof, string } from 'fast-check';

/** A fixed seed keeps every run the same. */
export const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 200 };

const SPECIAL_FRAGMENTS = [
  '"',
  "'",
  ',',
  ';',
  '\n',
  '\r\n',
  '=',
  '-1',
  '@',
  '<script>',
  '</p>',
  '&amp;',
  '../',
  '\\',
  '{{count}}',
  '$t(common.yes)',
  '屋上',
  '📡',
];

/** Any Unicode text, rich in characters that mean something in CSV, HTML, paths and translations. */
export const userText = array(
  oneof(string({ unit: 'grapheme', maxLength: 2 }), constantFrom(...SPECIAL_FRAGMENTS)),
  { maxLength: 6 },
).map((fragments) => fragments.join(''));
