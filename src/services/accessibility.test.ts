import { AccessibilityInfo, Platform } from 'react-native';
import { deviceAccessibility } from './accessibility';

it('reads the high contrast setting of the current platform', async () => {
  AccessibilityInfo.isDarkerSystemColorsEnabled.mockResolvedValue(Platform.OS === 'ios');
  AccessibilityInfo.isHighTextContrastEnabled.mockResolvedValue(Platform.OS === 'android');

  expect(await deviceAccessibility.isHighContrastEnabled()).toBe(true);
});

it('subscribes to the high contrast event of the current platform', () => {
  const listener = jest.fn();

  deviceAccessibility.subscribeToHighContrast(listener);

  expect(AccessibilityInfo.addEventListener).toHaveBeenCalledWith(
    Platform.select({ ios: 'darkerSystemColorsChanged', android: 'highTextContrastChanged' }),
    listener,
  );
});
