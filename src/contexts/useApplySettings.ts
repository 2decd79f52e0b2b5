import { useLayoutEffect } from 'react';
import { Uniwind } from 'uniwind';
import { useStore } from 'zustand';
import { i18n } from '@/i18n';
import type { SettingsService } from '@/services/settings.service';
import { useIsForeground } from './useIsActive';

/** Keeps the theme and the language in step with settings, before anything is painted. */
export function useApplySettings(settings: SettingsService) {
  const appearance = useStore(settings.store, (state) => state.appearance);
  const language = useStore(settings.store, (state) => state.language);
  // The phone's own language can change while the app is in the background.
  const isForeground = useIsForeground();

  useLayoutEffect(() => Uniwind.setTheme(appearance), [appearance]);

  useLayoutEffect(() => {
    const currentLanguage = settings.getLanguage();
    if (i18n.language !== currentLanguage) void i18n.changeLanguage(currentLanguage);
  }, [settings, language, isForeground]);
}
