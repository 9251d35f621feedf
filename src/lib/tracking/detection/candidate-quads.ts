import { selectBest } from '../collections';
import type { LineCorner } from './line-corners';

/** The part of a line between two corners. `support` is its weighted length of visible edge. */
export type CandidateSide = { start: LineCorner; end: LineCorner; length: number; support: number };

/** Four sides, clockwise. */
export type Candidate = [CandidateSide, CandidateSide, CandidateSide, CandidateSide];

const MIN_SIDE_LENGTH_PX = 30;

/** A hand may hide the rest of a side. */
const MIN_SIDE_SUPPORT_FRACTION = 0.12;

/** A sheet has at least one of the frame's clearest corners, so the search starts only from those. */
const MAX_ORIGIN_COUNT = 24;

function createSide(start: LineCorner, end: LineCorner): CandidateSide | null {
  const length = end.incoming.position - start.outgoing.position;
  if (length < MIN_SIDE_LENGTH_PX) return null;
  const support = end.incoming.supportBefore - start.outgoing.supportBefore;
  return support < MIN_SIDE_SUPPORT_FRACTION * length ? null : { start, end, length, support };
}

function findSides(start: LineCorner, cornersByLine: LineCorner[][]): CandidateSide[] {
  return cornersByLine[start.outgoing.lineIndex]
    .map((end) => createSide(start, end))
    .filter((side) => side !== null);
}

function findCycles(origin: LineCorner, cornersByLine: LineCorner[][]): Candidate[] {
  const closingCorners = cornersByLine.map((corners) =>
    corners.find((corner) => corner.outgoing.lineIndex === origin.incoming.lineIndex),
  );
  const candidates: Candidate[] = [];
  for (const first of findSides(origin, cornersByLine)) {
    for (const second of findSides(first.end, cornersByLine)) {
      const closingCorner = closingCorners[second.end.outgoing.lineIndex];
      const third = closingCorner && createSide(second.end, closingCorner);
      const fourth = third && createSide(third.end, origin);
      if (third && fourth) candidates.push([first, second, third, fourth]);
    }
  }
  return candidates;
}

/** Returns cycles of four sides, some more than once. Four right turns make each one convex. */
export function findCandidates(cornersByLine: LineCorner[][]): Candidate[] {
  const getClarity = (corner: LineCorner) => corner.visibility - corner.penalty;
  const origins = selectBest(cornersByLine.flat(), getClarity, MAX_ORIGIN_COUNT);
  return origins.flatMap((origin) => findCycles(origin, cornersByLine));
}
