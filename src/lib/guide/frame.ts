import { getDistance, interpolatePoint } from '@/lib/geometry/point';
import type { Point } from '@/models/geometry';

/** A curved band of the sheet. A motif is drawn in its coordinates, and so bends with it. */
export type Frame = {
  length: number;
  width: number;
  /** `along` runs from 0 to 1 over the length, and `across` from -1 to 1 over the width. */
  getPoint(along: number, across: number): Point;
};

/** Returns the coefficients, constant first, of the cubic with these values at 0, 1/3, 2/3 and 1. */
function fitCubic([first, second, third, fourth]: number[]): number[] {
  return [
    first,
    -5.5 * first + 9 * second - 4.5 * third + fourth,
    9 * first - 22.5 * second + 18 * third - 4.5 * fourth,
    -4.5 * first + 13.5 * second - 13.5 * third + 4.5 * fourth,
  ];
}

function getSpinePoint(spine: Point[], fraction: number): Point {
  const position = fraction * (spine.length - 1);
  const index = Math.min(Math.floor(position), spine.length - 2);
  return interpolatePoint(spine[index], spine[index + 1], position - index);
}

export function getSpineLength(spine: Point[]): number {
  return spine.length < 2 ? 0 : getDistance(spine[0], spine[1]) * (spine.length - 1);
}

/** `spine` holds evenly spaced points. One cubic stands for them all, which removes any kink. */
export function createFrame(spine: Point[], width: number): Frame {
  const knots = [0, 1 / 3, 2 / 3, 1].map((fraction) => getSpinePoint(spine, fraction));
  const [x0, x1, x2, x3] = fitCubic(knots.map((knot) => knot.x));
  const [y0, y1, y2, y3] = fitCubic(knots.map((knot) => knot.y));

  function getPoint(along: number, across: number): Point {
    const tangentX = x1 + along * (2 * x2 + along * 3 * x3);
    const tangentY = y1 + along * (2 * y2 + along * 3 * y3);
    const offset = (across * width) / 2 / Math.sqrt(tangentX * tangentX + tangentY * tangentY);
    return {
      x: x0 + along * (x1 + along * (x2 + along * x3)) - tangentY * offset,
      y: y0 + along * (y1 + along * (y2 + along * y3)) + tangentX * offset,
    };
  }

  return { length: getSpineLength(spine), width, getPoint };
}
