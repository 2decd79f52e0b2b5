import { createStore } from 'zustand/vanilla';
import type { KeyValueStore } from '@/types/storage.types';

const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'formatVersion';

/** True when a later release wrote the store. */
export function hasNewerFormat(keyValueStore: KeyValueStore): boolean {
  return Number(keyValueStore.getString(FORMAT_VERSION_KEY)) > FORMAT_VERSION;
}

export type JsonStore = ReturnType<typeof openJsonStore>;

/**
 * Validated JSON values over keyValueStore. A value that fails validation is left in place and its key is
 * reported. Throws, before any write, when the store has a newer format.
 */
export function openJsonStore(keyValueStore: KeyValueStore) {
  if (hasNewerFormat(keyValueStore)) throw new Error(`The stored formatVersion exceeds ${FORMAT_VERSION}`);

  let hasVersionKey = keyValueStore.getString(FORMAT_VERSION_KEY) !== undefined;
  const unreadableKeys = new Set<string>();
  const unreadableCountStore = createStore(() => 0);

  function clearUnreadableKey(key: string) {
    if (unreadableKeys.delete(key)) unreadableCountStore.setState(unreadableKeys.size);
  }

  return {
    /** The keys at the time of opening. Listing copies every key, so it is done once. */
    initialKeys: keyValueStore.listKeys(),
    unreadableCountStore,

    /** True for an unreadable value too. */
    hasKey: (key: string) => keyValueStore.getString(key) !== undefined,

    /** Returns undefined when key is absent, its value is not JSON, or parseValue throws. */
    readValue: <Value>(key: string, parseValue: (json: unknown) => Value): Value | undefined => {
      const text = keyValueStore.getString(key);
      if (text === undefined) return undefined;

      try {
        return parseValue(JSON.parse(text));
      } catch {
        unreadableKeys.add(key);
        // Payloads are read during render, where subscribers must not be notified.
        queueMicrotask(() => unreadableCountStore.setState(unreadableKeys.size));
        return undefined;
      }
    },

    writeValue: (key: string, value: unknown) => {
      if (!hasVersionKey) {
        keyValueStore.setString(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
        hasVersionKey = true;
      }
      keyValueStore.setString(key, JSON.stringify(value));
      clearUnreadableKey(key);
    },

    deleteValue: (key: string) => {
      keyValueStore.deleteKey(key);
      clearUnreadableKey(key);
    },

    deleteAllValues: () => {
      keyValueStore.deleteStore();
      hasVersionKey = false;
      unreadableKeys.clear();
      unreadableCountStore.setState(0);
    },
  };
}
