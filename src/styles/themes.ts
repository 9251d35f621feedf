import { PAPER_COLORS, RADII, SIZES, SPACING, TEXT_STYLES } from './tokens';

const darkColors = {
  ...PAPER_COLORS,
  background: '#000000',
  /** `background` at zero opacity, as the start of a fade. */
  transparentBackground: '#00000000',
  cardBackground: '#1C1C1E',
  cardHighlight: '#28282A',
  sheetBackground: '#101012',
  border: '#3A3A3C',
  /** Outlines cards and controls. Visible only in high contrast. */
  outline: '#00000000',
  textPrimary: '#FFFFFF',
  textSecondary: '#A1A1A6',
  accent: '#C09040',
  accentText: '#D2A455',
  textOnAccent: '#050505',
  danger: '#FF6961',
  thumb: '#FFFFFF',
  backdrop: '#000000A6',
  /** Never transparent black: Unistyles drops that colour, and the shadow is then opaque. */
  shadow: '#00000038',
};

type ThemeColors = typeof darkColors;
export type ColorName = keyof ThemeColors;

const lightColors: ThemeColors = {
  ...PAPER_COLORS,
  background: '#FFFFFF',
  transparentBackground: '#FFFFFF00',
  cardBackground: '#F2F2F7',
  cardHighlight: '#F7F7FA',
  sheetBackground: '#FFFFFF',
  border: '#D1D1D6',
  outline: '#00000000',
  textPrimary: '#000000',
  textSecondary: '#636366',
  accent: '#CE8F24',
  accentText: '#8A5A0B',
  textOnAccent: '#050505',
  danger: '#C4261D',
  thumb: '#FFFFFF',
  backdrop: '#00000066',
  shadow: '#3C2A0A38',
};

function createTheme(isDark: boolean, colors: ThemeColors) {
  return { isDark, colors, spacing: SPACING, radii: RADII, sizes: SIZES, text: TEXT_STYLES };
}

export const THEMES = {
  dark: createTheme(true, darkColors),
  light: createTheme(false, lightColors),
  darkHighContrast: createTheme(true, {
    ...darkColors,
    border: '#8E8E93',
    outline: '#AEAEB2',
    textSecondary: '#E0E0E5',
    accent: '#E8B964',
    accentText: '#F2CB85',
    danger: '#FFA39E',
  }),
  lightHighContrast: createTheme(false, {
    ...lightColors,
    border: '#77777C',
    outline: '#48484A',
    textSecondary: '#38383A',
    accent: '#6B4300',
    accentText: '#5E3B00',
    textOnAccent: '#FFFFFF',
    danger: '#96130C',
  }),
};
