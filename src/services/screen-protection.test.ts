import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { deviceScreenProtection } from './screen-protection';

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

function listCalls() {
  return Object.entries(ScreenCapture)
    .filter(([, value]) => jest.isMockFunction(value))
    .flatMap(([name, { mock }]) => mock.calls.map((parameters) => [name, ...parameters]));
}

it('enables the full blur on iOS and the secure window on Android', async () => {
  await deviceScreenProtection.setEnabled(true);

  expect(listCalls()).toEqual([
    Platform.select({
      ios: ['enableAppSwitcherProtectionAsync', 1],
      android: ['preventScreenCaptureAsync'],
    }),
  ]);
});

it('disables the protection of the current platform', async () => {
  await deviceScreenProtection.setEnabled(false);

  expect(listCalls()).toEqual([
    Platform.select({
      ios: ['disableAppSwitcherProtectionAsync'],
      android: ['allowScreenCaptureAsync'],
    }),
  ]);
});
