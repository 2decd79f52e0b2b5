import { mapValues } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { resolveLanguage } from '@/lib/format/resolveLanguage';
import type { Device } from '@/types/device.types';
import { settingsSchema, type Settings } from '@/types/settings.types';
import { IMAGES_DIRECTORY } from './storage/directories';
import type { JsonStore } from './storage/jsonStore';

/** One key per setting, so an unreadable value affects only that setting. */
const SETTING_KEY_PREFIX = 'setting:';

export type SettingsService = ReturnType<typeof createSettingsService>;

export function createSettingsService(
  jsonStore: JsonStore,
  { phoneInfo, fileStore }: Pick<Device, 'phoneInfo' | 'fileStore'>,
) {
  const storedSettings = mapValues(settingsSchema.shape, (schema, name) =>
    jsonStore.readValue(SETTING_KEY_PREFIX + name, (json) => schema.parse(json)),
  );
  const store = createStore(() => settingsSchema.parse(storedSettings));

  function updateSetting<Name extends keyof Settings>(name: Name, value: Settings[Name]) {
    const settings = settingsSchema.parse({ ...store.getState(), [name]: value });
    // Stored images have their labels in the previous language.
    if (name === 'language') fileStore.deleteDirectory(IMAGES_DIRECTORY);
    jsonStore.writeValue(SETTING_KEY_PREFIX + name, settings[name]);
    store.setState({ [name]: settings[name] });
  }

  return {
    store,
    updateSetting,
    getLanguage: () => store.getState().language ?? resolveLanguage(phoneInfo.getLanguageTags()),
    /** Restores the defaults in memory after the backing store was deleted. */
    resetState: () => store.setState(settingsSchema.parse({})),
  };
}
