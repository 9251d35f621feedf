import { isConvexClockwise } from '@/lib/geometry/polygon';
import { createRectangleQuad } from '@/lib/geometry/quad';
import type { Quad } from '@/models/geometry';
import type { RgbaFrame } from '@/models/tracking';
import { matchCornerOrder, scaleCorners } from './corners';
import { findCandidates, getCandidateCorners } from './detection/candidate-quads';
import { linkEdgePoints } from './detection/edge-chains';
import { findEdgePoints } from './detection/edge-points';
import { SINGLE_SHEET_GAP_MODEL } from './detection/gap-evidence';
import { createLineSegment } from './detection/line-segments';
import { mergeSegments } from './detection/merge-segments';
import { selectSheet } from './detection/select-sheet';
import { findTopSheet } from './detection/top-sheet';
import { downsampleFrame, getDownsampleFactor } from './downsample-frame';
import { fitCorners } from './outline/fit-corners';
import { measureNearbyOutline } from './outline/measure-outline';

/** A hand may hide the rest of a side. */
const MIN_SIDE_SUPPORT_FRACTION = 0.12;

function findSheet(frame: RgbaFrame): Quad | null {
  const edgeMap = findEdgePoints(frame);
  const segments = linkEdgePoints(edgeMap).map((chain) => createLineSegment(chain, frame));
  const lines = mergeSegments(segments);
  const candidates = findCandidates(lines, frame, MIN_SIDE_SUPPORT_FRACTION);
  const sheet = selectSheet(candidates, frame, SINGLE_SHEET_GAP_MODEL);
  return sheet && getCandidateCorners(findTopSheet(sheet, segments, frame));
}

function refineCorners(corners: Quad, frame: RgbaFrame): Quad {
  const refinedCorners = fitCorners(corners, measureNearbyOutline(frame, corners));
  return isConvexClockwise(refinedCorners) ? refinedCorners : corners;
}

/** Returns the sheet's corners in frame pixels, clockwise from the top left, or null without one. */
export function detectPaper(frame: RgbaFrame): Quad | null {
  const factor = getDownsampleFactor(frame);
  const workingFrame = downsampleFrame(frame, factor);
  const coarseCorners = findSheet(workingFrame);
  if (!coarseCorners) return null;
  const corners = scaleCorners(refineCorners(coarseCorners, workingFrame), factor);
  return matchCornerOrder(corners, createRectangleQuad({ x: 0, y: 0 }, frame));
}
