import { RADIANS_PER_DEGREE } from '@/lib/geometry/number';
import { getDistance } from '@/lib/geometry/point';
import type { Point } from '@/models/geometry';
import { getAngle, getAngleDifference, movePoint } from '../math';
import { sampleCurve } from './curves';

const MAX_STEP_ANGLE = 55 * RADIANS_PER_DEGREE;
/** The share of an edge that one corner may use, so that two corners never meet. */
const MAX_EDGE_SHARE = 0.42;

function roundCorner(previous: Point, corner: Point, next: Point, maxRadius: number): Point[] {
  const entryAngle = getAngle(previous, corner);
  const turn = getAngleDifference(entryAngle, getAngle(corner, next));
  const tangentLengthPerRadius = Math.tan(Math.abs(turn) / 2);
  const shorterEdge = Math.min(getDistance(previous, corner), getDistance(corner, next));
  const radius = Math.min(maxRadius, (MAX_EDGE_SHARE * shorterEdge) / tangentLengthPerRadius);
  const inwardAngle = entryAngle + (Math.sign(turn) * Math.PI) / 2;
  const entry = movePoint(corner, entryAngle, -radius * tangentLengthPerRadius);
  const center = movePoint(entry, inwardAngle, radius);
  return sampleCurve(
    inwardAngle,
    inwardAngle + turn,
    Math.ceil(Math.abs(turn) / MAX_STEP_ANGLE),
    (angle) => movePoint(center, angle, -radius),
  );
}

/** Replaces each inner vertex of an open path with spline points on a circular arc. */
export function roundPathCorners(path: Point[], radius: number): Point[] {
  return path.flatMap((vertex, index) =>
    index === 0 || index === path.length - 1
      ? vertex
      : roundCorner(path[index - 1], vertex, path[index + 1], radius),
  );
}

/** Joins `edges` end to start into a closed outline, and rounds the ends of each. */
export function joinEdges(edges: Point[][], radius: number): Point[] {
  const outline = edges.flat();
  const corners = edges.flatMap((edge) => [edge[0], edge[edge.length - 1]]);
  const count = outline.length;
  return outline.flatMap((point, index) =>
    corners.includes(point)
      ? roundCorner(
          outline[(index + count - 1) % count],
          point,
          outline[(index + 1) % count],
          radius,
        )
      : point,
  );
}
