import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

/** 'noPasscode' means that the device has no screen lock, so no attempt can succeed. */
export type AuthenticationResult = 'authenticated' | 'cancelled' | 'failed' | 'noPasscode';

export type DeviceAuthentication = {
  hasPasscode(): Promise<boolean>;
  /** Accepts biometrics or the device passcode. The prompt can take the app out of 'active'. */
  authenticateUser(promptMessage: string): Promise<AuthenticationResult>;
};

const CANCELLATION_ERRORS = ['user_cancel', 'system_cancel', 'app_cancel'];

/** `isEnrolledAsync` would report biometrics only. */
async function hasPasscode(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

export const deviceAuthentication: DeviceAuthentication = {
  hasPasscode,
  async authenticateUser(promptMessage) {
    const result = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
    if (result.success) return 'authenticated';
    if (CANCELLATION_ERRORS.includes(result.error)) return 'cancelled';
    // The error is ambiguous: 'not_enrolled' is no passcode on Android, and no biometrics on iOS.
    return (await hasPasscode()) ? 'failed' : 'noPasscode';
  },
};
