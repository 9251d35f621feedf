import type { Point, Transform } from '@/models/geometry';
import { applyTransform } from './transform';

export function getCentroid(points: readonly Point[]): Point {
  return {
    x: points.reduce((sum, point) => sum + point.x, 0) / points.length,
    y: points.reduce((sum, point) => sum + point.y, 0) / points.length,
  };
}

/**
 * Returns the move, scale and rotation that best map each `source` point to the `target` point of
 * the same index, by least squares. One point, or several that coincide, give only a move.
 */
export function fitTransform(source: readonly Point[], target: readonly Point[]): Transform {
  const sourceCentroid = getCentroid(source);
  const targetCentroid = getCentroid(target);
  let dotSum = 0;
  let crossSum = 0;
  let squaredLengthSum = 0;
  source.forEach((point, index) => {
    const from = { x: point.x - sourceCentroid.x, y: point.y - sourceCentroid.y };
    const to = { x: target[index].x - targetCentroid.x, y: target[index].y - targetCentroid.y };
    dotSum += from.x * to.x + from.y * to.y;
    crossSum += from.x * to.y - from.y * to.x;
    squaredLengthSum += from.x ** 2 + from.y ** 2;
  });

  const scale = squaredLengthSum > 0 ? Math.hypot(dotSum, crossSum) / squaredLengthSum : 1;
  const rotation = Math.atan2(crossSum, dotSum);
  const mappedCentroid = applyTransform({ tx: 0, ty: 0, scale, rotation }, sourceCentroid);
  return {
    tx: targetCentroid.x - mappedCentroid.x,
    ty: targetCentroid.y - mappedCentroid.y,
    scale,
    rotation,
  };
}
