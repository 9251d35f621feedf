import { AppState, type AppStateStatus, Linking } from 'react-native';

/**
 * 'inactive' occurs on iOS only: in the app switcher, during a call and under system prompts.
 * Android reports 'background' under any other activity, a permission prompt included.
 */
export type AppStatus = 'active' | 'inactive' | 'background';

export type AppStateService = {
  /** At launch this can be 'inactive' or 'background', with a change to 'active' to follow. */
  getStatus(): AppStatus;
  /** A status can be reported twice in a row. Returns a function that removes the listener. */
  subscribe(listener: (status: AppStatus) => void): () => void;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
};

function mapAppStatus(status: AppStateStatus): AppStatus {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const deviceAppState: AppStateService = {
  getStatus: () => mapAppStatus(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(mapAppStatus(status)),
    );
    return () => subscription.remove();
  },
  openSystemSettings: () => Linking.openSettings(),
};
