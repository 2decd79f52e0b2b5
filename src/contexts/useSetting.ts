import { useStore } from 'zustand';
import type { Settings } from '@/types/settings.types';
import { useFeedback } from './useFeedback';
import { useServices } from './useServices';

/** Like useState for one stored setting. The setter returns false, and shows the cause, when the write fails. */
export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => boolean] {
  const { settings } = useServices();
  const { tryAction } = useFeedback();
  const value = useStore(settings.store, (state) => state[name]);
  return [value, (newValue) => tryAction(() => settings.updateSetting(name, newValue))];
}
