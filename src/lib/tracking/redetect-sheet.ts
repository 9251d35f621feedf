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

/** Another rectangle may be a drawing on the sheet or a board under it, so it needs far more. */
const OTHER_SHEET_CONSISTENCY_RATIO = 2;

const SHARED_CORNER_DISTANCE_PX = 4;
const MAX_AREA_RATIO = 1.3;

function isSameSheet(first: Quad, second: Quad): boolean {
  const hasSharedCorner = first.some(
    (corner, index) => getDistance(corner, second[index]) < SHARED_CORNER_DISTANCE_PX,
  );
  const areaRatio = getSignedArea(first) / getSignedArea(second);
  return hasSharedCorner || Math.max(areaRatio, 1 / areaRatio) < MAX_AREA_RATIO;
}

function isBetterOutline(frame: RgbaFrame, detectedCorners: Quad, trackedCorners: Quad): boolean {
  const detectedConsistency = getOutlineConsistency(measureNearbyOutline(frame, detectedCorners));
  const trackedConsistency = getOutlineConsistency(measureNearbyOutline(frame, trackedCorners));
  const ratio = isSameSheet(detectedCorners, trackedCorners) ? 1 : OTHER_SHEET_CONSISTENCY_RATIO;
  return detectedConsistency > ratio * trackedConsistency + MIN_CONSISTENCY_GAIN;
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
  return isBetterOutline(frame, detectedSheet.corners, trackedSheet.corners) ? detectedSheet : null;
}
