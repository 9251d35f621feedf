import { getDistance } from '@/lib/geometry/point';
import { mapQuad } from '@/lib/geometry/quad';
import type { Quad } from '@/models/geometry';

export function scaleCorners(corners: Quad, factor: number): Quad {
  return mapQuad(corners, ({ x, y }) => ({ x: x * factor, y: y * factor }));
}

/** Returns the largest distance between corners of the same index. */
export function getMaxCornerDistance(first: Quad, second: Quad): number {
  return Math.max(...first.map((corner, index) => getDistance(corner, second[index])));
}

/** Returns the cyclic order of `corners` that lies nearest to `reference`. */
export function matchCornerOrder(corners: Quad, reference: Quad): Quad {
  const orders = corners.map((_, shift) =>
    mapQuad(corners, (_, index) => corners[(index + shift) % 4]),
  );
  const errors = orders.map((order) =>
    order.reduce((sum, corner, index) => sum + getDistance(corner, reference[index]) ** 2, 0),
  );
  return orders[errors.indexOf(Math.min(...errors))];
}
