import { clampNumber, interpolateNumber } from '@/lib/geometry/number';
import type { Point } from '@/models/geometry';
import { getBounds } from '../bounds';
import type { Frame } from '../frame';
import { createSeries, getAngle, getAngleDifference, movePoint } from '../math';

/** Returns the number of spline points that keeps one full turn of `radius` visibly round. */
export function getPointsPerTurn(radius: number): number {
  return clampNumber(8 + radius / 28, 10, 17);
}

/**
 * Samples a curve between two parameter values. The first and last steps are half as long as the
 * others, because an open spline straightens over them.
 */
export function sampleCurve(
  start: number,
  end: number,
  stepCount: number,
  getPoint: (parameter: number) => Point,
): Point[] {
  const fullStepCount = Math.max(1, Math.round(stepCount));
  return createSeries(fullStepCount + 2, (_, index) =>
    getPoint(interpolateNumber(start, end, clampNumber((index - 0.5) / fullStepCount, 0, 1))),
  );
}

/**
 * Scales curves of any size to fill `frame`, with x along it. Neither axis is stretched more than
 * `maxStretch` times as much as the other.
 */
export function fitCurvesToFrame(
  curves: Point[][],
  frame: Frame,
  maxStretch = Infinity,
): Point[][] {
  const bounds = getBounds(curves.flat());
  const stretch = frame.length / bounds.halfWidth / (frame.width / bounds.halfHeight);
  const alongScale = Math.min(1, maxStretch / stretch) / (2 * bounds.halfWidth);
  const acrossScale = Math.min(1, maxStretch * stretch) / bounds.halfHeight;
  return curves.map((curve) =>
    curve.map(({ x, y }) =>
      frame.getPoint(0.5 + (x - bounds.x) * alongScale, (y - bounds.y) * acrossScale),
    ),
  );
}

/** Returns a curve beside `curve`. Positive distances lie to the right of the direction of travel. */
export function offsetCurve(curve: Point[], getDistance: (fraction: number) => number): Point[] {
  return curve.map((point, index) => {
    const segmentIndex = clampNumber(index, 1, curve.length - 1);
    const incomingAngle = getAngle(curve[segmentIndex - 1], curve[segmentIndex]);
    const outgoingAngle =
      index + 1 < curve.length ? getAngle(point, curve[index + 1]) : incomingAngle;
    const halfTurn = getAngleDifference(incomingAngle, outgoingAngle) / 2;
    const distance = getDistance(index / (curve.length - 1)) / Math.cos(halfTurn);
    return movePoint(point, incomingAngle + halfTurn + Math.PI / 2, distance);
  });
}
