import { noop } from 'es-toolkit';
import { createMMKV, deleteMMKV, type MMKV } from 'react-native-mmkv';
import type { KeyValueStore } from '@/types/storage.types';

export function createKeyValueStore(storeId: string): KeyValueStore {
  let instance: MMKV | undefined;

  function getInstance(): MMKV {
    // The default strategy discards the whole store after one checksum error.
    instance ??= createMMKV({ id: storeId, recoveryStrategy: 'recover-on-error' });
    return instance;
  }

  return {
    listKeys: () => getInstance().getAllKeys(),
    getString: (key) => getInstance().getString(key),
    setString: (key, value) => getInstance().set(key, value),

    // A removal is appended to the file. When the file cannot grow, remove() fails without throwing.
    deleteKey(key) {
      const store = getInstance();
      store.remove(key);
      if (!store.contains(key)) return;

      store.trim();
      store.remove(key);
      if (store.contains(key)) throw new Error(`MMKV did not remove key ${key}`);
    },

    // clearAll() leaves deleted text in the file.
    deleteStore() {
      if (instance) detachAppStateListeners(instance);
      instance = undefined;
      deleteMMKV(storeId);
    },
  };
}

/**
 * createMMKV adds AppState listeners that call these two methods and cannot be removed. After deleteMMKV they
 * would use the freed native store.
 */
function detachAppStateListeners(instance: MMKV) {
  Object.defineProperties(instance, { checkContentChanged: { value: noop }, trim: { value: noop } });
}
