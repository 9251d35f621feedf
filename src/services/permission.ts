/** 'blocked' is a permanent denial, which only the system settings can change. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';
