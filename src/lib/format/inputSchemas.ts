import { z } from 'zod';
import { NOTE_MAX_LENGTH, type NumberRange } from '@/types/common.types';
import type { Localizer } from './localizer';
import { parseNumberInput } from './parseNumberInput';
import { appendUnit } from './text';

// Schemas that turn typed text into values, with messages in the user's language.

export function createTextInputSchema(maxLength: number, { t, formatNumber }: Localizer) {
  return z
    .string()
    .trim()
    .max(maxLength, t('common.input.tooLong', { limit: formatNumber(maxLength) }));
}

/** A blank note becomes null. */
export function createNoteInputSchema(localizer: Localizer) {
  return createTextInputSchema(NOTE_MAX_LENGTH, localizer).transform((note) => note || null);
}

export interface NumberInputRules {
  range: NumberRange;
  unit?: string;
  isInteger?: boolean;
}

export function createNumberInputSchema(
  { range, unit, isInteger = false }: NumberInputRules,
  { t, formatPlainNumber }: Localizer,
) {
  const limits = { min: formatPlainNumber(range.min), max: appendUnit(formatPlainNumber(range.max), unit) };
  const rangeMessage = t(isInteger ? 'common.input.integerRange' : 'common.input.numberRange', limits);

  return z.string().transform((text, context) => {
    const { value, error } = parseNumberInput(text, range);
    if (value !== null && (!isInteger || Number.isInteger(value))) return value;
    context.addIssue(error === 'ambiguous' ? t('common.input.ambiguous') : rangeMessage);
    return z.NEVER;
  });
}
