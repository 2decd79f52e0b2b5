import { compact, deburr } from 'es-toolkit';
import { MISSING_VALUE } from './localizer';

/** Joins the non-empty parts with a middle dot. */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return compact(parts).join(' · ');
}

/** A missing value takes no unit, and the degree sign takes no space. */
export function appendUnit(formattedValue: string, unit: string | undefined): string {
  if (!unit || formattedValue === MISSING_VALUE) return formattedValue;
  return unit === '°' ? `${formattedValue}°` : `${formattedValue} ${unit}`;
}

/** Returns the key under which names are equal regardless of case, extra spaces and character width. */
export function normalizeName(name: string): string {
  return name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
}

const MAX_NOTE_LINE_COUNT = 20;

/** Joins the lines of a note that has very many, which bounds its height in an image or on a page. */
export function limitLineBreaks(note: string): string {
  const lines = note.split('\n');
  return lines.join(lines.length > MAX_NOTE_LINE_COUNT ? ' ' : '\n');
}

const NAME_COLLATOR = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

/** Orders digits by value, so that "Point 2" precedes "Point 10". */
export function compareNames(first: string, second: string): number {
  return NAME_COLLATOR.compare(first, second);
}

/** As normalizeName, and without accents. */
export function normalizeSearchText(text: string): string {
  return deburr(normalizeName(text));
}
