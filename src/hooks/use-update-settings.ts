import { useCallback } from 'react';
import type { Settings } from '@/models/settings';
import { useStores } from '@/store/stores';
import { useGuardedWrite } from './use-guarded-write';

/** Returns a function that stores changed settings and reports success. */
export function useUpdateSettings() {
  const { settingsStore } = useStores();
  const tryWrite = useGuardedWrite();

  return useCallback(
    (changes: Partial<Settings>) =>
      tryWrite(() => settingsStore.getState().updateSettings(changes)),
    [settingsStore, tryWrite],
  );
}
