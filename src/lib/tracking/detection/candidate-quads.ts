import type { LineCorner } from './line-corners';

/** The part of a line between two corners. `support` is its weighted length of visible edge. */
export type CandidateSide = { start: LineCorner; end: LineCorner; length: number; support: number };

/** Four sides, clockwise. */
export type Candidate = [CandidateSide, CandidateSide, CandidateSide, CandidateSide];

const MIN_SIDE_LENGTH_PX = 30;

/** A hand may hide the rest of a side. */
const MIN_SIDE_SUPPORT_FRACTION = 0.15;

function findSides(start: LineCorner, cornersByLine: LineCorner[][]): CandidateSide[] {
  const { lineIndex, position, supportBefore } = start.outgoing;
  const ends = cornersByLine[lineIndex];
  const sides: CandidateSide[] = [];
  for (let index = 0; index < ends.length; index++) {
    const end = ends[index];
    const length = end.incoming.position - position;
    const support = end.incoming.supportBefore - supportBefore;
    if (length >= MIN_SIDE_LENGTH_PX && support >= MIN_SIDE_SUPPORT_FRACTION * length) {
      sides.push({ start, end, length, support });
    }
  }
  return sides;
}

/** Returns every cycle of four sides. Four right turns make it convex and clockwise. */
export function findCandidates(cornersByLine: LineCorner[][]): Candidate[] {
  const sidesByStart = new Map(
    cornersByLine.flat().map((corner) => [corner, findSides(corner, cornersByLine)]),
  );
  const candidates: Candidate[] = [];
  for (const origin of sidesByStart.keys()) {
    // Only the corner that leaves a cycle's lowest line starts it, so that each is found once.
    const { lineIndex } = origin.incoming;
    if (origin.outgoing.lineIndex < lineIndex) continue;
    const getNextSides = (corner: LineCorner) =>
      corner.outgoing.lineIndex < lineIndex ? [] : (sidesByStart.get(corner) ?? []);
    for (const first of getNextSides(origin)) {
      for (const second of getNextSides(first.end)) {
        const third = getNextSides(second.end).find(
          (side) => side.end.outgoing.lineIndex === lineIndex,
        );
        const fourth = third && getNextSides(third.end).find((side) => side.end === origin);
        if (third && fourth) candidates.push([first, second, third, fourth]);
      }
    }
  }
  return candidates;
}
