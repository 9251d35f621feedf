import type { Point } from '@/models/geometry';

/** Returns twice the signed area of a triangle: positive when its points run clockwise on screen. */
export function getCrossProduct(origin: Point, first: Point, second: Point): number {
  return (
    (first.x - origin.x) * (second.y - origin.y) - (first.y - origin.y) * (second.x - origin.x)
  );
}

/** Returns a positive area for a clockwise polygon, and a negative area otherwise. */
export function getSignedArea(polygon: readonly Point[]): number {
  let doubledArea = 0;
  for (let index = 2; index < polygon.length; index++) {
    doubledArea += getCrossProduct(polygon[0], polygon[index - 1], polygon[index]);
  }
  return doubledArea / 2;
}

export function isConvexClockwise(polygon: readonly Point[]): boolean {
  const { length } = polygon;
  return polygon.every(
    (point, index) =>
      getCrossProduct(point, polygon[(index + 1) % length], polygon[(index + 2) % length]) > 0,
  );
}
