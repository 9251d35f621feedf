import { findBestItem, getSum } from '@/lib/collections';
import type { RgbaFrame } from '@/models/tracking';
import type { EdgeColors } from '../color-difference';
import { type Candidate, findCandidates } from './candidate-quads';
import type { EdgeLine } from './edge-line';
import { getPaperLikeness, integrateOverGaps, sampleColorBeside } from './gap-evidence';
import { COLOR_SAMPLE_DISTANCE_PX, type LineSegment } from './line-segments';
import { mergeSegments } from './merge-segments';
import { selectSheet } from './select-sheet';
import { TOP_SHEET_GAP_MODEL } from './stack-evidence';

/** A side may show only at a corner that projects from the stack. */
const MIN_SIDE_SUPPORT_FRACTION = 0.04;

/** A sheet is part of a stack when this much of its perimeter has paper on both sides. */
const MIN_OVERLAP_FRACTION = 0.05;

/** Returns whether `edge` has the paper's colour on either side and the desk's on the other. */
function isPaperBoundary(edge: EdgeColors, reference: EdgeLine): boolean {
  return (
    getPaperLikeness(edge.innerColor, reference) * getPaperLikeness(edge.outerColor, reference) < 0
  );
}

/** Returns the line whose colours most of the sheet's visible outline shares. */
function findTypicalLine(sheet: Candidate): EdgeLine {
  const lines = sheet.map((side) => side.start.outgoing.line);
  return findBestItem(lines, (line) =>
    getSum(sheet, (side) => (isPaperBoundary(side.start.outgoing.line, line) ? side.support : 0)),
  );
}

function hasPaperOnBothSides(line: EdgeLine, position: number, frame: RgbaFrame): boolean {
  return [-COLOR_SAMPLE_DISTANCE_PX, COLOR_SAMPLE_DISTANCE_PX].every(
    (distancePx) =>
      getPaperLikeness(sampleColorBeside(line, position, distancePx, frame), line) > 0,
  );
}

function overlapsOtherPaper(sheet: Candidate, frame: RgbaFrame): boolean {
  const overlapLength = getSum(sheet, (side) =>
    integrateOverGaps(side, (line, position) =>
      hasPaperOnBothSides(line, position, frame) ? 1 : 0,
    ),
  );
  return overlapLength > MIN_OVERLAP_FRACTION * getSum(sheet, (side) => side.length);
}

/**
 * Returns the top sheet of the stack that `sheet` is part of, or `sheet` itself if it lies alone.
 * Only the edges between paper and desk are searched, so much shorter ones can count as sides.
 */
export function findTopSheet(
  sheet: Candidate,
  segments: LineSegment[],
  frame: RgbaFrame,
): Candidate {
  if (!overlapsOtherPaper(sheet, frame)) return sheet;
  const reference = findTypicalLine(sheet);
  const lines = mergeSegments(segments.filter((segment) => isPaperBoundary(segment, reference)));
  const candidates = findCandidates(lines, frame, MIN_SIDE_SUPPORT_FRACTION);
  const topSheet = selectSheet([sheet, ...candidates], frame, TOP_SHEET_GAP_MODEL);
  return topSheet && overlapsOtherPaper(topSheet, frame) ? topSheet : sheet;
}
