import { getDistance } from '@/lib/geometry/point';
import { getSignedArea } from '@/lib/geometry/polygon';
import type { Quad } from '@/models/geometry';
import type { RgbaFrame } from '@/models/tracking';
import { matchCornerOrder } from './corners';
import { detectPaper } from './detect-paper';
import { getOutlineConsistency } from './outline/appearance';
import { measureNearbyOutline } from './outline/measure-outline';
import { startTracking, type TrackedSheet } from './track-sheet';

/** A detected outline must be this much more consistent to replace the one that is being tracked. */
const MIN_CONSISTENCY_GAIN = 0.05;

const SHARED_CORNER_DISTANCE_PX = 4;
const MAX_AREA_RATIO = 1.3;

/** Rules out a rectangle that is drawn on the sheet, and a board under it. */
function isSameSheet(first: Quad, second: Quad): boolean {
  const hasSharedCorner = first.some(
    (corner, index) => getDistance(corner, second[index]) < SHARED_CORNER_DISTANCE_PX,
  );
  const areaRatio = getSignedArea(first) / getSignedArea(second);
  return hasSharedCorner || Math.max(areaRatio, 1 / areaRatio) < MAX_AREA_RATIO;
}

/**
 * Runs detection, and returns its sheet unless `trackedSheet` is as good. The corners take
 * the order that is nearest to `previousCorners`.
 */
export function redetectSheet(
  frame: RgbaFrame,
  trackedSheet: TrackedSheet | null,
  previousCorners?: Quad,
): TrackedSheet | null {
  const corners = detectPaper(frame);
  const detectedSheet =
    corners && startTracking(frame, matchCornerOrder(corners, previousCorners ?? corners));
  if (!detectedSheet || !trackedSheet) return detectedSheet;
  const getConsistency = (sheet: TrackedSheet) =>
    getOutlineConsistency(measureNearbyOutline(frame, sheet.corners));
  const isBetter =
    getConsistency(detectedSheet) > getConsistency(trackedSheet) + MIN_CONSISTENCY_GAIN;
  return isBetter && isSameSheet(detectedSheet.corners, trackedSheet.corners)
    ? detectedSheet
    : null;
}
