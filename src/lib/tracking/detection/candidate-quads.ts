import type { LineCorner } from './line-corners';

/** The part of a line between two corners. `support` is its weighted length of visible edge. */
export type CandidateSide = { start: LineCorner; end: LineCorner; length: number; support: number };

/** Four sides, clockwise. */
export type Candidate = [CandidateSide, CandidateSide, CandidateSide, CandidateSide];

const MIN_SIDE_LENGTH_PX = 30;

/** A hand may hide the rest of a side. */
const MIN_SIDE_SUPPORT_FRACTION = 0.12;

/** Bounds the work on a pattern such as tiles, which forms very many quadrilaterals. */
const MAX_CANDIDATE_COUNT = 1500;

function createSide(start: LineCorner, end: LineCorner): CandidateSide | null {
  const length = end.incoming.position - start.outgoing.position;
  if (length < MIN_SIDE_LENGTH_PX) return null;
  const support = end.incoming.supportBefore - start.outgoing.supportBefore;
  return support < MIN_SIDE_SUPPORT_FRACTION * length ? null : { start, end, length, support };
}

/** Returns the sides that leave `start` and turn onto a line after `firstLineIndex`. */
function findSides(
  start: LineCorner,
  cornersByLine: LineCorner[][],
  firstLineIndex: number,
): CandidateSide[] {
  const ends = cornersByLine[start.outgoing.lineIndex];
  const sides: CandidateSide[] = [];
  for (let index = 0; index < ends.length; index++) {
    const side = ends[index].outgoing.lineIndex > firstLineIndex && createSide(start, ends[index]);
    if (side) sides.push(side);
  }
  return sides;
}

/** Returns the cycles whose lowest line index is `lineIndex`, so that each is found only once. */
function findCycles(
  cornersByLine: LineCorner[][],
  lineIndex: number,
  closingCorners: (LineCorner | undefined)[],
): Candidate[] {
  const candidates: Candidate[] = [];
  for (const origin of cornersByLine[lineIndex]) {
    if (origin.outgoing.lineIndex < lineIndex) continue;
    for (const first of findSides(origin, cornersByLine, lineIndex)) {
      for (const second of findSides(first.end, cornersByLine, lineIndex)) {
        const closingCorner = closingCorners[second.end.outgoing.lineIndex];
        const third = closingCorner && createSide(second.end, closingCorner);
        const fourth = third && createSide(third.end, origin);
        if (third && fourth) candidates.push([first, second, third, fourth]);
      }
    }
  }
  return candidates;
}

/** Returns cycles of four sides, strongest lines first. Four right turns make each one convex. */
export function findCandidates(cornersByLine: LineCorner[][]): Candidate[] {
  const cornerTable = cornersByLine.map(
    () => new Array<LineCorner | undefined>(cornersByLine.length),
  );
  for (const corner of cornersByLine.flat()) {
    cornerTable[corner.outgoing.lineIndex][corner.incoming.lineIndex] = corner;
  }
  const candidates: Candidate[] = [];
  for (const [lineIndex, closingCorners] of cornerTable.entries()) {
    if (candidates.length >= MAX_CANDIDATE_COUNT) break;
    candidates.push(...findCycles(cornersByLine, lineIndex, closingCorners));
  }
  return candidates;
}
