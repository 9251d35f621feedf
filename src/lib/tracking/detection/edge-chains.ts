import type { Point } from '@/models/geometry';
import type { LogColor } from '../log-color';
import type { EdgeMap, EdgePoint } from './edge-points';
import { fitLine, getDistanceToLine } from './line';

/** Noise produces many chains shorter than this. */
const MIN_POINT_COUNT = 4;

/** A point joins a chain when their normals differ by less than about 21°. */
const MIN_NORMAL_COSINE = 0.935;

/** A chain may bow from its chord by this much, and more as it gets longer, since paper curls. */
const MAX_BOW_PX = 1.8;
const MAX_BOW_PER_POINT_PX = 0.03;

type PointGrid = (EdgePoint | null)[];

/** Returns -1 when the colour steps are opposite, so that the normals should be too, and else 1. */
function getRelativePolarity(first: LogColor, second: LogColor): number {
  const product =
    first.luma * second.luma +
    first.blueYellow * second.blueYellow +
    first.redGreen * second.redGreen;
  return product < 0 ? -1 : 1;
}

/** Removes the connected points that share the direction of `seed` from `grid`, and returns them. */
function extractChain(seed: EdgePoint, grid: PointGrid, neighborOffsets: number[]): EdgePoint[] {
  const chain = [seed];
  grid[seed.cellIndex] = null;
  let { x: sumX, y: sumY } = seed.normal;
  let sumLength = 1;
  for (let index = 0; index < chain.length; index++) {
    const { cellIndex, normal, step } = chain[index];
    const orientation = normal.x * sumX + normal.y * sumY < 0 ? -1 : 1;
    for (let offsetIndex = 0; offsetIndex < neighborOffsets.length; offsetIndex++) {
      const neighbor = grid[cellIndex + neighborOffsets[offsetIndex]];
      if (!neighbor) continue;
      const { x, y } = neighbor.normal;
      const sign = orientation * getRelativePolarity(step, neighbor.step);
      if (sign * (x * sumX + y * sumY) < MIN_NORMAL_COSINE * sumLength) continue;
      sumX += sign * x;
      sumY += sign * y;
      sumLength = Math.sqrt(sumX * sumX + sumY * sumY);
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
      (first, second) =>
        (first.x - second.x) * seed.normal.y - (first.y - second.y) * seed.normal.x,
    );
    chains.push(...splitAtBends(chain));
  }
  return chains;
}
