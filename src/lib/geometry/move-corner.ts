import type { Point, Quad } from '@/models/geometry';
import { clampNumber } from './number';
import { getDistance, interpolatePoint } from './point';
import { getCrossProduct } from './polygon';
import { mapQuad } from './quad';

/** The least distance from a corner to the diagonal between its neighbours. */
const MIN_CORNER_HEIGHT = 0.04;
const BISECTION_STEP_COUNT = 12;

/** Is positive only for a convex, clockwise quad. */
function getMinCornerHeight(quad: Quad): number {
  const heights = quad.map((corner, index) => {
    const previous = quad[(index + 3) % 4];
    const next = quad[(index + 1) % 4];
    return getCrossProduct(previous, corner, next) / getDistance(previous, next);
  });
  return Math.min(...heights);
}

/**
 * Moves the corner at `index` as far towards `target` as it can go while it stays in the unit square
 * and `quad` stays convex.
 */
export function moveCorner(quad: Quad, index: number, target: Point): Quad {
  const clampedTarget = { x: clampNumber(target.x, 0, 1), y: clampNumber(target.y, 0, 1) };
  const minHeight = Math.min(MIN_CORNER_HEIGHT, getMinCornerHeight(quad));
  const getMovedQuad = (fraction: number) =>
    mapQuad(quad, (corner, cornerIndex) =>
      cornerIndex === index ? interpolatePoint(corner, clampedTarget, fraction) : corner,
    );
  const isValid = (fraction: number) => getMinCornerHeight(getMovedQuad(fraction)) >= minHeight;
  if (isValid(1)) return getMovedQuad(1);

  let validFraction = 0;
  for (let step = 1; step <= BISECTION_STEP_COUNT; step++) {
    if (isValid(validFraction + 2 ** -step)) validFraction += 2 ** -step;
  }
  return getMovedQuad(validFraction);
}
