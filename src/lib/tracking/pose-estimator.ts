import type { Quad } from '@/models/geometry';
import type { RgbaFrame, TrackingStatus } from '@/models/tracking';
import { getMaxCornerDistance, matchCornerOrder } from './corners';
import { detectPaper } from './detect-paper';
import { createShapeEquations, fitCorners } from './outline/fit-corners';
import { getSupport, measureOutline } from './outline/measure-outline';
import { getSheetShape } from './sheet-shape';

export type Pose = { corners: Quad | null; status: TrackingStatus };
export type PoseEstimator = { estimatePose(frame: RgbaFrame, timestampMs: number): Pose };

const DETECTION_INTERVAL_MS = 300;
const DEAD_BAND_PX = 0.5;

function trackCorners(frame: RgbaFrame, corners: Quad): Quad | null {
  const outline = measureOutline(
    frame,
    corners,
    8,
    (sample) => sample.strength / (sample.strength + 30) / (8 + Math.abs(sample.offset)),
  );
  if (getSupport(outline) < 0.5) return null;
  return fitCorners(
    corners,
    outline,
    createShapeEquations(corners, getSheetShape(corners, frame), frame),
  );
}

export function createPoseEstimator(): PoseEstimator {
  let corners: Quad | null = null;
  let nextDetectionMs = -Infinity;
  return {
    estimatePose(frame, timestampMs) {
      let measured = corners && trackCorners(frame, corners);
      if (!measured && timestampMs >= nextDetectionMs) {
        nextDetectionMs = timestampMs + DETECTION_INTERVAL_MS;
        measured = detectPaper(frame);
        if (measured && corners) measured = matchCornerOrder(measured, corners);
      }
      if (!measured) return { corners: null, status: 'lost' };
      if (!corners || getMaxCornerDistance(corners, measured) > DEAD_BAND_PX) corners = measured;
      return { corners, status: 'tracking' };
    },
  };
}
