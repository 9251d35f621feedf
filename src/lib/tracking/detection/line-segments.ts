import type { Point } from '@/models/geometry';
import type { EdgeMap, EdgePoint } from './edge-points';
import { fitLine, getPointOnLine, getPositionOnLine, type Line } from './line';

export type LineSegment = { line: Line; start: Point; end: Point; length: number; points: Point[] };

const MIN_POINT_COUNT = 4;

/** A point joins a segment when their normals differ by less than about 25°. */
const MIN_NORMAL_COSINE = 0.9;

/** Removes the connected points that share the direction of `seed` from `grid`, and returns them. */
function extractRegion(seed: EdgePoint, grid: (EdgePoint | null)[], neighborOffsets: number[]) {
  const region = [seed];
  grid[seed.cellIndex] = null;
  let sumX = seed.normalX;
  let sumY = seed.normalY;
  for (let index = 0; index < region.length; index++) {
    const { cellIndex } = region[index];
    const minAlignment = MIN_NORMAL_COSINE * Math.sqrt(sumX * sumX + sumY * sumY);
    for (let offsetIndex = 0; offsetIndex < 8; offsetIndex++) {
      const neighbor = grid[cellIndex + neighborOffsets[offsetIndex]];
      if (!neighbor) continue;
      const alignment = neighbor.normalX * sumX + neighbor.normalY * sumY;
      const sign = alignment < 0 ? -1 : 1;
      if (sign * alignment < minAlignment) continue;
      sumX += sign * neighbor.normalX;
      sumY += sign * neighbor.normalY;
      grid[neighbor.cellIndex] = null;
      region.push(neighbor);
    }
  }
  return region;
}

function createSegment(points: Point[]): LineSegment {
  const line = fitLine(points);
  const positions = points.map((point) => getPositionOnLine(line, point));
  const startPosition = Math.min(...positions);
  const endPosition = Math.max(...positions);
  return {
    line,
    start: getPointOnLine(line, startPosition),
    end: getPointOnLine(line, endPosition),
    length: endPosition - startPosition,
    points,
  };
}

/** Groups neighbouring edge points of one direction into straight segments. */
export function findLineSegments({ width, height, points }: EdgeMap): LineSegment[] {
  const grid = new Array<EdgePoint | null>(width * height).fill(null);
  for (const point of points) grid[point.cellIndex] = point;
  const neighborOffsets = [-1, 1, -width, width, -width - 1, -width + 1, width - 1, width + 1];

  const segments: LineSegment[] = [];
  for (const point of points) {
    if (!grid[point.cellIndex]) continue;
    const region = extractRegion(point, grid, neighborOffsets);
    if (region.length >= MIN_POINT_COUNT) segments.push(createSegment(region));
  }
  return segments;
}
