import { type AppStateService, deviceAppState } from '@/services/app-state';
import { showSystemDialog } from './system-dialog';

/** react-native-web reports the tab's visibility as the app state, but cannot open settings. */
export const browserAppState: AppStateService = {
  ...deviceAppState,
  async openSystemSettings() {
    await showSystemDialog('Simulated settings', 'A phone opens its settings here.', ['Close']);
  },
};
