import { Appearance } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { THEMES } from './themes';

type Themes = typeof THEMES;

declare module 'react-native-unistyles' {
  export interface UnistylesThemes extends Themes {}
}

StyleSheet.configure({
  themes: THEMES,
  settings: { initialTheme: () => (Appearance.getColorScheme() === 'light' ? 'light' : 'dark') },
});
