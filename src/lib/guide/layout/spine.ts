import { clampNumber } from '@/lib/geometry/number';
import type { Point } from '@/models/geometry';
import { getAngleDifference, movePoint } from '../math';
import type { FlowField } from './flow-fields';

type SpineOptions = {
  flow: FlowField;
  length: number;
  /** The spine bends no more tightly than this. */
  minRadius: number;
  /** Each end of the spine stops before the first point for which this returns false. */
  isFree?: (point: Point) => boolean;
};

const STEP_COUNT = 12;

/** Follows the flow both ways from `start`. When one end is blocked, the other continues. */
export function traceSpine(
  start: Point,
  { flow, length, minRadius, isFree }: SpineOptions,
): Point[] {
  const stepLength = length / STEP_COUNT;
  const maxTurn = stepLength / minRadius;
  const [tail, head] = [-stepLength, stepLength].map((step) => ({
    step,
    points: [start],
    angle: flow(start),
    isBlocked: false,
  }));

  function extendEnd(end: typeof head): void {
    const lastPoint = end.points[end.points.length - 1];
    const point = movePoint(lastPoint, end.angle, end.step);
    end.isBlocked = isFree?.(point) === false;
    if (end.isBlocked) return;
    end.points.push(point);
    end.angle += clampNumber(getAngleDifference(end.angle, flow(point)), -maxTurn, maxTurn);
  }

  while (
    tail.points.length + head.points.length - 2 < STEP_COUNT &&
    !(tail.isBlocked && head.isBlocked)
  ) {
    if (!tail.isBlocked) extendEnd(tail);
    if (!head.isBlocked) extendEnd(head);
  }
  return [...tail.points.reverse(), ...head.points.slice(1)];
}
