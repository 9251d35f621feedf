import type { Random } from '@/lib/random';
import type { Point } from '@/models/geometry';
import type { Bounds } from '../bounds';

/** In square layout units: an upright A-series sheet is 1000 units wide. */
const SHEET_AREA = 1000 * 1000 * Math.SQRT2;
const MARGIN_FRACTION = 0.08;
/** Covers half the width of a stroke, and the bulge of a spline between its points. */
const MARGIN_TOLERANCE = 20;

export function getSheetWidth(paperAspect: number): number {
  return Math.sqrt(SHEET_AREA * paperAspect);
}

/** Returns the part of the sheet inside its margin. */
export function getDrawingArea(paperAspect: number): Bounds {
  const halfWidth = getSheetWidth(paperAspect) * (0.5 - MARGIN_FRACTION);
  return {
    x: 0,
    y: 0,
    halfWidth: halfWidth - MARGIN_TOLERANCE,
    halfHeight: halfWidth / paperAspect - MARGIN_TOLERANCE,
  };
}

/** Returns a random point of `panel`, at least `inset` from its edges where there is room. */
export function pickPoint(panel: Bounds, inset: number, random: Random): Point {
  return {
    x: panel.x + Math.max(0, panel.halfWidth - inset) * random.getNumber(-1, 1),
    y: panel.y + Math.max(0, panel.halfHeight - inset) * random.getNumber(-1, 1),
  };
}
