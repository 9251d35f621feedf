import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

export type ScreenProtection = {
  /**
   * Hides the app's content in the app switcher, until the app is closed. Android also blocks
   * screenshots. iOS blurs only the root view, not a native modal above it.
   */
  setEnabled(isEnabled: boolean): Promise<void>;
};

const MAX_BLUR_INTENSITY = 1;

function setAppSwitcherBlur(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : ScreenCapture.disableAppSwitcherProtectionAsync();
}

function setSecureWindowFlag(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? ScreenCapture.preventScreenCaptureAsync()
    : ScreenCapture.allowScreenCaptureAsync();
}

export const deviceScreenProtection: ScreenProtection = {
  setEnabled: Platform.OS === 'ios' ? setAppSwitcherBlur : setSecureWindowFlag,
};
