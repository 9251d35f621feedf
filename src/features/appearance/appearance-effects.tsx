import { useLocales } from 'expo-localization';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import i18next from 'i18next';
import { useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';
import { ReducedMotionConfig, ReduceMotion } from 'react-native-reanimated';
import { UnistylesRuntime } from 'react-native-unistyles';
import { useIsMotionReduced } from '@/hooks/use-is-motion-reduced';
import { selectLanguage } from '@/i18n/language';
import { useServices } from '@/services/services';
import { useSetting } from '@/store/stores';
import { THEMES } from '@/styles/themes';
import { useSystemHighContrast } from './use-system-high-contrast';

function useThemeName(): keyof typeof THEMES {
  const preference = useSetting('theme');
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const isSystemHighContrast = useSystemHighContrast();
  const isHighContrast = useSetting('isHighContrastEnabled') || isSystemHighContrast;

  const scheme = preference === 'system' ? systemScheme : preference;
  return isHighContrast ? `${scheme}HighContrast` : scheme;
}

/** Applies the theme, motion and language from Settings and the system to the whole app. */
export function AppearanceEffects() {
  const { appearance } = useServices();
  const themePreference = useSetting('theme');
  const themeName = useThemeName();
  const systemBarStyle = THEMES[themeName].isDark ? 'light' : 'dark';
  const isMotionReduced = useIsMotionReduced();
  const language = selectLanguage(useSetting('language'), useLocales());

  useLayoutEffect(() => {
    appearance.setColorScheme(themePreference);
  }, [appearance, themePreference]);

  useLayoutEffect(() => {
    UnistylesRuntime.setTheme(themeName);
    UnistylesRuntime.setRootViewBackgroundColor(THEMES[themeName].colors.background);
  }, [themeName]);

  useLayoutEffect(() => {
    if (i18next.language !== language) i18next.changeLanguage(language);
  }, [language]);

  return (
    <>
      <StatusBar style={systemBarStyle} />
      <NavigationBar style={systemBarStyle} />
      {isMotionReduced && <ReducedMotionConfig mode={ReduceMotion.Always} />}
    </>
  );
}
