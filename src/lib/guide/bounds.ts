import type { Point } from '@/models/geometry';

/** An axis-aligned rectangle, by its centre and half extents. */
export type Bounds = Point & { halfWidth: number; halfHeight: number };

export function getBounds(points: readonly Point[]): Bounds {
  let left = Infinity;
  let right = -Infinity;
  let top = Infinity;
  let bottom = -Infinity;
  for (const { x, y } of points) {
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
  }
  return {
    x: (left + right) / 2,
    y: (top + bottom) / 2,
    halfWidth: (right - left) / 2,
    halfHeight: (bottom - top) / 2,
  };
}

/** Returns the distance from `point` to the nearest edge, which is negative outside `bounds`. */
export function getInset(bounds: Bounds, point: Point): number {
  return Math.min(
    bounds.halfWidth - Math.abs(point.x - bounds.x),
    bounds.halfHeight - Math.abs(point.y - bounds.y),
  );
}

/** Returns the length inside `bounds` of a line through its centre at `angle`. */
export function getChordLength(bounds: Bounds, angle: number): number {
  return (
    2 *
    Math.min(
      bounds.halfWidth / Math.abs(Math.cos(angle)),
      bounds.halfHeight / Math.abs(Math.sin(angle)),
    )
  );
}

export function getArea(bounds: Bounds): number {
  return 4 * bounds.halfWidth * bounds.halfHeight;
}

export type Axis = 'x' | 'y';

const HALF_EXTENT_KEYS = { x: 'halfWidth', y: 'halfHeight' } as const;

export function getExtent(bounds: Bounds, axis: Axis): number {
  return 2 * bounds[HALF_EXTENT_KEYS[axis]];
}

export function getShorterAxis(bounds: Bounds): Axis {
  return bounds.halfWidth < bounds.halfHeight ? 'x' : 'y';
}

/** Returns a part of length `extent` at the `side` (-1 or 1) of `axis`, and the rest beyond `gap`. */
export function splitBounds(
  bounds: Bounds,
  axis: Axis,
  side: number,
  extent: number,
  gap: number,
): [Bounds, Bounds] {
  const totalExtent = getExtent(bounds, axis);
  const createPart = (partSide: number, partExtent: number) => ({
    ...bounds,
    [axis]: bounds[axis] + (partSide * (totalExtent - partExtent)) / 2,
    [HALF_EXTENT_KEYS[axis]]: partExtent / 2,
  });
  return [createPart(side, extent), createPart(-side, totalExtent - extent - gap)];
}
