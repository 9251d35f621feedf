import { clampNumber } from '@/lib/geometry/number';
import { getCrossProduct } from '@/lib/geometry/polygon';
import {
  getDotProduct,
  getVectorLength,
  normalizeVector,
  type Vector3,
} from '@/lib/geometry/vector3';
import type { Point, Quad, Size } from '@/models/geometry';

/** A sheet with perspective removed. Only `directions` changes when the sheet or phone moves. */
export type SheetShape = {
  /** Natural logarithm of the first side's length ÷ the second side's length. */
  logAspect: number;
  /** Cosine of the angle between the two sides: 0 for a rectangle. */
  skew: number;
  /** Unit vectors along the two sides, with z pointing away from the camera. */
  directions: [Vector3, Vector3];
};

/** Focal length ÷ long edge of the frame for a phone's main camera (about 28 mm equivalent). */
const TYPICAL_FOCAL_LENGTH_RATIO = 0.8;

/** The square of a calibrated focal length stays within this factor of the typical one. */
const MAX_SQUARED_FOCAL_SCALE = 2;

/** A view reveals the focal length when the product of its sides' tilts is well above this. */
const MIN_INFORMATIVE_TILT_PRODUCT = 0.007;

/** Returns the shape of the parallelogram in space that projects to a quad. */
export function getSheetShape(
  [p0, p1, p2, p3]: Quad,
  { width, height }: Size,
  focalLengthRatio = TYPICAL_FOCAL_LENGTH_RATIO,
): SheetShape {
  const focalLength = focalLengthRatio * Math.max(width, height);
  // A corner's depth is proportional to the area of the triangle that the other corners form.
  const originDepth = getCrossProduct(p1, p2, p3);
  const getSideVector = (corner: Point, depth: number) => ({
    x: (corner.x - width / 2) * depth - (p0.x - width / 2) * originDepth,
    y: (corner.y - height / 2) * depth - (p0.y - height / 2) * originDepth,
    z: focalLength * (depth - originDepth),
  });
  const first = getSideVector(p1, getCrossProduct(p0, p2, p3));
  const second = getSideVector(p3, getCrossProduct(p0, p1, p2));
  const directions: SheetShape['directions'] = [normalizeVector(first), normalizeVector(second)];
  return {
    logAspect: Math.log(getVectorLength(first) / getVectorLength(second)),
    skew: getDotProduct(directions[0], directions[1]),
    directions,
  };
}

/** Returns the focal length ratio that makes `corners` most nearly the image of a rectangle. */
export function estimateFocalLengthRatio(corners: Quad, frameSize: Size): number {
  const { skew, directions } = getSheetShape(corners, frameSize);
  // Scaling the squared focal length by 1 + k adds k × tiltProduct to the skew. This solves for
  // zero skew by ridge regression, so that an uninformative view keeps the typical focal length.
  const tiltProduct = directions[0].z * directions[1].z;
  const change = (-skew * tiltProduct) / (tiltProduct ** 2 + MIN_INFORMATIVE_TILT_PRODUCT ** 2);
  const squaredScale = clampNumber(
    1 + change,
    1 / MAX_SQUARED_FOCAL_SCALE,
    MAX_SQUARED_FOCAL_SCALE,
  );
  return TYPICAL_FOCAL_LENGTH_RATIO * Math.sqrt(squaredScale);
}
