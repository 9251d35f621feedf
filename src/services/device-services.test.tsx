import '@shopify/react-native-skia/jestSetup';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { advanceTime, openTab, pressControl } from '../../test/render-app';

// Under Jest, react-native-mmkv returns an in-memory instance but still imports Nitro.
jest.mock('react-native-nitro-modules', () => ({}));
// jest-expo has no mock of the notification channel module.
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getLastNotificationResponse: () => null,
  cancelAllScheduledNotificationsAsync: async () => {},
  dismissAllNotificationsAsync: async () => {},
}));
// On Android, importing the time picker requires its native module.
jest.mock('@react-native-community/datetimepicker', () => ({}));

/** Evaluates index.ts, and returns the component that it registers. */
function loadRootComponent() {
  const registerComponentSpy = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [, getRootComponent] = registerComponentSpy.mock.calls.find(([name]) => name === 'main');
  return getRootComponent();
}

const RootComponent = loadRootComponent();

async function launchApp() {
  render(<RootComponent />);
  await advanceTime();
}

it('launches from index.ts to the Journal', async () => {
  await launchApp();

  expect(screen.getByLabelText('Journal')).toBeSelected();
});

it('reads a changed setting from the device store after a relaunch', async () => {
  await launchApp();
  await openTab('Settings');
  await pressControl('Quiet timer by default', 'switch');
  screen.unmount();

  await launchApp();
  await openTab('Settings');

  expect(screen.getByRole('switch', { name: 'Quiet timer by default' })).toBeChecked();
});
