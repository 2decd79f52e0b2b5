import { openSettings, sendIntent } from 'expo-linking';
import { Platform } from 'react-native';
import type { SettingsPage, SystemSettings } from '@/types/device.types';

const ANDROID_INTENT_ACTIONS: Record<Exclude<SettingsPage, 'app'>, string> = {
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
  airplaneMode: 'android.settings.AIRPLANE_MODE_SETTINGS',
  network: 'android.settings.WIRELESS_SETTINGS',
  nfc: 'android.settings.NFC_SETTINGS',
};

export function createSystemSettings(): SystemSettings {
  return {
    // iOS can open only the app's own page. Android rejects an action that the phone does not resolve.
    openPage(page) {
      if (page === 'app' || Platform.OS !== 'android') return openSettings();
      return sendIntent(ANDROID_INTENT_ACTIONS[page]).catch(() => openSettings());
    },
  };
}
