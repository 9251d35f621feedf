import { roundToDecimals } from '@/lib/geometry/number';
import type { Transform } from '@/models/geometry';
import type { TraceAction, TransformEventType } from '@/models/trace-event';

/** Keeps the stored log compact. 0.0001 paper widths are 0.02 mm on A4. */
const DECIMAL_COUNT = 4;

/** Compares how far each part of the change moves a point one paper width from the centre. */
function getDominantChange(previous: Transform, next: Transform): TransformEventType {
  const moveDistance = Math.hypot(next.tx - previous.tx, next.ty - previous.ty);
  const scaleDistance = Math.abs(next.scale - previous.scale);
  const rotateDistance = Math.abs(next.rotation - previous.rotation) * next.scale;
  if (moveDistance >= Math.max(scaleDistance, rotateDistance)) return 'move';
  return scaleDistance >= rotateDistance ? 'scale' : 'rotate';
}

export function createTransformAction(previous: Transform, next: Transform): TraceAction {
  const payload = {
    tx: roundToDecimals(next.tx, DECIMAL_COUNT),
    ty: roundToDecimals(next.ty, DECIMAL_COUNT),
    scale: roundToDecimals(next.scale, DECIMAL_COUNT),
    rotation: roundToDecimals(next.rotation, DECIMAL_COUNT),
  };
  return { type: getDominantChange(previous, payload), payload };
}
