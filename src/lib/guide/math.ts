import type { Point } from '@/models/geometry';

export const FULL_TURN = 2 * Math.PI;
export const ORIGIN: Point = { x: 0, y: 0 };

/** Returns `count` items. `fraction` runs evenly from 0 to 1, so `count` must be at least 2. */
export function createSeries<Item>(
  count: number,
  createItem: (fraction: number, index: number) => Item,
): Item[] {
  const items: Item[] = [];
  for (let index = 0; index < count; index += 1) items.push(createItem(index / (count - 1), index));
  return items;
}

/** Angles are in radians, clockwise from the x axis. */
export function movePoint(point: Point, angle: number, distance: number): Point {
  return { x: point.x + Math.cos(angle) * distance, y: point.y + Math.sin(angle) * distance };
}

export function getAngle(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

/** Returns the signed rotation in [-π, π] from one angle to another. */
export function getAngleDifference(from: number, to: number): number {
  return to - from - Math.round((to - from) / FULL_TURN) * FULL_TURN;
}
