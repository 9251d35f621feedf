import type { PermissionResponse } from 'expo';

/** 'blocked' is a permanent denial, which only the system settings can change. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export function getPermissionStatus(response: PermissionResponse): PermissionStatus {
  if (response.granted) return 'granted';
  if (response.status === 'undetermined') return 'undetermined';
  return response.canAskAgain ? 'denied' : 'blocked';
}
