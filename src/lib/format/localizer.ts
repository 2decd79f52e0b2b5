import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { id } from 'date-fns/locale/id';
import { ja } from 'date-fns/locale/ja';
import { ptBR } from 'date-fns/locale/pt-BR';
import { memoize } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { i18n } from '@/i18n';
import { roundToDigits } from '@/lib/math/roundToDigits';
import type { Language } from '@/types/settings.types';

export const MISSING_VALUE = '—';

const DATE_LOCALES: Record<Language, Locale> = { en: enUS, ja, es, 'pt-BR': ptBR, id };

/** Text, numbers and dates in one language. */
export interface Localizer {
  language: Language;
  t: TFunction;
  /** Returns MISSING_VALUE for null. fractionDigits defaults to 0. */
  formatNumber: (value: number | null, fractionDigits?: number) => string;
  /** As formatNumber, with "+" before a positive value. */
  formatSignedNumber: (value: number, fractionDigits?: number) => string;
  /** No grouping and no trailing zeros, as a user would type value. */
  formatPlainNumber: (value: number) => string;
  /** Takes a date-fns pattern, which defaults to the locale's medium date. */
  formatDate: (date: Date, pattern?: string) => string;
}

function createLocalizer(language: Language): Localizer {
  // Constructing an Intl.NumberFormat is slow on Hermes.
  const getNumberFormat = memoize(
    (digits: number) =>
      new Intl.NumberFormat(language, { minimumFractionDigits: digits, maximumFractionDigits: digits }),
  );
  const plainNumberFormat = new Intl.NumberFormat(language, { useGrouping: false });

  function formatNumber(value: number | null, fractionDigits = 0): string {
    if (value === null) return MISSING_VALUE;
    // Android and iOS round halves differently, so the value is rounded before Intl sees it.
    return getNumberFormat(fractionDigits).format(roundToDigits(value, fractionDigits));
  }

  return {
    language,
    t: i18n.getFixedT(language),
    formatNumber,
    formatSignedNumber: (value, fractionDigits = 0) =>
      (roundToDigits(value, fractionDigits) > 0 ? '+' : '') + formatNumber(value, fractionDigits),
    formatPlainNumber: (value) => plainNumberFormat.format(roundToDigits(value, 3)),
    formatDate: (date, pattern = 'PP') => format(date, pattern, { locale: DATE_LOCALES[language] }),
  };
}

export const getLocalizer = memoize(createLocalizer);
