import { getSum } from '@/lib/collections';
import { RADIANS_PER_DEGREE } from '@/lib/geometry/number';
import { getDistance } from '@/lib/geometry/point';
import type { Point } from '@/models/geometry';
import { type Bounds, getArea } from '../bounds';
import { getMarkBounds } from '../marks';
import { getAngle, getAngleDifference, ORIGIN } from '../math';
import { getCenterOfMass, type PlacedElement } from './layout-state';

// Lengths are in layout units.
const MIN_STROKE_LENGTH = 32;
const MIN_TURN_RADIUS = 8;
/** Rounding to integers would put a kink between closer points. */
const MIN_POINT_SPACING = 3;
/** A spline shows a corner where its points turn by more than this. */
const MAX_TURN_ANGLE = 75 * RADIANS_PER_DEGREE;
const MIN_DOMINANT_OFFSET = 70;
/** The furthest that the centre of mass may lie from the centre, as a share of the way to the margin. */
const MAX_IMBALANCE = 0.24;

function isTraceableStroke(points: Point[]): boolean {
  let previousAngle = getAngle(points[0], points[1]);
  let previousLength = getDistance(points[0], points[1]);
  let totalLength = previousLength;
  for (let index = 2; index < points.length; index += 1) {
    const angle = getAngle(points[index - 1], points[index]);
    const length = getDistance(points[index - 1], points[index]);
    const turn = Math.abs(getAngleDifference(previousAngle, angle));
    const radius = Math.sqrt(previousLength * length) / turn;
    if (turn > MAX_TURN_ANGLE || radius < MIN_TURN_RADIUS || length < MIN_POINT_SPACING) {
      return false;
    }
    previousAngle = angle;
    previousLength = length;
    totalLength += length;
  }
  return totalLength >= MIN_STROKE_LENGTH;
}

/** Returns false when a stroke has a cusp or is shorter than `MIN_STROKE_LENGTH`. */
export function isTraceable({ marks }: PlacedElement): boolean {
  return marks.every((mark) => mark.kind !== 'stroke' || isTraceableStroke(mark.points));
}

export function isOffCenter({ bounds }: PlacedElement): boolean {
  return getDistance(ORIGIN, bounds) >= MIN_DOMINANT_OFFSET;
}

/** Returns false when the elements cluster in one part of `area`. Larger elements must span more of it. */
export function isBalanced(elements: PlacedElement[], area: Bounds): boolean {
  const coverage = getSum(elements, (element) => element.area) / getArea(area);
  const minSpan = Math.min(0.86, 0.87 * Math.sqrt(coverage));
  const bounds = getMarkBounds(elements.flatMap((element) => element.marks));
  const centerOfMass = getCenterOfMass(elements);
  return (
    bounds.halfWidth >= minSpan * area.halfWidth &&
    bounds.halfHeight >= minSpan * area.halfHeight &&
    Math.abs(centerOfMass.x) <= MAX_IMBALANCE * area.halfWidth &&
    Math.abs(centerOfMass.y) <= MAX_IMBALANCE * area.halfHeight
  );
}
