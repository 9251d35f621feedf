import type { Point, Transform } from '@/models/geometry';
import { fitTransform, getCentroid } from './fit-transform';
import { clampNumber } from './number';
import { getDistance } from './point';
import { applyTransform } from './transform';

/** A finger must travel this many screen points before a gesture starts, so a tap moves nothing. */
const TOUCH_SLOP = 4;

type Touch = Point & { id: number };
type ScaleRange = { minimum: number; maximum: number };

/** The object that a drag, pinch and twist act on. */
export type TransformTarget = {
  scaleRange: ScaleRange;
  /** Whether a twist is ignored. */
  isRotationLocked?: boolean;
  /** Maps a touch to the coordinates that the transform is expressed in. */
  mapTouch(touch: Point): Point;
  getTransform(): Transform;
  onChange(transform: Transform): void;
  onChangeEnd(): void;
};

/** The state at the moment when the current set of fingers was complete. */
type GestureOrigin = { touches: readonly Touch[]; points: Point[]; transform: Transform };

/** Returns the transform that keeps the content of `origin.points` under `points`. */
function getGestureTransform(
  origin: GestureOrigin,
  points: Point[],
  { scaleRange: range, isRotationLocked }: TransformTarget,
): Transform {
  const { transform } = origin;
  const change = fitTransform(origin.points, points);
  const scale = clampNumber(transform.scale * change.scale, range.minimum, range.maximum);
  const rotation = isRotationLocked ? 0 : change.rotation;
  const originPivot = getCentroid(origin.points);
  const pivot = getCentroid(points);
  const center = applyTransform(
    { tx: pivot.x, ty: pivot.y, scale: scale / transform.scale, rotation },
    { x: transform.tx - originPivot.x, y: transform.ty - originPivot.y },
  );
  return { tx: center.x, ty: center.y, scale, rotation: transform.rotation + rotation };
}

function haveSameIds(first: readonly Touch[], second: readonly Touch[]): boolean {
  return first.length === second.length && first.every(({ id }, index) => id === second[index].id);
}

/**
 * Turns the positions of any number of fingers into one move, scale and rotation. Touches are
 * mapped before the transform is fitted, so the content stays under the fingers in perspective.
 */
export function createTouchTransformer(target: TransformTarget) {
  let origin: GestureOrigin | null = null;
  let hasStarted = false;

  /** Continues from the current transform with a new set of fingers. */
  function setTouches(touches: readonly Touch[]): void {
    const points = touches.map((touch) => target.mapTouch(touch));
    origin = { touches, points, transform: target.getTransform() };
  }

  function moveTouches(touches: readonly Touch[]): void {
    // Android coalesces touch events, so a move can be the first report of a changed set.
    if (!origin || !haveSameIds(origin.touches, touches)) {
      setTouches(touches);
      return;
    }
    hasStarted ||= origin.touches.some(
      (touch, index) => getDistance(touch, touches[index]) > TOUCH_SLOP,
    );
    if (!hasStarted) return;

    const points = touches.map((touch) => target.mapTouch(touch));
    target.onChange(getGestureTransform(origin, points, target));
  }

  function endGesture(): void {
    if (hasStarted) target.onChangeEnd();
    origin = null;
    hasStarted = false;
  }

  return { setTouches, moveTouches, endGesture };
}
