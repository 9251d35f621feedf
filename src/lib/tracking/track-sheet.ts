import { getMean } from '@/lib/collections';
import { isConvexClockwise } from '@/lib/geometry/polygon';
import type { Quad } from '@/models/geometry';
import type { RgbaFrame } from '@/models/tracking';
import { getMaxCornerDistance } from './corners';
import {
  createAppearance,
  createMatchers,
  type SheetAppearance,
  updateAppearance,
} from './outline/appearance';
import { fitCorners } from './outline/fit-corners';
import {
  countSides,
  getSideSupport,
  measureNearbyOutline,
  measureOutline,
  type Outline,
} from './outline/measure-outline';
import { createShapeEquations } from './outline/shape-equations';

type Measurement = {
  corners: Quad;
  outline: Outline;
  /** The weighted fraction of scanlines that found the sheet's edge. */
  support: number;
};

/** The latest clear view of the sheet. Its shape places the sides that are hidden in later frames. */
type ReferenceView = {
  corners: Quad;
  /** The highest support that the weakest side has had in any frame. */
  bestSupport: number;
};

export type TrackedSheet = Measurement & { reference: ReferenceView; appearance: SheetAppearance };

/** Each search narrows from its first radius. The first covers a hand-held phone, the second a bump. */
const NORMAL_SEARCH_RADII_PX = [10, 3];
const WIDE_SEARCH_RADII_PX = [30, 10, 3];

/** The wide search runs when the support falls below this fraction of its last value. */
const WIDE_SEARCH_SUPPORT_RATIO = 0.8;

/** After a larger movement, the scanlines are placed again on the new outline. */
const REMEASURE_DISTANCE_PX = 2;

/** A view is clear when its weakest side has this fraction of `bestSupport`. */
const CLEAR_VIEW_SUPPORT_RATIO = 0.75;

/** A single straight edge may belong to anything. */
const MIN_SIDE_COUNT = 2;
const MIN_SUPPORT = 0.15;

function measureSheet(frame: RgbaFrame, sheet: TrackedSheet, radiiPx: number[]): Measurement {
  const matchers = createMatchers(sheet.appearance);
  let { corners, outline } = sheet;
  for (const radiusPx of radiiPx) {
    const startCorners = corners;
    outline = measureOutline(frame, startCorners, radiusPx, matchers);
    const shapeEquations = createShapeEquations(
      startCorners,
      outline,
      sheet.reference.corners,
      frame,
    );
    corners = fitCorners(startCorners, outline, shapeEquations);
    if (!isConvexClockwise(corners)) return { corners, outline, support: 0 };
    if (getMaxCornerDistance(corners, startCorners) < REMEASURE_DISTANCE_PX) break;
  }
  return { corners, outline, support: getMean(outline, getSideSupport) };
}

function searchSheet(frame: RgbaFrame, sheet: TrackedSheet): Measurement {
  const normal = measureSheet(frame, sheet, NORMAL_SEARCH_RADII_PX);
  if (normal.support >= WIDE_SEARCH_SUPPORT_RATIO * sheet.support) return normal;
  const wide = measureSheet(frame, sheet, WIDE_SEARCH_RADII_PX);
  return wide.support > normal.support ? wide : normal;
}

function updateReference(
  reference: ReferenceView,
  { corners, outline }: Measurement,
): ReferenceView {
  const support = Math.min(...outline.map(getSideSupport));
  if (support <= CLEAR_VIEW_SUPPORT_RATIO * reference.bestSupport) return reference;
  return { corners, bestSupport: Math.max(support, reference.bestSupport) };
}

/** Follows `sheet` into the next frame. Returns null when too little of its outline is found. */
export function trackSheet(frame: RgbaFrame, sheet: TrackedSheet): TrackedSheet | null {
  const measurement = searchSheet(frame, sheet);
  const { outline, support } = measurement;
  if (countSides(outline) < MIN_SIDE_COUNT || support < MIN_SUPPORT) return null;
  return {
    ...measurement,
    reference: updateReference(sheet.reference, measurement),
    appearance: updateAppearance(sheet.appearance, outline),
  };
}

/** Learns the shape and appearance of the sheet that was detected at `corners`. */
export function startTracking(frame: RgbaFrame, corners: Quad): TrackedSheet | null {
  const outline = measureNearbyOutline(frame, corners);
  if (countSides(outline) < MIN_SIDE_COUNT) return null;
  const reference = { corners, bestSupport: 0 };
  const appearance = createAppearance(outline);
  return trackSheet(frame, { corners, outline, support: 0, reference, appearance });
}
