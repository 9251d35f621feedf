import { createStores } from '@/store/create-stores';

export function readSettings(services) {
  return createStores(services).settingsStore.getState().settings;
}

/** Call this before `renderApp`. */
export function storeSettings(services, changes) {
  createStores(services).settingsStore.getState().updateSettings(changes);
}
