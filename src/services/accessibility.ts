import { AccessibilityInfo, type HostInstance, Platform } from 'react-native';

/** High contrast is "Increase Contrast" on iOS, and "High contrast text" on Android. */
export type AccessibilityService = {
  isHighContrastEnabled(): Promise<boolean>;
  /** Returns a function that removes the listener. */
  subscribeToHighContrast(listener: (isEnabled: boolean) => void): () => void;
  /** Moves the screen reader's focus to `view`. */
  focusView(view: HostInstance): void;
};

const IS_IOS = Platform.OS === 'ios';

export const deviceAccessibility: AccessibilityService = {
  isHighContrastEnabled: () =>
    IS_IOS
      ? AccessibilityInfo.isDarkerSystemColorsEnabled()
      : AccessibilityInfo.isHighTextContrastEnabled(),
  subscribeToHighContrast(listener) {
    const eventName = IS_IOS ? 'darkerSystemColorsChanged' : 'highTextContrastChanged';
    const subscription = AccessibilityInfo.addEventListener(eventName, listener);
    return () => subscription.remove();
  },
  focusView: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
