import { escape } from 'es-toolkit';

/** HTML in which all text is escaped. */
export interface Markup {
  readonly source: string;
}

/** false, null and undefined render as nothing. */
export type MarkupValue = Markup | string | number | false | null | undefined | MarkupValue[];

/** A template tag that escapes every interpolated string, so that users' text stays text. */
export function buildMarkup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return { source: literals.map((literal, index) => literal + renderValue(values[index])).join('') };
}

function renderValue(value: MarkupValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return typeof value === 'object' ? value.source : escape(String(value));
}
