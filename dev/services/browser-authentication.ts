import type { AuthenticationResult, DeviceAuthentication } from '@/services/device-authentication';
import { showSystemDialog } from './system-dialog';

const RESULTS_BY_BUTTON_LABEL = new Map<string, AuthenticationResult>([
  ['Authenticate', 'authenticated'],
  ['Fail', 'failed'],
  ['Cancel', 'cancelled'],
]);

export function createBrowserAuthentication({
  hasPasscode,
}: {
  hasPasscode: boolean;
}): DeviceAuthentication {
  return {
    hasPasscode: async () => hasPasscode,
    async authenticateUser(promptMessage) {
      if (!hasPasscode) return 'noPasscode';

      const buttonLabels = Array.from(RESULTS_BY_BUTTON_LABEL.keys());
      const label = await showSystemDialog('Simulated authentication', promptMessage, buttonLabels);
      return RESULTS_BY_BUTTON_LABEL.get(label) ?? 'cancelled';
    },
  };
}
