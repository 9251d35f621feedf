import { useSyncExternalStore } from 'react';
import type { AppStatus } from '@/services/app-state';
import { useServices } from '@/services/services';

export function useAppStatus(): AppStatus {
  const { appState } = useServices();
  return useSyncExternalStore(appState.subscribe, appState.getStatus);
}
