import type { ParseKeys, TFunction } from 'i18next';
import type { Localizer } from '@/lib/format/localizer';
import type { PayloadByKind, PreviewByKind, RecordCategory, RecordKind } from '@/types/record.types';
import type { Tone } from '@/types/theme.types';

/** A reading's main value, as a list row and the save sheet show it. */
export interface Headline {
  value: string;
  unit?: string;
  label: string;
  tone: Tone;
}

/** One row of Record detail and the PDF, and one column of the CSV. */
export interface PayloadField<Payload> {
  labelKey: ParseKeys;
  unit?: string;
  /** Defaults to 0. */
  fractionDigits?: number;
  /** An identifier is returned as a string, so that it is never grouped. Null is a missing value. */
  getValue: (payload: Payload, t: TFunction) => number | string | null;
  /** When true, Record detail and the PDF omit the field if its value is null. */
  isOptional?: boolean;
  /** When true, the value is a ";"-joined list for the CSV; the reading view shows it elsewhere. */
  isCsvOnly?: boolean;
  /** True for a value that the reading depends on and its view does not show. The PNG lists these. */
  isCondition?: boolean;
}

export interface KindDefinition<Kind extends RecordKind> {
  category: RecordCategory;
  fields: PayloadField<PayloadByKind[Kind]>[];
  getHeadline: (preview: PreviewByKind[Kind], localizer: Localizer) => Headline;
}
