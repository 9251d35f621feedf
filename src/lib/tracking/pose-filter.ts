import { interpolatePoint } from '@/lib/geometry/point';
import { mapQuad } from '@/lib/geometry/quad';
import type { Quad } from '@/models/geometry';
import { getMaxCornerDistance } from './corners';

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

/** At rest, smaller changes are noise, and a guide that shivers cannot be traced. */
const DEAD_BAND_PX = 0.6;

/** The sheet is at rest once it has stayed in the dead band for this long. */
const REST_TIMEOUT_MS = 300;

/** A measurement that exceeds the recent motion by this factor needs a second frame to confirm it. */
const MAX_MOTION_RATIO = 3;
const MOTION_HISTORY_LENGTH = 3;

/** As in the 1€ filter, the low-pass cutoff rises with speed. The lag stays below 0.4 px. */
const MIN_CUTOFF_HZ = 0.5;
const CUTOFF_HZ_PER_PX_PER_S = 0.4;

export function createPoseFilter(corners: Quad, timestampMs: number): PoseFilter {
  return {
    corners,
    smoothedCorners: corners,
    timestampMs,
    lastMovement: { corners, timestampMs: -Infinity },
    recentMotionsPx: [],
  };
}

function smoothCorners(previous: Quad, measured: Quad, elapsedMs: number): Quad {
  const distancePx = getMaxCornerDistance(previous, measured);
  const cycleCount =
    (MIN_CUTOFF_HZ * Math.max(0, elapsedMs)) / 1000 + CUTOFF_HZ_PER_PX_PER_S * distancePx;
  const fraction = 1 - 1 / (1 + 2 * Math.PI * cycleCount);
  return mapQuad(previous, (corner, index) => interpolatePoint(corner, measured[index], fraction));
}

/** Passes a measurement through the outlier gate, the low-pass filter and the dead band. */
export function updatePoseFilter(
  filter: PoseFilter,
  measured: Quad,
  timestampMs: number,
): PoseFilter {
  const wasMoving = timestampMs - filter.lastMovement.timestampMs < REST_TIMEOUT_MS;
  const distancePx = getMaxCornerDistance(filter.corners, measured);
  const motionPx = wasMoving || distancePx > DEAD_BAND_PX ? distancePx : 0;
  const recentMotionsPx = [...filter.recentMotionsPx, motionPx].slice(-MOTION_HISTORY_LENGTH);
  const maxMotionPx = Math.max(
    DEAD_BAND_PX,
    MAX_MOTION_RATIO * Math.max(...filter.recentMotionsPx),
  );
  if (motionPx > maxMotionPx) return { ...filter, recentMotionsPx };

  const smoothedCorners = smoothCorners(
    filter.smoothedCorners,
    measured,
    timestampMs - filter.timestampMs,
  );
  const deadBandCenter = wasMoving ? filter.lastMovement.corners : filter.corners;
  const hasMoved = getMaxCornerDistance(deadBandCenter, smoothedCorners) > DEAD_BAND_PX;
  return {
    corners: wasMoving || hasMoved ? smoothedCorners : filter.corners,
    smoothedCorners,
    timestampMs,
    lastMovement: hasMoved ? { corners: smoothedCorners, timestampMs } : filter.lastMovement,
    recentMotionsPx,
  };
}
