import { modelName } from 'expo-device';
import { getLocales } from 'expo-localization';
import type { PhoneInfo } from '@/types/device.types';
import appConfig from '../../app.json';

export function createPhoneInfo(): PhoneInfo {
  return {
    model: modelName ?? '',
    appVersion: appConfig.expo.version,
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    getRegionCode: () => getLocales()[0].regionCode,
  };
}
