import type { KeyValueStore } from '@/services/key-value-store';
import type { StorageMap } from './persistent-map';

export function createBrowserKeyValueStore(values: StorageMap<string>): KeyValueStore {
  return {
    get: (key) => values.get(key),
    set: (key, value) => values.set(key, value),
    delete: (key) => values.delete(key),
    listKeys: () => Array.from(values.keys()),
    eraseAll() {
      for (const key of values.keys()) values.delete(key);
    },
  };
}
