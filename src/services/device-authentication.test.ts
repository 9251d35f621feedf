import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { deviceAuthentication } from './device-authentication';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

it.each([
  { level: 'NONE', expected: false },
  { level: 'SECRET', expected: true },
  { level: 'BIOMETRIC_STRONG', expected: true },
])('reports hasPasscode $expected at security level $level', async ({ level, expected }) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);

  expect(await deviceAuthentication.hasPasscode()).toBe(expected);
});

it('authenticates with the passcode as a fallback', async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  expect(await deviceAuthentication.authenticateUser('Unlock')).toBe('authenticated');
  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Unlock',
    disableDeviceFallback: false,
  });
});

it.each([
  { error: 'user_cancel', level: 'SECRET', expected: 'cancelled' },
  { error: 'system_cancel', level: 'SECRET', expected: 'cancelled' },
  { error: 'app_cancel', level: 'SECRET', expected: 'cancelled' },
  { error: 'lockout', level: 'SECRET', expected: 'failed' },
  { error: 'not_enrolled', level: 'SECRET', expected: 'failed' },
  { error: 'not_enrolled', level: 'NONE', expected: 'noPasscode' },
  { error: 'passcode_not_set', level: 'NONE', expected: 'noPasscode' },
])('maps $error at security level $level to $expected', async ({ error, level, expected }) => {
  authenticateAsync.mockResolvedValue({ success: false, error });
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);

  expect(await deviceAuthentication.authenticateUser('Unlock')).toBe(expected);
});
