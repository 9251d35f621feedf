import { Appearance } from 'react-native';
import type { Settings } from '@/models/settings';

export type AppearanceService = {
  /**
   * Themes what the system draws inside the app, such as dialogs and text selection menus. Unless
   * `theme` is 'system', `useColorScheme` then returns it instead of the device's setting.
   */
  setColorScheme(theme: Settings['theme']): void;
};

export const deviceAppearance: AppearanceService = {
  setColorScheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
