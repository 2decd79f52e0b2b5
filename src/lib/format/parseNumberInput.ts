import { uniq } from 'es-toolkit';
import { isInRange } from '@/lib/math/range';
import type { NumberRange } from '@/types/common.types';

export type NumberInputError = 'notANumber' | 'outOfRange' | 'ambiguous';

export type NumberInputResult = { value: number; error: null } | { value: null; error: NumberInputError };

/** 1013.25, 1,013.25 or 1 013.25 */
const DECIMAL_POINT_PATTERN = /^[+-]?(\d*|[1-9]\d{0,2}([, ]\d{3})+)(\.\d*)?$/;
/** 1013,25, 1.013,25 or 1 013,25 */
const DECIMAL_COMMA_PATTERN = /^[+-]?(\d*|[1-9]\d{0,2}([. ]\d{3})+)(,\d*)?$/;

/** Reads text with a decimal point and with a decimal comma, and succeeds when exactly one value is in range. */
export function parseNumberInput(text: string, range: NumberRange): NumberInputResult {
  const candidates = listCandidateValues(normalizeCharacters(text));
  if (candidates.length === 0) return { value: null, error: 'notANumber' };

  const [value, otherValue] = candidates.filter((candidate) => isInRange(candidate, range));
  if (value === undefined) return { value: null, error: 'outOfRange' };
  if (otherValue !== undefined) return { value: null, error: 'ambiguous' };
  return { value, error: null };
}

/** Maps full-width characters, dashes and what a Japanese keyboard types for "-", "." and "," to ASCII. */
function normalizeCharacters(text: string): string {
  return text
    .normalize('NFKC')
    .trim()
    .replace(/^[-−–ー] */, '-')
    .replaceAll('。', '.')
    .replaceAll('、', ',');
}

function listCandidateValues(text: string): number[] {
  if (!/\d/.test(text)) return [];

  const values: number[] = [];
  if (DECIMAL_POINT_PATTERN.test(text)) values.push(Number(text.replace(/[, ]/g, '')));
  if (DECIMAL_COMMA_PATTERN.test(text)) values.push(Number(text.replace(/[. ]/g, '').replace(',', '.')));
  return uniq(values);
}
