import type { Point } from '@/models/geometry';
import type { EdgeMap, EdgePoint } from './edge-points';
import { fitLine, getDistanceToLine } from './line';

/** Noise produces many chains shorter than this. */
const MIN_POINT_COUNT = 4;

/** A point joins a chain when their normals differ by less than about 21°. */
const MIN_NORMAL_COSINE = 0.935;

/** A chain may bow from its chord by this much, and more as it gets longer, since paper curls. */
const MAX_BOW_PX = 2.2;
const MAX_BOW_PER_POINT_PX = 0.03;

type PointGrid = (EdgePoint | null)[];

/** Removes the connected points that share the direction of `seed` from `grid`, and returns them. */
function extractChain(seed: EdgePoint, grid: PointGrid, neighborOffsets: number[]): EdgePoint[] {
  const chain = [seed];
  grid[seed.cellIndex] = null;
  let sumX = seed.normalX;
  let sumY = seed.normalY;
  for (let index = 0; index < chain.length; index++) {
    const { cellIndex } = chain[index];
    const minAlignment = MIN_NORMAL_COSINE * Math.sqrt(sumX * sumX + sumY * sumY);
    const normalX = sumX;
    const normalY = sumY;
    for (let offsetIndex = 0; offsetIndex < neighborOffsets.length; offsetIndex++) {
      const neighbor = grid[cellIndex + neighborOffsets[offsetIndex]];
      if (!neighbor || neighbor.normalX * normalX + neighbor.normalY * normalY <= minAlignment)
        continue;
      sumX += neighbor.normalX;
      sumY += neighbor.normalY;
      grid[neighbor.cellIndex] = null;
      chain.push(neighbor);
    }
  }
  return chain;
}

/** Splits an ordered chain at its farthest point from the chord until each part is straight. */
function splitAtBends(chain: Point[]): Point[][] {
  if (chain.length < MIN_POINT_COUNT) return [];
  if (chain.length < 2 * MIN_POINT_COUNT) return [chain];
  const chord = fitLine([chain[0], chain[chain.length - 1]]);
  const distances = chain.map((point) => getDistanceToLine(chord, point));
  const bow = Math.max(...distances);
  if (bow < MAX_BOW_PX + MAX_BOW_PER_POINT_PX * chain.length) return [chain];
  const bendIndex = distances.indexOf(bow);
  return [...splitAtBends(chain.slice(0, bendIndex)), ...splitAtBends(chain.slice(bendIndex))];
}

/** Groups neighbouring edge points of one direction into straight chains, ordered end to end. */
export function linkEdgePoints({ width, height, points }: EdgeMap): Point[][] {
  const grid: PointGrid = new Array(width * height).fill(null);
  for (const point of points) grid[point.cellIndex] = point;
  const neighborOffsets = [-1, 1, -width, width, -width - 1, -width + 1, width - 1, width + 1];

  const chains: Point[][] = [];
  for (const seed of points) {
    if (!grid[seed.cellIndex]) continue;
    const chain = extractChain(seed, grid, neighborOffsets);
    if (chain.length < MIN_POINT_COUNT) continue;
    chain.sort(
      (first, second) => (first.x - second.x) * seed.normalY - (first.y - second.y) * seed.normalX,
    );
    chains.push(...splitAtBends(chain));
  }
  return chains;
}
