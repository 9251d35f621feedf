import { createMMKV, type MMKV } from 'react-native-mmkv';
import type { KeyValueStore } from './key-value-store';

const FILLER_KEY = 'filler';
/** Larger than the memory page (4 or 16 KB) to which `clearAll` truncates the file. */
const FILLER_BYTE_COUNT = 64 * 1024;

export function createDeviceKeyValueStore(): KeyValueStore {
  let instance: MMKV | undefined;

  function getInstance(): MMKV {
    // By default, one corrupt byte discards the whole store. Encryption is left to the operating
    // system, because an encrypted MMKV file can be lost when the app is killed during a write.
    instance ??= createMMKV({ id: 'journal', recoveryStrategy: 'recover-on-error' });
    return instance;
  }

  return {
    get: (key) => getInstance().getString(key),
    set: (key, value) => getInstance().set(key, value),
    delete(key) {
      const mmkv = getInstance();
      // `remove` returns false both for a failure and for a key that does not exist.
      if (!mmkv.remove(key) && mmkv.contains(key)) {
        throw new Error(`MMKV failed to remove key "${key}"`);
      }
    },
    listKeys: () => getInstance().getAllKeys(),
    eraseAll() {
      const mmkv = getInstance();
      // `clearAll` leaves old values readable in the file's first page, so overwrite that page.
      mmkv.clearAll();
      try {
        mmkv.set(FILLER_KEY, '0'.repeat(FILLER_BYTE_COUNT));
      } finally {
        mmkv.clearAll();
      }
      const keyCount = mmkv.getAllKeys().length;
      if (keyCount > 0) throw new Error(`MMKV still holds ${keyCount} keys after clearAll`);
    },
  };
}
