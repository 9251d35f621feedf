import { RADIANS_PER_DEGREE } from '@/lib/geometry/number';
import { applyTransform } from '@/lib/geometry/transform';
import type { Random } from '@/lib/random';
import { IDENTITY_TRANSFORM, type Point } from '@/models/geometry';
import { getAngle, movePoint, ORIGIN } from '../math';

type BendOptions = {
  /** The radius at the apex of each bend. */
  radii: number[];
  /** The steepest direction, in radians from the x axis. */
  maxAngle: number;
  /** How much wider a bend is at its ends than at its apex: 0 gives circular arcs. */
  easing: number;
};

const MAX_STEP_ANGLE = 26 * RADIANS_PER_DEGREE;

/** Returns a path that winds to alternate sides along the x axis. */
export function traceBends({ radii, maxAngle, easing }: BendOptions, random: Random): Point[] {
  const side = random.getSign();
  const getEndShare = () => random.getNumber(0.2, 0.7);
  let point = ORIGIN;
  let angle = -side * maxAngle * getEndShare();
  const path = radii.flatMap((radius, index) => {
    const share = index === radii.length - 1 ? getEndShare() : random.getNumber(0.9, 1);
    const turn = side * (-1) ** index * maxAngle * share - angle;
    const stepCount = Math.ceil(Math.abs(turn) / MAX_STEP_ANGLE);
    const stepAngle = turn / stepCount;
    return Array.from({ length: stepCount }, (_, step) => {
      const distanceFromApex = Math.abs((2 * step + 1) / stepCount - 1);
      const stepLength = Math.abs(stepAngle) * radius * (1 + easing * distanceFromApex ** 3);
      point = movePoint(point, angle + stepAngle / 2, stepLength);
      angle += stepAngle;
      return point;
    });
  });
  const alignment = { ...IDENTITY_TRANSFORM, rotation: -getAngle(ORIGIN, point) };
  return path.map((pathPoint) => applyTransform(alignment, pathPoint));
}
