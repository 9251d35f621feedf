import { createStore } from 'zustand/vanilla';
import type { AppStatus } from '@/services/app-state';
import type { Services } from '@/services/services';

/** A person can leave the phone from a system screen, so its exemption from the lock expires. */
const SYSTEM_SCREEN_TIMEOUT_MS = 3 * 60_000;

type LockState = {
  appStatus: AppStatus;
  isLocked: boolean;
  /** False until the first unlock after launch. */
  hasUnlocked: boolean;
  /** 'pending' asks for one automatic prompt, as soon as the app is active. */
  promptStatus: 'pending' | 'open' | 'closed' | 'failed';
  setAppStatus(appStatus: AppStatus): void;
  requestUnlock(promptMessage: string): Promise<void>;
  /** Runs a call that opens a system screen, without that screen locking the app. */
  runSystemScreen<Result>(openScreen: () => Promise<Result>): Promise<Result>;
};

type LockOptions = {
  isLockEnabled(): boolean;
  /** Whether a picker, share sheet or permission prompt puts the app in the background. */
  areSystemScreensExternal: boolean;
};

export type LockStore = ReturnType<typeof createLockStore>;

export function createLockStore(
  services: Pick<Services, 'appState' | 'clock' | 'deviceAuthentication'>,
  { isLockEnabled, areSystemScreensExternal }: LockOptions,
) {
  let openSystemScreenCount = 0;
  let exemptionStartMs: number | null = null;

  // The monotonic clock stops while the phone sleeps, so the timeout uses the wall clock.
  const getTimeMs = () => Date.parse(services.clock.getTimestamp());

  /** Starts or ends an exemption for `appStatus`, and returns whether that status locks the app. */
  function checkStatusChange(appStatus: AppStatus): boolean {
    if (appStatus === 'background') {
      if (!areSystemScreensExternal || openSystemScreenCount === 0) return true;
      exemptionStartMs ??= getTimeMs();
    }
    if (appStatus !== 'active' || exemptionStartMs === null) return false;

    const exemptionDurationMs = Math.abs(getTimeMs() - exemptionStartMs);
    exemptionStartMs = null;
    return exemptionDurationMs > SYSTEM_SCREEN_TIMEOUT_MS;
  }

  return createStore<LockState>()((set, get) => ({
    appStatus: services.appState.getStatus(),
    isLocked: isLockEnabled(),
    hasUnlocked: !isLockEnabled(),
    promptStatus: isLockEnabled() ? 'pending' : 'closed',

    setAppStatus(appStatus) {
      const shouldLock = checkStatusChange(appStatus) && isLockEnabled();
      set(shouldLock ? { appStatus, isLocked: true, promptStatus: 'pending' } : { appStatus });
    },

    async requestUnlock(promptMessage) {
      if (get().promptStatus === 'open') return;
      set({ promptStatus: 'open' });
      const result = await get()
        .runSystemScreen(() => services.deviceAuthentication.authenticateUser(promptMessage))
        .catch(() => 'failed');

      // The app locked again while the prompt was open, so `result` is stale.
      if (get().promptStatus !== 'open') return;

      // Removing the device passcode requires it, and without one no attempt could ever succeed.
      if (result === 'authenticated' || result === 'noPasscode') {
        set({ isLocked: false, hasUnlocked: true, promptStatus: 'closed' });
      } else {
        set({ promptStatus: result === 'failed' ? 'failed' : 'closed' });
      }
    },

    async runSystemScreen(openScreen) {
      openSystemScreenCount += 1;
      try {
        return await openScreen();
      } finally {
        openSystemScreenCount -= 1;
      }
    },
  }));
}
