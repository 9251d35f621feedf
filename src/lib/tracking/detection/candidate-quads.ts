import { selectBest } from '@/lib/collections';
import type { Quad, Size } from '@/models/geometry';
import type { EdgeLine } from './edge-line';
import { findLineCorners, type LineCorner } from './line-corners';

/** The part of a line between two corners. `support` is its weighted length of visible edge. */
export type CandidateSide = { start: LineCorner; end: LineCorner; length: number; support: number };

/** Four sides, clockwise. */
export type Candidate = [CandidateSide, CandidateSide, CandidateSide, CandidateSide];

const MIN_SIDE_LENGTH_PX = 30;

/** A sheet has at least one of the frame's clearest corners, so the search starts only from those. */
const MAX_ORIGIN_COUNT = 24;

function createSide(
  start: LineCorner,
  end: LineCorner,
  minSupportFraction: number,
): CandidateSide | null {
  const length = end.incoming.position - start.outgoing.position;
  if (length < MIN_SIDE_LENGTH_PX) return null;
  const support = end.incoming.supportBefore - start.outgoing.supportBefore;
  return support < minSupportFraction * length ? null : { start, end, length, support };
}

function findCycles(
  origin: LineCorner,
  cornersByLine: LineCorner[][],
  minSupportFraction: number,
): Candidate[] {
  const findSides = (start: LineCorner) =>
    cornersByLine[start.outgoing.lineIndex]
      .map((end) => createSide(start, end, minSupportFraction))
      .filter((side) => side !== null);
  const closingCorners = cornersByLine.map((corners) =>
    corners.find((corner) => corner.outgoing.lineIndex === origin.incoming.lineIndex),
  );
  const candidates: Candidate[] = [];
  for (const first of findSides(origin)) {
    for (const second of findSides(first.end)) {
      const closingCorner = closingCorners[second.end.outgoing.lineIndex];
      const third = closingCorner && createSide(second.end, closingCorner, minSupportFraction);
      const fourth = third && createSide(third.end, origin, minSupportFraction);
      if (third && fourth) candidates.push([first, second, third, fourth]);
    }
  }
  return candidates;
}

/**
 * Returns cycles of four sides that each show an edge along `minSupportFraction` of their length.
 * Four right turns make each cycle convex.
 */
export function findCandidates(
  lines: EdgeLine[],
  frameSize: Size,
  minSupportFraction: number,
): Candidate[] {
  const cornersByLine = findLineCorners(lines, frameSize);
  const getClarity = (corner: LineCorner) => corner.visibility - corner.penalty;
  const candidates: Candidate[] = [];
  for (const origin of selectBest(cornersByLine.flat(), getClarity, MAX_ORIGIN_COUNT)) {
    candidates.push(...findCycles(origin, cornersByLine, minSupportFraction));
    // Without this corner, no later origin finds the same cycles again.
    const { lineIndex } = origin.incoming;
    cornersByLine[lineIndex] = cornersByLine[lineIndex].filter((corner) => corner !== origin);
  }
  return candidates;
}

export function getCandidateCorners([first, second, third, fourth]: Candidate): Quad {
  return [first.start.point, second.start.point, third.start.point, fourth.start.point];
}
