import chroma from 'chroma-js';
import { THEMES } from './themes';

const WCAG_AA_CONTRAST = 4.5;
const WCAG_AAA_CONTRAST = 7;

const TEXT_COLOR_NAMES = ['textPrimary', 'textSecondary', 'accentText', 'danger'];
const SURFACE_COLOR_NAMES = ['background', 'cardBackground', 'cardHighlight', 'sheetBackground'];
const COLOR_PAIRS = [
  ...TEXT_COLOR_NAMES.flatMap((text) => SURFACE_COLOR_NAMES.map((surface) => [text, surface])),
  ['textOnAccent', 'accent'],
  ['guideStroke', 'paperBackground'],
];

it.each([
  ['dark', WCAG_AA_CONTRAST],
  ['light', WCAG_AA_CONTRAST],
  ['darkHighContrast', WCAG_AAA_CONTRAST],
  ['lightHighContrast', WCAG_AAA_CONTRAST],
])('gives all text in the %s theme a contrast of at least %d', (themeName, minimumContrast) => {
  const { colors } = THEMES[themeName];

  const failingPairs = COLOR_PAIRS.filter(
    ([text, surface]) => chroma.contrast(colors[text], colors[surface]) < minimumContrast,
  );

  expect(failingPairs).toEqual([]);
});

it.each(Object.keys(THEMES))('gives the %s theme a shadow that is not transparent', (themeName) => {
  expect(chroma(THEMES[themeName].colors.shadow).alpha()).toBeGreaterThan(0);
});
