import { createRectangleQuad } from '@/lib/geometry/quad';
import type { Quad } from '@/models/geometry';
import type { RgbaFrame } from '@/models/tracking';
import { matchCornerOrder, scaleCorners } from './corners';
import { findCandidateQuads } from './detection/candidate-quads';
import { mergeSegments } from './detection/edge-lines';
import { findEdgePoints } from './detection/edge-points';
import { findLineSegments } from './detection/line-segments';
import { downsampleFrame, getDownsampleFactor } from './downsample-frame';
import { fitCorners } from './outline/fit-corners';
import { getSupport, measureOutline } from './outline/measure-outline';

/** Returns the sheet's corners in frame pixels, clockwise from the top left, or null if there is none. */
export function detectPaper(frame: RgbaFrame): Quad | null {
  const factor = getDownsampleFactor(frame);
  const workingFrame = downsampleFrame(frame, factor);
  const lines = mergeSegments(findLineSegments(findEdgePoints(workingFrame)));
  for (const quad of findCandidateQuads(lines, workingFrame, 3)) {
    const outline = measureOutline(
      workingFrame,
      quad,
      2,
      (sample) => sample.strength / (sample.strength + 10),
    );
    if (getSupport(outline) < 0.55) continue;
    const corners = scaleCorners(fitCorners(quad, outline), factor);
    return matchCornerOrder(corners, createRectangleQuad({ x: 0, y: 0 }, frame));
  }
  return null;
}
