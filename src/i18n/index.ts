import { mapValues } from 'es-toolkit';
import { createInstance } from 'i18next';
import type { Language } from '@/types/settings.types';
import { en, type Translation } from './en';
import { es } from './es';
import { id } from './id';
import { ja } from './ja';
import { ptBR } from './pt-BR';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

/**
 * Hermes has no Intl.PluralRules, so i18next applies one/other to every language. Japanese and Indonesian
 * therefore have _one keys too.
 */
export const TRANSLATIONS: Record<Language, Translation> = { en, ja, es, 'pt-BR': ptBR, id };

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: mapValues(TRANSLATIONS, (translation) => ({ translation })),
  // React renders text as text, and the PDF builder escapes its own input.
  interpolation: { escapeValue: false },
});
