import { clampNumber } from '@/lib/geometry/number';
import type { Point, Transform } from '@/models/geometry';

export const GUIDE_SCALE_RANGE = { minimum: 0.25, maximum: 4 };

/** In paper widths. */
const MOVE_STEP = 0.025;
const SCALE_STEP_FACTOR = 1.1;
const ROTATION_STEP_RADIANS = Math.PI / 18;

/** The button equivalent of a drag, pinch or twist. A positive sign is larger, or clockwise. */
export type TransformStep =
  { type: 'move'; direction: Point } | { type: 'scale' | 'rotate'; sign: 1 | -1 };

/** `mapDirection` converts a direction on the screen to a unit vector on the paper. */
export function applyTransformStep(
  transform: Transform,
  step: TransformStep,
  mapDirection: (screenDirection: Point) => Point,
): Transform {
  switch (step.type) {
    case 'move': {
      const { x, y } = mapDirection(step.direction);
      return { ...transform, tx: transform.tx + x * MOVE_STEP, ty: transform.ty + y * MOVE_STEP };
    }
    case 'scale': {
      const { minimum, maximum } = GUIDE_SCALE_RANGE;
      const scale = transform.scale * SCALE_STEP_FACTOR ** step.sign;
      return { ...transform, scale: clampNumber(scale, minimum, maximum) };
    }
    case 'rotate':
      return { ...transform, rotation: transform.rotation + step.sign * ROTATION_STEP_RADIANS };
  }
}
