import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useUnistyles } from 'react-native-unistyles';

export function useNavigationTheme(): Theme {
  const { isDark, colors } = useUnistyles().theme;

  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accentText,
      background: colors.background,
      card: colors.background,
      text: colors.textPrimary,
      border: colors.border,
      notification: colors.accent,
    },
  };
}
