import type { Quad } from '@/models/geometry';
import type { RgbaFrame, TrackingStatus } from '@/models/tracking';
import { scaleCorners } from './corners';
import { INITIAL_DETECTION_HISTORY, isSearchDue, isVerificationDue } from './detection-schedule';
import { downsampleFrame, getDownsampleFactor } from './downsample-frame';
import { countSides } from './outline/measure-outline';
import { getVisibleDisplacement } from './outline/visible-displacement';
import { createPoseFilter, type PoseFilter, updatePoseFilter } from './pose-filter';
import { redetectSheet } from './redetect-sheet';
import { type TrackedSheet, trackSheet } from './track-sheet';

/** `corners` are in frame pixels, and are null exactly when `status` is 'lost'. */
export type Pose = { corners: Quad | null; status: TrackingStatus };

export type PoseEstimator = { estimatePose(frame: RgbaFrame, timestampMs: number): Pose };

/** The last pose is shown for this long after the sheet disappears. */
const LOST_TIMEOUT_MS = 600;

/** Three sides and the learned shape determine the fourth side. */
const MIN_RELIABLE_SIDE_COUNT = 3;

/** A larger movement that the filter holds back is not learned from, as it may be an outlier. */
const MAX_UNCONFIRMED_DISPLACEMENT_PX = 6;

function isReliable(sheet: TrackedSheet | null): boolean {
  return sheet !== null && countSides(sheet.outline) >= MIN_RELIABLE_SIDE_COUNT;
}

/** Follows one sheet through frames of one size. It retains no frame. */
export function createPoseEstimator(): PoseEstimator {
  /** Outlives a loss, so that the corners can take their previous order. */
  let lastSheet: TrackedSheet | null = null;
  /** Null while the sheet is lost. */
  let filter: PoseFilter | null = null;
  let status: TrackingStatus = 'lost';
  let lastSeenMs = -Infinity;
  let history = INITIAL_DETECTION_HISTORY;

  function isDetectionDue(trackedSheet: TrackedSheet | null, timestampMs: number): boolean {
    if (isReliable(trackedSheet)) return isVerificationDue(history, timestampMs);
    // The first bad frame may be an outlier.
    return status !== 'tracking' && isSearchDue(history, timestampMs);
  }

  function locateSheet(frame: RgbaFrame, timestampMs: number): TrackedSheet | null {
    const trackedSheet = filter && lastSheet && trackSheet(frame, lastSheet);
    if (!isDetectionDue(trackedSheet, timestampMs)) return trackedSheet;
    const detectedSheet = redetectSheet(frame, trackedSheet, lastSheet?.corners);
    history = {
      lastDetectionMs: timestampMs,
      trackingStartMs: detectedSheet ? timestampMs : history.trackingStartMs,
    };
    lastSheet = detectedSheet ?? lastSheet;
    return detectedSheet ?? trackedSheet;
  }

  function applyMeasurement(sheet: TrackedSheet, timestampMs: number): TrackingStatus {
    const { corners, outline } = sheet;
    const getDisplacement = (from: Quad, to: Quad) => getVisibleDisplacement(from, to, outline);
    filter = filter
      ? updatePoseFilter(filter, { corners, timestampMs, getDisplacement })
      : createPoseFilter(corners, timestampMs);
    lastSeenMs = timestampMs;
    if (getDisplacement(filter.corners, corners) > MAX_UNCONFIRMED_DISPLACEMENT_PX)
      return 'unstable';
    lastSheet = sheet;
    return isReliable(sheet) ? 'tracking' : 'unstable';
  }

  function applyMiss(timestampMs: number): TrackingStatus {
    if (Math.abs(timestampMs - lastSeenMs) >= LOST_TIMEOUT_MS) filter = null;
    return filter ? 'unstable' : 'lost';
  }

  return {
    estimatePose(frame, timestampMs) {
      const factor = getDownsampleFactor(frame);
      const sheet = locateSheet(downsampleFrame(frame, factor), timestampMs);
      status = sheet ? applyMeasurement(sheet, timestampMs) : applyMiss(timestampMs);
      return { corners: filter && scaleCorners(filter.corners, factor), status };
    },
  };
}
