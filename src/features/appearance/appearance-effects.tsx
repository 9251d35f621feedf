import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import i18next from 'i18next';
import { useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';
import { UnistylesRuntime } from 'react-native-unistyles';
import { selectLanguage } from '@/i18n/language';
import { useSetting } from '@/store/stores';
import { THEMES } from '@/styles/themes';

/** Applies the theme and language from Settings and the system to the whole app. */
export function AppearanceEffects() {
  const themePreference = useSetting('theme');
  const systemThemeName = useColorScheme() === 'light' ? 'light' : 'dark';
  const themeName = themePreference === 'system' ? systemThemeName : themePreference;
  const language = selectLanguage(useSetting('language'), useLocales());

  useLayoutEffect(() => {
    UnistylesRuntime.setTheme(themeName);
    UnistylesRuntime.setRootViewBackgroundColor(THEMES[themeName].colors.background);
  }, [themeName]);

  useLayoutEffect(() => {
    if (i18next.language !== language) i18next.changeLanguage(language);
  }, [language]);

  return <StatusBar style={THEMES[themeName].isDark ? 'light' : 'dark'} />;
}
