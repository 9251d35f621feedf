import { getCrossProduct } from '@/lib/geometry/polygon';
import type { Point, Quad, Size } from '@/models/geometry';

/** The shape of a sheet with perspective removed. It stays constant while the sheet or phone moves. */
export type SheetShape = {
  /** Natural logarithm of the first side's length ÷ the second side's length. */
  logAspect: number;
  /** Cosine of the angle between adjacent sides: 0 for a rectangle. */
  skew: number;
};

/** A shape with its orientation: the sine of each side's angle to the image plane. */
export type TiltedSheetShape = SheetShape & { firstTilt: number; secondTilt: number };

/** Focal length ÷ long edge of the frame for a phone's main camera (about 28 mm equivalent). */
const FOCAL_LENGTH_RATIO = 0.8;

/** Returns the shape of the parallelogram in space that projects to `quad`. */
export function getSheetShape([p0, p1, p2, p3]: Quad, { width, height }: Size): TiltedSheetShape {
  const focalLength = FOCAL_LENGTH_RATIO * Math.max(width, height);
  // A corner's depth is proportional to the area of the triangle that the other corners form.
  const originDepth = getCrossProduct(p1, p2, p3);
  const getSideVector = (corner: Point, depth: number) => ({
    x: (corner.x - width / 2) * depth - (p0.x - width / 2) * originDepth,
    y: (corner.y - height / 2) * depth - (p0.y - height / 2) * originDepth,
    z: focalLength * (depth - originDepth),
  });
  const first = getSideVector(p1, getCrossProduct(p0, p2, p3));
  const second = getSideVector(p3, getCrossProduct(p0, p1, p2));
  const firstLength = Math.hypot(first.x, first.y, first.z);
  const secondLength = Math.hypot(second.x, second.y, second.z);
  const dotProduct = first.x * second.x + first.y * second.y + first.z * second.z;
  return {
    logAspect: Math.log(firstLength / secondLength),
    skew: dotProduct / (firstLength * secondLength),
    firstTilt: first.z / firstLength,
    secondTilt: second.z / secondLength,
  };
}
