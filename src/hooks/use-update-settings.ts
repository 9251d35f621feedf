import { useCallback } from 'react';
import type { Settings } from '@/models/settings';
import { useStores } from '@/store/stores';
import { useGuardedWrite } from './use-guarded-write';

/** Returns a function that stores changed settings and reports success. */
export function useUpdateSettings() {
  const { settingsStore } = useStores();
  const runGuardedWrite = useGuardedWrite();

  return useCallback(
    (changes: Partial<Settings>) =>
      runGuardedWrite(() => settingsStore.getState().updateSettings(changes)),
    [settingsStore, runGuardedWrite],
  );
}
