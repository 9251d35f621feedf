import { clampNumber } from '@/lib/geometry/number';
import type { Point, Transform } from '@/models/geometry';

/** Limits the scale of the guide, and of the previous layer. */
export const SCALE_RANGE = { minimum: 0.25, maximum: 4 };

/** `distance` is in paper widths. */
export type StepSizes = { distance: number; scaleFactor: number; radians: number };

const GUIDE_STEP_SIZES: StepSizes = { distance: 0.025, scaleFactor: 1.1, radians: Math.PI / 18 };

/** The button equivalent of a drag, pinch or twist. A positive sign is larger, or clockwise. */
export type TransformStep =
  { type: 'move'; direction: Point } | { type: 'scale' | 'rotate'; sign: 1 | -1 };

/** `mapDirection` converts a direction on the screen to a unit vector on the paper. */
export function applyTransformStep(
  transform: Transform,
  step: TransformStep,
  mapDirection: (screenDirection: Point) => Point,
  { distance, scaleFactor, radians } = GUIDE_STEP_SIZES,
): Transform {
  switch (step.type) {
    case 'move': {
      const { x, y } = mapDirection(step.direction);
      return { ...transform, tx: transform.tx + x * distance, ty: transform.ty + y * distance };
    }
    case 'scale': {
      const { minimum, maximum } = SCALE_RANGE;
      const scale = transform.scale * scaleFactor ** step.sign;
      return { ...transform, scale: clampNumber(scale, minimum, maximum) };
    }
    case 'rotate':
      return { ...transform, rotation: transform.rotation + step.sign * radians };
  }
}
