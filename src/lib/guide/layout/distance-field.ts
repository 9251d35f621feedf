import type { Point } from '@/models/geometry';
import type { Bounds } from '../bounds';
import type { Circle } from '../marks';

/** The distance to the nearest ink, on a grid, so that a query takes constant time. */
export type DistanceField = {
  addInk(ink: Circle[]): void;
  /** `point` must lie inside the field's area. */
  getDistance(point: Point): number;
  /** Points away from the nearest ink. Its length falls from 1 to 0 midway between two marks. */
  getGradient(point: Point): Point;
};

const CELL_SIZE = 40;
/** Cells on each side of the area, for the gradient's samples and the border. */
const PADDING_CELL_COUNT = 3;
/** Larger distances are reported as this one, which limits the cost of `addInk`. */
const MAX_DISTANCE = 240;
/** Smaller corrections to a node are skipped, which spares the flood fill most repeat visits. */
const UPDATE_TOLERANCE = 4;

export function createDistanceField(area: Bounds): DistanceField {
  const left = area.x - area.halfWidth - PADDING_CELL_COUNT * CELL_SIZE;
  const top = area.y - area.halfHeight - PADDING_CELL_COUNT * CELL_SIZE;
  const columnCount = Math.ceil((2 * (area.x - left)) / CELL_SIZE) + 1;
  const rowCount = Math.ceil((2 * (area.y - top)) / CELL_SIZE) + 1;
  // The outermost nodes stay at 0, so the flood fill stops at them without a range check.
  const distances = new Float64Array(columnCount * rowCount);
  for (let row = 1; row < rowCount - 1; row += 1) {
    distances.fill(MAX_DISTANCE, row * columnCount + 1, (row + 1) * columnCount - 1);
  }

  function getNearestNode({ x, y }: Point): number {
    return Math.round((y - top) / CELL_SIZE) * columnCount + Math.round((x - left) / CELL_SIZE);
  }

  /** Flood-fills outwards from each circle for as long as it is the nearest. */
  function addInk(ink: Circle[]): void {
    const nodes = ink.map(getNearestNode);
    const sources = [...ink];
    for (let index = 0; index < nodes.length; index += 1) {
      const node = nodes[index];
      const source = sources[index];
      const column = node % columnCount;
      const deltaX = left + column * CELL_SIZE - source.x;
      const deltaY = top + ((node - column) / columnCount) * CELL_SIZE - source.y;
      const distance = Math.sqrt(deltaX * deltaX + deltaY * deltaY) - source.radius;
      if (distance >= distances[node] - UPDATE_TOLERANCE) continue;
      distances[node] = distance;
      nodes.push(node - 1, node + 1, node - columnCount, node + columnCount);
      sources.push(source, source, source, source);
    }
  }

  function getDistance({ x, y }: Point): number {
    const column = (x - left) / CELL_SIZE;
    const row = (y - top) / CELL_SIZE;
    const columnIndex = Math.floor(column);
    const rowIndex = Math.floor(row);
    const upperNode = rowIndex * columnCount + columnIndex;
    const lowerNode = upperNode + columnCount;
    const weight = column - columnIndex;
    const upper = distances[upperNode] * (1 - weight) + distances[upperNode + 1] * weight;
    const lower = distances[lowerNode] * (1 - weight) + distances[lowerNode + 1] * weight;
    return upper + (lower - upper) * (row - rowIndex);
  }

  function getGradient(point: Point): Point {
    const node = getNearestNode(point);
    return {
      x: (distances[node + 2] - distances[node - 2]) / (4 * CELL_SIZE),
      y: (distances[node + 2 * columnCount] - distances[node - 2 * columnCount]) / (4 * CELL_SIZE),
    };
  }

  return { addInk, getDistance, getGradient };
}
