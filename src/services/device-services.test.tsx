import '@shopify/react-native-skia/jestSetup';
import { screen } from '@testing-library/react-native';
import { renderApp } from '../../test/render-app';
import { createDeviceServices } from './device-services';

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

it('launches the app on the phone services', async () => {
  await renderApp(createDeviceServices());

  expect(screen.getByLabelText('Prompts')).toBeOnTheScreen();
});
