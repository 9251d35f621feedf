import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** "Increase Contrast" on iOS, and "High contrast text" on Android. */
const SYSTEM_SETTING = Platform.select({
  ios: {
    eventName: 'darkerSystemColorsChanged',
    isEnabled: () => AccessibilityInfo.isDarkerSystemColorsEnabled(),
  },
  android: {
    eventName: 'highTextContrastChanged',
    isEnabled: () => AccessibilityInfo.isHighTextContrastEnabled(),
  },
} as const);

export function useSystemHighContrast(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    if (!SYSTEM_SETTING) return;
    SYSTEM_SETTING.isEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener(SYSTEM_SETTING.eventName, setIsEnabled);
    return () => subscription.remove();
  }, []);

  return isEnabled;
}
