/** Each key is the value in units of 4 points. */
export const SPACING = { 1: 4, 2: 8, 3: 12, 4: 16, 5: 20, 6: 24, 8: 32, 10: 40, 12: 48 } as const;

export const RADII = { small: 4, medium: 16, large: 20, full: 999 } as const;

export const SIZES = {
  touchTarget: 44,
  /** On the Canvas, one hand holds a pen. */
  canvasTouchTarget: 56,
  button: 56,
  screenMargin: 24,
  /** Keeps lines readable on a tablet. */
  maxContentWidth: 640,
} as const;

export const DURATIONS_MS = { short: 150, medium: 250, long: 350 } as const;

export const PRESS_SPRING = { damping: 22, stiffness: 420, mass: 0.7 } as const;

export const FONT_FAMILIES = { serif: 'Fraunces', mono: 'SpaceMono' } as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.serif, fontSize: 34, lineHeight: 42, letterSpacing: -0.5 },
  title: { fontFamily: FONT_FAMILIES.serif, fontSize: 28, lineHeight: 35, letterSpacing: -0.5 },
  heading: { fontFamily: FONT_FAMILIES.serif, fontSize: 22, lineHeight: 28 },
  subheading: { fontFamily: FONT_FAMILIES.serif, fontSize: 20, lineHeight: 25 },
  body: { fontSize: 17, lineHeight: 23 },
  callout: { fontSize: 15, lineHeight: 21 },
  caption: { fontSize: 13, lineHeight: 18 },
  footnote: { fontSize: 11, lineHeight: 14 },
  label: {
    fontFamily: FONT_FAMILIES.mono,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} as const;

/** Text in a bar that does not scroll grows only this much, which leaves room for the content. */
export const MAX_TOOLBAR_FONT_SCALE = 1.4;

/** Paper looks the same in every theme. */
export const PAPER_COLORS = { paperBackground: '#F6F1E7', guideStroke: '#2B2A33' };
