import { createRectangleQuad } from '@/lib/geometry/quad';
import type { Point, Quad } from '@/models/geometry';

/** A filled polygon, or a polyline when it has a `strokeWidth`. Lengths are in sheet widths. */
export type Shape = {
  points: Point[];
  color: string;
  opacity?: number;
  strokeWidth?: number;
  /** Gives the shape the soft outline of a shadow. */
  isBlurred?: boolean;
};

/** A position on the desk, with a clockwise rotation in radians. */
export type Placement = Point & { rotation: number };

const ELLIPSE_POINT_COUNT = 28;

export function placePoint({ x, y }: Point, placement: Placement): Point {
  const cosine = Math.cos(placement.rotation);
  const sine = Math.sin(placement.rotation);
  return { x: placement.x + x * cosine - y * sine, y: placement.y + x * sine + y * cosine };
}

export function placeShapes(shapes: Shape[], placement: Placement): Shape[] {
  return shapes.map((shape) => ({
    ...shape,
    points: shape.points.map((point) => placePoint(point, placement)),
  }));
}

export function createRectangle(
  centerX: number,
  centerY: number,
  width: number,
  height: number,
): Quad {
  return createRectangleQuad(
    { x: centerX - width / 2, y: centerY - height / 2 },
    { width, height },
  );
}

export function createEllipse(
  centerX: number,
  centerY: number,
  radiusX: number,
  radiusY = radiusX,
): Point[] {
  return Array.from({ length: ELLIPSE_POINT_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / ELLIPSE_POINT_COUNT;
    return { x: centerX + radiusX * Math.cos(angle), y: centerY + radiusY * Math.sin(angle) };
  });
}

export function createPolyline(...coordinates: [x: number, y: number][]): Point[] {
  return coordinates.map(([x, y]) => ({ x, y }));
}
