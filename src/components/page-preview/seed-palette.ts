import chroma from 'chroma-js';
import { PAPER_COLORS } from '@/styles/tokens';
import { DEFAULT_GUIDE_PALETTE, type GuidePalette } from '../guide-view';

/** The lowest contrast ratio with paper at which a thin line is legible. */
const MIN_STROKE_CONTRAST = 2;
/** The lowest CIEDE2000 difference from paper at which a translucent fill is visible. */
const MIN_REGION_COLOR_DIFFERENCE = 10;
const PALE_REGION_OPACITY = 0.6;
const DARK_REGION_OPACITY = 0.24;

function isVisibleAsStroke(color: string): boolean {
  return chroma.contrast(color, PAPER_COLORS.paperBackground) >= MIN_STROKE_CONTRAST;
}

function isVisibleAsRegion(color: string): boolean {
  return chroma.deltaE(color, PAPER_COLORS.paperBackground) >= MIN_REGION_COLOR_DIFFERENCE;
}

/** Gives a layer's dark colours to strokes and its pale ones to regions. Drops invisible ones. */
export function getSeedPalette(colors: readonly string[]): GuidePalette {
  const darkColors = colors.filter(isVisibleAsStroke);
  const paleColors = colors.filter(
    (color) => !isVisibleAsStroke(color) && isVisibleAsRegion(color),
  );
  const strokeColors = darkColors.length > 0 ? darkColors : DEFAULT_GUIDE_PALETTE.strokeColors;

  if (paleColors.length > 0) {
    return { strokeColors, regionColors: paleColors, regionOpacity: PALE_REGION_OPACITY };
  }
  if (darkColors.length > 0) {
    return { strokeColors, regionColors: darkColors, regionOpacity: DARK_REGION_OPACITY };
  }
  return DEFAULT_GUIDE_PALETTE;
}
