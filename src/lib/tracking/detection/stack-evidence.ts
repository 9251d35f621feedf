import type { RgbaFrame } from '@/models/tracking';
import type { EdgeLine } from './edge-line';
import { type GapModel, getPaperLikeness, sampleColorBeside } from './gap-evidence';
import { COLOR_SAMPLE_DISTANCE_PX } from './line-segments';

/** Two pixels this far apart along a side differ by more than this only where something crosses it. */
const CROSSING_SAMPLE_SPACING_PX = 2;
const MIN_CROSSING_LUMA_STEP = 8;

/** An edge's shadow is a line at one of these distances that is this much darker than both sides. */
const SHADOW_DISTANCES_PX = [-1, 0, 1];
const MIN_SHADOW_LUMA_STEP = 3;

/** A lower sheet's side runs under the top sheet, so the marks on the top sheet cross it. */
const CROSSING_EVIDENCE = -0.7;

/** The top sheet's side is uncrossed even over other paper, and may cast a shadow there. These add up. */
const UNCROSSED_EVIDENCE = 1;
const OVERLAP_EVIDENCE = 0.5;
const SHADOW_EVIDENCE = 1.5;

function getTopSheetEvidence(line: EdgeLine, position: number, frame: RgbaFrame): number {
  const sampleColor = (distancePx: number, advancePx = 0) =>
    sampleColorBeside(line, position + advancePx, distancePx, frame);

  const innerColor = sampleColor(COLOR_SAMPLE_DISTANCE_PX);
  const nextInnerColor = sampleColor(COLOR_SAMPLE_DISTANCE_PX, CROSSING_SAMPLE_SPACING_PX);
  if (Math.abs(innerColor.luma - nextInnerColor.luma) > MIN_CROSSING_LUMA_STEP)
    return CROSSING_EVIDENCE;

  const innerLikeness = getPaperLikeness(innerColor, line);
  if (innerLikeness <= 0) return innerLikeness;

  const outerColor = sampleColor(-COLOR_SAMPLE_DISTANCE_PX);
  const hasOverlap = getPaperLikeness(outerColor, line) > 0;
  const maxShadowLuma = Math.min(innerColor.luma, outerColor.luma) - MIN_SHADOW_LUMA_STEP;
  const hasShadow = SHADOW_DISTANCES_PX.some(
    (distancePx) => sampleColor(distancePx).luma < maxShadowLuma,
  );
  return (
    UNCROSSED_EVIDENCE + (hasOverlap ? OVERLAP_EVIDENCE : 0) + (hasShadow ? SHADOW_EVIDENCE : 0)
  );
}

/** Rates a gap as part of the top sheet's side, whose edge is invisible against the paper below. */
export const TOP_SHEET_GAP_MODEL: GapModel = {
  maxEvidence: UNCROSSED_EVIDENCE + OVERLAP_EVIDENCE + SHADOW_EVIDENCE,
  getEvidence: getTopSheetEvidence,
};
