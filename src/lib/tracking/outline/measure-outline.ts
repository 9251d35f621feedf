import { getSum } from '@/lib/collections';
import type { Quad } from '@/models/geometry';
import type { RgbaFrame } from '@/models/tracking';
import { type EdgeSample, scanSide } from './scan-side';
import type { EdgeMatcher } from './scanline';
import { findConsensus } from './side-consensus';

/** The inlier samples of each of the four sides. A side that was not found has none. */
export type Outline = EdgeSample[][];

export const SCANLINES_PER_SIDE = 24;

/** A detected side is within this distance of the true edge. */
const NEARBY_RADIUS_PX = 3;

/** An edge of this strength is as likely to be noise as not. */
const NOISE_STRENGTH = 10;

export const STRONGEST_EDGE_MATCHER: EdgeMatcher = {
  minStrength: 6,
  getWeight: ({ strength }) => strength / (strength + NOISE_STRENGTH),
};

/** `matchers` has one entry for each scanline of each side. */
export function measureOutline(
  frame: RgbaFrame,
  corners: Quad,
  radiusPx: number,
  matchers: EdgeMatcher[][],
): Outline {
  return corners.map((start, sideIndex) => {
    const end = corners[(sideIndex + 1) % 4];
    return findConsensus(scanSide(frame, { start, end, radiusPx, matchers: matchers[sideIndex] }));
  });
}

/** Measures a newly detected sheet, whose appearance is not yet known. */
export function measureNearbyOutline(frame: RgbaFrame, corners: Quad): Outline {
  const sideMatchers = new Array<EdgeMatcher>(SCANLINES_PER_SIDE).fill(STRONGEST_EDGE_MATCHER);
  return measureOutline(
    frame,
    corners,
    NEARBY_RADIUS_PX,
    corners.map(() => sideMatchers),
  );
}

export function countSides(outline: Outline): number {
  return outline.filter((samples) => samples.length > 0).length;
}

/** Returns the weighted fraction of a side's scanlines that found its edge. */
export function getSideSupport(samples: EdgeSample[]): number {
  return getSum(samples, (sample) => sample.weight) / SCANLINES_PER_SIDE;
}
