import { fitTransform } from '@/lib/geometry/fit-transform';
import { clampNumber } from '@/lib/geometry/number';
import { applyTransform } from '@/lib/geometry/transform';
import type { Point, Transform } from '@/models/geometry';
import { SCALE_RANGE } from '../stage/guide-transform';

/** Two points of the previous layer, in page coordinates. */
export type ReferencePoints = [Point, Point];
export type ReferenceIndex = 0 | 1;

/** From the page's centre, as a fraction of its width and height. */
const DEFAULT_POINT_OFFSET = 0.35;

export function getDefaultReferencePoints(paperAspect: number): ReferencePoints {
  const x = DEFAULT_POINT_OFFSET;
  const y = DEFAULT_POINT_OFFSET / paperAspect;
  return [
    { x: -x, y: -y },
    { x, y },
  ];
}

/**
 * Scales and rotates `overlayTransform` about the other reference point, so that the one at `index`
 * lies on `paperPoint`, or as near to it as `SCALE_RANGE` allows.
 */
export function fitReferencePoint(
  overlayTransform: Transform,
  points: ReferencePoints,
  index: ReferenceIndex,
  paperPoint: Point,
): Transform {
  const pagePivot = points[1 - index];
  const paperPivot = applyTransform(overlayTransform, pagePivot);
  const fit = fitTransform([pagePivot, points[index]], [paperPivot, paperPoint]);
  const scale = clampNumber(fit.scale, SCALE_RANGE.minimum, SCALE_RANGE.maximum);
  const { x, y } = applyTransform({ tx: 0, ty: 0, scale, rotation: fit.rotation }, pagePivot);
  return { tx: paperPivot.x - x, ty: paperPivot.y - y, scale, rotation: fit.rotation };
}
