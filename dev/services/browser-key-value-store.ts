import type { KeyValueStore } from '@/services/key-value-store';

export const browserKeyValueStore: KeyValueStore = {
  get: (key) => localStorage.getItem(key) ?? undefined,
  set: (key, value) => localStorage.setItem(key, value),
  delete: (key) => localStorage.removeItem(key),
  listKeys: () => Object.keys(localStorage),
  eraseAll: () => localStorage.clear(),
};
