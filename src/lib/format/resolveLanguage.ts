import { isNotNil } from 'es-toolkit';
import type { Language } from '@/types/settings.types';

/** Android before version 15 reports Indonesian as "in". */
const LANGUAGES_BY_SUBTAG: Partial<Record<string, Language>> = {
  en: 'en',
  ja: 'ja',
  es: 'es',
  pt: 'pt-BR',
  id: 'id',
  in: 'id',
};

/** Returns the first of languageTags that the app supports, or English. */
export function resolveLanguage(languageTags: string[]): Language {
  return languageTags.map((tag) => LANGUAGES_BY_SUBTAG[tag.replace(/-.*/, '')]).find(isNotNil) ?? 'en';
}
