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
import { createShapeEquations, fitCorners } from './outline/fit-corners';
import {
  measureNearbyOutline,
  measureOutline,
  NEARBY_RADIUS_PX,
  type Outline,
  SCANLINES_PER_SIDE,
} from './outline/measure-outline';
import { getSheetShape, type SheetShape } from './sheet-shape';
import { getMean, getSum } from './statistics';

export type TrackedSheet = {
  corners: Quad;
  shape: SheetShape;
  appearance: SheetAppearance;
  /** The number of sides that the latest frame shows. */
  sideCount: number;
  /** The weighted fraction of scanlines that found the sheet's edge in the latest frame. */
  support: number;
};

type Measurement = { corners: Quad; outline: Outline; support: number };

/** Covers the motion of a hand-held phone between frames. */
const SEARCH_RADIUS_PX = 10;

/** Covers a bump. It is searched when the support falls below this fraction of its last value. */
const WIDE_SEARCH_RADIUS_PX = 30;
const WIDE_SEARCH_SUPPORT_RATIO = 0.8;

/** After a larger movement, the scanlines are placed again on the new outline. */
const REMEASURE_DISTANCE_PX = 2;

/** The shape is learned only while every side has at least this support. */
const MIN_SHAPE_SUPPORT = 0.45;
const SHAPE_LEARNING_RATE = 0.2;

/** A single straight edge may belong to anything. */
const MIN_SIDE_COUNT = 2;
const MIN_SUPPORT = 0.2;

function getSideSupports(outline: Outline): number[] {
  return outline.map((samples) => getSum(samples, (sample) => sample.weight) / SCANLINES_PER_SIDE);
}

function countSides(outline: Outline): number {
  return outline.filter((samples) => samples.length > 0).length;
}

function measureSheet(
  frame: RgbaFrame,
  sheet: TrackedSheet,
  startCorners: Quad,
  radiusPx: number,
): Measurement {
  const outline = measureOutline(frame, startCorners, radiusPx, createMatchers(sheet.appearance));
  const corners = fitCorners(
    startCorners,
    outline,
    createShapeEquations(startCorners, sheet.shape, frame),
  );
  if (!isConvexClockwise(corners)) return { corners: startCorners, outline, support: 0 };
  if (
    radiusPx > NEARBY_RADIUS_PX &&
    getMaxCornerDistance(corners, startCorners) > REMEASURE_DISTANCE_PX
  ) {
    return measureSheet(frame, sheet, corners, Math.floor(radiusPx / 3));
  }
  return { corners, outline, support: getMean(getSideSupports(outline), (support) => support) };
}

function searchSheet(frame: RgbaFrame, sheet: TrackedSheet): Measurement {
  const nearby = measureSheet(frame, sheet, sheet.corners, SEARCH_RADIUS_PX);
  if (nearby.support >= WIDE_SEARCH_SUPPORT_RATIO * sheet.support) return nearby;
  const wide = measureSheet(frame, sheet, sheet.corners, WIDE_SEARCH_RADIUS_PX);
  return wide.support > nearby.support ? wide : nearby;
}

function updateShape(
  shape: SheetShape,
  { corners, outline }: Measurement,
  frame: RgbaFrame,
): SheetShape {
  if (Math.min(...getSideSupports(outline)) < MIN_SHAPE_SUPPORT) return shape;
  const { logAspect, skew } = getSheetShape(corners, frame);
  return {
    logAspect: shape.logAspect + (logAspect - shape.logAspect) * SHAPE_LEARNING_RATE,
    skew: shape.skew + (skew - shape.skew) * SHAPE_LEARNING_RATE,
  };
}

/** Follows `sheet` into the next frame. Returns null when too little of its outline is found. */
export function trackSheet(frame: RgbaFrame, sheet: TrackedSheet): TrackedSheet | null {
  const measurement = searchSheet(frame, sheet);
  const { corners, outline, support } = measurement;
  const sideCount = countSides(outline);
  if (sideCount < MIN_SIDE_COUNT || support < MIN_SUPPORT) return null;
  return {
    corners,
    shape: updateShape(sheet.shape, measurement, frame),
    appearance: updateAppearance(sheet.appearance, outline),
    sideCount,
    support,
  };
}

/** Learns the shape and appearance of the sheet that was detected at `corners`. */
export function startTracking(frame: RgbaFrame, corners: Quad): TrackedSheet | null {
  const outline = measureNearbyOutline(frame, corners);
  const sideCount = countSides(outline);
  if (sideCount < MIN_SIDE_COUNT) return null;
  const shape = getSheetShape(corners, frame);
  return trackSheet(frame, {
    corners,
    shape,
    appearance: createAppearance(outline),
    sideCount,
    support: 0,
  });
}
