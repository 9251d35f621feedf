import type { KeyValueStore } from '@/services/key-value-store';

export function createMemoryKeyValueStore(values = new Map<string, string>()): KeyValueStore {
  return {
    get: (key) => values.get(key),
    set: (key, value) => values.set(key, value),
    delete: (key) => values.delete(key),
    listKeys: () => Array.from(values.keys()),
    eraseAll: () => values.clear(),
  };
}
