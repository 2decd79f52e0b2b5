import { useTranslation } from 'react-i18next';
import { i18n } from '@/i18n';
import { getLocalizer, type Localizer } from '@/lib/format/localizer';
import { resolveLanguage } from '@/lib/format/resolveLanguage';

const TRANSLATION_OPTIONS = { i18n };

export function useLocalizer(): Localizer {
  const { language } = useTranslation(undefined, TRANSLATION_OPTIONS).i18n;
  return getLocalizer(resolveLanguage([language]));
}
