import { interpolatePoint } from '@/lib/geometry/point';
import { getCrossProduct, getSignedArea } from '@/lib/geometry/polygon';
import type { Point, Quad } from '@/models/geometry';

/** Returns the part of `polygon` on the inner side of a clockwise edge (Sutherland-Hodgman). */
function clipPolygon(polygon: Point[], edgeStart: Point, edgeEnd: Point): Point[] {
  return polygon.flatMap((point, index) => {
    const nextPoint = polygon[(index + 1) % polygon.length];
    const depth = getCrossProduct(edgeStart, edgeEnd, point);
    const nextDepth = getCrossProduct(edgeStart, edgeEnd, nextPoint);
    const points = depth >= 0 ? [point] : [];
    if (depth * nextDepth < 0)
      points.push(interpolatePoint(point, nextPoint, depth / (depth - nextDepth)));
    return points;
  });
}

/** Both quads must be convex and clockwise. */
export function getIntersectionOverUnion(first: Quad, second: Quad): number {
  const intersection = second.reduce<Point[]>(
    (polygon, corner, index) => clipPolygon(polygon, corner, second[(index + 1) % 4]),
    first,
  );
  const area = getSignedArea(intersection);
  return area / (getSignedArea(first) + getSignedArea(second) - area);
}
