import type { LogColor } from './log-color';

/** The colours on the two sides of an edge. On a clockwise outline, the inner side is the right. */
export type EdgeColors = { innerColor: LogColor; outerColor: LogColor };

/** Uneven light can change a surface's `luma` by this much, so that much counts for little. */
const SHADING_LUMA_RANGE = 120;
const SHADING_WEIGHT = 0.25;

/** A surface's colour may vary by this many units, plus this fraction of its edge's contrast. */
const BASE_TOLERANCE = 8;
const CONTRAST_TOLERANCE = 0.3;

export function getColorDistance(first: LogColor, second: LogColor): number {
  const luma = first.luma - second.luma;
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
  const lumaDifference = Math.abs(first.luma - second.luma);
  const luma = lumaDifference - (1 - SHADING_WEIGHT) * Math.min(lumaDifference, SHADING_LUMA_RANGE);
  const blueYellow = first.blueYellow - second.blueYellow;
  const redGreen = first.redGreen - second.redGreen;
  const squaredDistance = luma * luma + blueYellow * blueYellow + redGreen * redGreen;
  return 1 / (1 + squaredDistance / (tolerance * tolerance));
}

export function interpolateColor(from: LogColor, to: LogColor, fraction: number): LogColor {
  return {
    luma: from.luma + (to.luma - from.luma) * fraction,
    blueYellow: from.blueYellow + (to.blueYellow - from.blueYellow) * fraction,
    redGreen: from.redGreen + (to.redGreen - from.redGreen) * fraction,
  };
}
