import { getDistance } from '@/lib/geometry/point';
import { getCrossProduct } from '@/lib/geometry/polygon';
import type { Quad } from '@/models/geometry';
import type { Outline } from './measure-outline';

/** Returns the root mean square distance between the sides of two quads, at the outline's samples. */
export function getVisibleDisplacement(from: Quad, to: Quad, outline: Outline): number {
  let weightSum = 0;
  let squareSum = 0;
  outline.forEach((samples, startIndex) => {
    const endIndex = (startIndex + 1) % 4;
    const length = getDistance(from[startIndex], from[endIndex]);
    const startOffset = getCrossProduct(from[startIndex], from[endIndex], to[startIndex]) / length;
    const endOffset = getCrossProduct(from[startIndex], from[endIndex], to[endIndex]) / length;
    for (const { fraction, weight } of samples) {
      weightSum += weight;
      squareSum += weight * (startOffset + (endOffset - startOffset) * fraction) ** 2;
    }
  });
  return Math.sqrt(squareSum / weightSum);
}
