import type { LogColor } from './log-color';

/** The colours on the two sides of an edge. On a clockwise outline, the inner side is the right. */
export type EdgeColors = { innerColor: LogColor; outerColor: LogColor };

/** Uneven light changes a surface's luminance much more than its chroma. */
const SURFACE_LUMA_WEIGHT = 0.25;

/** A surface's colour may vary by this many units, plus this fraction of its edge's contrast. */
const BASE_TOLERANCE = 8;
const CONTRAST_TOLERANCE = 0.3;

export function getColorDistance(first: LogColor, second: LogColor, lumaWeight = 1): number {
  const luma = (first.luma - second.luma) * lumaWeight;
  const blueYellow = first.blueYellow - second.blueYellow;
  const redGreen = first.redGreen - second.redGreen;
  return Math.sqrt(luma * luma + blueYellow * blueYellow + redGreen * redGreen);
}

/**
 * Rates whether two colours show the same surface, beside an edge of the given `contrast`.
 * Returns 1 for equal colours, 0.5 at the tolerance, and nearly 0 far beyond it.
 */
export function getColorSimilarity(first: LogColor, second: LogColor, contrast: number): number {
  const tolerance = BASE_TOLERANCE + CONTRAST_TOLERANCE * contrast;
  const ratio = getColorDistance(first, second, SURFACE_LUMA_WEIGHT) / tolerance;
  return 1 / (1 + ratio * ratio);
}

export function interpolateColor(from: LogColor, to: LogColor, fraction: number): LogColor {
  return {
    luma: from.luma + (to.luma - from.luma) * fraction,
    blueYellow: from.blueYellow + (to.blueYellow - from.blueYellow) * fraction,
    redGreen: from.redGreen + (to.redGreen - from.redGreen) * fraction,
  };
}
