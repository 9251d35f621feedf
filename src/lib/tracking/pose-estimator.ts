import type { Quad } from '@/models/geometry';
import type { RgbaFrame, TrackingStatus } from '@/models/tracking';
import { getMaxCornerDistance, scaleCorners } from './corners';
import { downsampleFrame, getDownsampleFactor } from './downsample-frame';
import { createPoseFilter, type PoseFilter, updatePoseFilter } from './pose-filter';
import { redetectSheet } from './redetect-sheet';
import { type TrackedSheet, trackSheet } from './track-sheet';

/** `corners` are in frame pixels, and are null exactly when `status` is 'lost'. */
export type Pose = { corners: Quad | null; status: TrackingStatus };

export type PoseEstimator = { estimatePose(frame: RgbaFrame, timestampMs: number): Pose };

/** The last pose is shown for this long after the sheet disappears. */
const LOST_TIMEOUT_MS = 600;

/** Detection costs about 20 tracked frames, so it is spaced out to keep the controls responsive. */
const SEARCH_INTERVAL_MS = 400;

/** A sheet with little support may have been detected wrongly under a hand, so it is checked. */
const VERIFICATION_INTERVAL_MS = 1500;
const VERIFIED_SUPPORT = 0.7;

/** Three sides and the learned shape determine the fourth side. */
const MIN_RELIABLE_SIDE_COUNT = 3;

/** While the filter holds back a larger movement, the pose is in doubt. */
const MAX_UNCONFIRMED_DISTANCE_PX = 8;

function isReliable(sheet: TrackedSheet | null): sheet is TrackedSheet {
  return sheet !== null && sheet.sideCount >= MIN_RELIABLE_SIDE_COUNT;
}

function getDetectionIntervalMs(
  sheet: TrackedSheet | null,
  previousStatus: TrackingStatus,
): number {
  if (isReliable(sheet))
    return sheet.support < VERIFIED_SUPPORT ? VERIFICATION_INTERVAL_MS : Infinity;
  // The first bad frame may be an outlier.
  return previousStatus === 'tracking' ? Infinity : SEARCH_INTERVAL_MS;
}

/** Follows one sheet through frames of one size, with increasing timestamps. It retains no frame. */
export function createPoseEstimator(): PoseEstimator {
  let sheet: TrackedSheet | null = null;
  let filter: PoseFilter | null = null;
  let status: TrackingStatus = 'lost';
  let lastSeenMs = -Infinity;
  let lastDetectionMs = -Infinity;

  function locateSheet(frame: RgbaFrame, timestampMs: number): TrackedSheet | null {
    const trackedSheet = sheet && status !== 'lost' ? trackSheet(frame, sheet) : null;
    // The absolute value keeps detection running if the clock is set back.
    if (Math.abs(timestampMs - lastDetectionMs) < getDetectionIntervalMs(trackedSheet, status))
      return trackedSheet;
    lastDetectionMs = timestampMs;
    return redetectSheet(frame, trackedSheet, sheet?.corners);
  }

  function applyMeasurement(
    measuredSheet: TrackedSheet | null,
    timestampMs: number,
  ): TrackingStatus {
    if (!measuredSheet)
      return Math.abs(timestampMs - lastSeenMs) < LOST_TIMEOUT_MS ? 'unstable' : 'lost';
    lastSeenMs = timestampMs;
    const { corners } = measuredSheet;
    filter =
      filter && status !== 'lost'
        ? updatePoseFilter(filter, corners, timestampMs)
        : createPoseFilter(corners, timestampMs);
    if (getMaxCornerDistance(filter.corners, corners) > MAX_UNCONFIRMED_DISTANCE_PX)
      return 'unstable';
    sheet = measuredSheet;
    return isReliable(sheet) ? 'tracking' : 'unstable';
  }

  return {
    estimatePose(frame, timestampMs) {
      const factor = getDownsampleFactor(frame);
      const measuredSheet = locateSheet(downsampleFrame(frame, factor), timestampMs);
      status = applyMeasurement(measuredSheet, timestampMs);
      return {
        corners: filter && status !== 'lost' ? scaleCorners(filter.corners, factor) : null,
        status,
      };
    },
  };
}
