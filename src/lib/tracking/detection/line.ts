import type { Point } from '@/models/geometry';

/** An infinite line through (`x`, `y`), with a unit direction. */
export type Line = Point & { directionX: number; directionY: number };

/** Returns the signed distance along `line` from its origin to the projection of `point`. */
export function getPositionOnLine(line: Line, point: Point): number {
  return (point.x - line.x) * line.directionX + (point.y - line.y) * line.directionY;
}

export function getDistanceToLine(line: Line, point: Point): number {
  return Math.abs((point.x - line.x) * line.directionY - (point.y - line.y) * line.directionX);
}

export function getPointOnLine(line: Line, position: number): Point {
  return { x: line.x + position * line.directionX, y: line.y + position * line.directionY };
}

/** Returns the sine of the clockwise angle from `first` to `second`. */
export function getAngleSine(first: Line, second: Line): number {
  return first.directionX * second.directionY - first.directionY * second.directionX;
}

/** Returns the position on `line` at which `other` crosses it. */
export function getCrossingPosition(line: Line, other: Line): number {
  const offset = (other.x - line.x) * other.directionY - (other.y - line.y) * other.directionX;
  return offset / getAngleSine(line, other);
}

/** Returns the total least squares line through `points`. */
export function fitLine(points: readonly Point[]): Line {
  let sumX = 0;
  let sumY = 0;
  let sumXY = 0;
  let sumSquareDifference = 0;
  for (const { x, y } of points) {
    sumX += x;
    sumY += y;
    sumXY += x * y;
    sumSquareDifference += x * x - y * y;
  }
  const x = sumX / points.length;
  const y = sumY / points.length;
  const covariance = sumXY / points.length - x * y;
  const varianceDifference = sumSquareDifference / points.length - (x * x - y * y);
  const angle = Math.atan2(2 * covariance, varianceDifference) / 2;
  return { x, y, directionX: Math.cos(angle), directionY: Math.sin(angle) };
}
