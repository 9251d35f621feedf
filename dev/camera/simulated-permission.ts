import type { PermissionStatus } from '@/services/permission';

export type SimulatedPermissionOptions = {
  permission?: PermissionStatus;
  /** The user's answer to the system prompt, which is not shown once 'granted' or 'blocked'. */
  permissionAfterRequest?: PermissionStatus;
};

export function createSimulatedPermission({
  permission = 'undetermined',
  permissionAfterRequest = 'granted',
}: SimulatedPermissionOptions) {
  let status = permission;

  return {
    getPermission: async () => status,
    requestPermission: async () => {
      if (status === 'undetermined' || status === 'denied') status = permissionAfterRequest;
      return status;
    },
    /** Changes the permission, as the system settings do. */
    setPermission: (nextStatus: PermissionStatus) => {
      status = nextStatus;
    },
  };
}
