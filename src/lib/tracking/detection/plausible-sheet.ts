import { getDistance } from '@/lib/geometry/point';
import { getSignedArea, isConvexClockwise } from '@/lib/geometry/polygon';
import type { Quad, Size } from '@/models/geometry';
import { getSheetShape } from '../sheet-shape';

const MIN_AREA_FRACTION = 0.03;

/** Allows corners of 90° ± 17°, since the focal length is assumed and paper curls. */
const MAX_SKEW = 0.3;
const MAX_ASPECT = 3;

/** Limits foreshortening: the ratio of the lengths of opposite sides. */
const MAX_OPPOSITE_SIDE_RATIO = 2.2;

/** Returns whether `quad` can be the image of a rectangular sheet that is large enough to draw on. */
export function isPlausibleSheet(quad: Quad, frameSize: Size): boolean {
  if (getSignedArea(quad) < MIN_AREA_FRACTION * frameSize.width * frameSize.height) return false;
  if (!isConvexClockwise(quad)) return false;
  const { logAspect, skew } = getSheetShape(quad, frameSize);
  if (Math.abs(skew) > MAX_SKEW || Math.abs(logAspect) > Math.log(MAX_ASPECT)) return false;
  const lengths = quad.map((corner, index) => getDistance(corner, quad[(index + 1) % 4]));
  return lengths.every(
    (length, index) => length < MAX_OPPOSITE_SIDE_RATIO * lengths[(index + 2) % 4],
  );
}
