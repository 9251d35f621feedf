import { interpolatePoint } from '@/lib/geometry/point';
import { mapQuad } from '@/lib/geometry/quad';
import type { Quad } from '@/models/geometry';

export type PoseFilter = {
  /** The corners to show. */
  corners: Quad;
  smoothedCorners: Quad;
  timestampMs: number;
  /** Where and when `smoothedCorners` last left the dead band. */
  lastMovement: { corners: Quad; timestampMs: number };
  /** How far each of the latest measurements lay from `corners`, or 0 for noise at rest. */
  recentMotionsPx: number[];
};

type PoseMeasurement = {
  corners: Quad;
  timestampMs: number;
  /** Measures the difference between two poses, in pixels. */
  getDisplacement(from: Quad, to: Quad): number;
};

/** At rest, smaller changes are noise, and a guide that shivers cannot be traced. */
const DEAD_BAND_PX = 0.4;

/** The sheet is at rest once it has stayed in the dead band for this long. */
const REST_TIMEOUT_MS = 300;

/** A measurement that exceeds the recent motion by this factor needs a second frame to confirm it. */
const MAX_MOTION_RATIO = 3;
const MOTION_HISTORY_LENGTH = 3;

/** As in the 1€ filter, the low-pass cutoff rises with speed. The lag stays below 0.2 px. */
const MIN_CUTOFF_HZ = 0.5;
const CUTOFF_CYCLES_PER_PX = 0.8;

export function createPoseFilter(corners: Quad, timestampMs: number): PoseFilter {
  const lastMovement = { corners, timestampMs: -Infinity };
  return { corners, smoothedCorners: corners, timestampMs, lastMovement, recentMotionsPx: [] };
}

function smoothCorners(
  { smoothedCorners, timestampMs }: PoseFilter,
  measurement: PoseMeasurement,
): Quad {
  const elapsedS = Math.abs(measurement.timestampMs - timestampMs) / 1000;
  const distancePx = measurement.getDisplacement(smoothedCorners, measurement.corners);
  const cycleCount = MIN_CUTOFF_HZ * elapsedS + CUTOFF_CYCLES_PER_PX * distancePx;
  const fraction = 1 - 1 / (1 + 2 * Math.PI * cycleCount);
  return mapQuad(smoothedCorners, (corner, index) =>
    interpolatePoint(corner, measurement.corners[index], fraction),
  );
}

/** Passes a measurement through the outlier gate, the low-pass filter and the dead band. */
export function updatePoseFilter(filter: PoseFilter, measurement: PoseMeasurement): PoseFilter {
  const { timestampMs, getDisplacement } = measurement;
  const wasMoving = Math.abs(timestampMs - filter.lastMovement.timestampMs) < REST_TIMEOUT_MS;

  const distancePx = getDisplacement(filter.corners, measurement.corners);
  const motionPx = wasMoving || distancePx > DEAD_BAND_PX ? distancePx : 0;
  const recentMotionsPx = [...filter.recentMotionsPx, motionPx].slice(-MOTION_HISTORY_LENGTH);
  const maxMotionPx = MAX_MOTION_RATIO * Math.max(0, ...filter.recentMotionsPx);
  if (motionPx > Math.max(DEAD_BAND_PX, maxMotionPx)) return { ...filter, recentMotionsPx };

  const smoothedCorners = smoothCorners(filter, measurement);
  const deadBandCenter = wasMoving ? filter.lastMovement.corners : filter.corners;
  const hasMoved = getDisplacement(deadBandCenter, smoothedCorners) > DEAD_BAND_PX;
  return {
    corners: wasMoving || hasMoved ? smoothedCorners : filter.corners,
    smoothedCorners,
    timestampMs,
    lastMovement: hasMoved ? { corners: smoothedCorners, timestampMs } : filter.lastMovement,
    recentMotionsPx,
  };
}
