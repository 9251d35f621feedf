import type { Point, Size } from '@/models/geometry';
import { getColorSimilarity } from '../color-difference';
import { type EdgeLine, getMatchingSupport, getSupportBefore, reverseEdgeLine } from './edge-line';
import { getAngleSine, getCrossingPosition, getPointOnLine } from './line';

/** Where a corner lies on one of its two lines. */
type LinePosition = { line: EdgeLine; lineIndex: number; position: number; supportBefore: number };

/** A right turn from one directed line onto another. */
export type LineCorner = {
  point: Point;
  incoming: LinePosition;
  outgoing: LinePosition;
  /** The evidence that the two lines are not sides of one sheet. */
  penalty: number;
  /** From 0 when the corner is hidden to 1 when both edges run right up to it. */
  visibility: number;
};

/** Perspective can make a right angle look like 30° to 150°. */
const MIN_ANGLE_SINE = 0.5;
const MAX_DISTANCE_OUTSIDE_FRAME_PX = 50;

/** Each line must show this much edge on the sheet's side of the corner. */
const MIN_SUPPORT_PX = 7;

/** The desk varies more than the sheet, so the outer colour counts for less. */
const INNER_MISMATCH_PENALTY = 0.35;
const OUTER_MISMATCH_PENALTY = 0.2;

/** A sheet's edges end at its corners, while those of tiles and grids continue past them. */
const OVERSHOOT_PENALTY = 0.6;
const OVERSHOOT_START_PX = 3;
const OVERSHOOT_END_PX = 19;

/** The frame's border hides an overshoot, so a corner near it is in doubt unless it is visible. */
const BORDER_PENALTY = 0.7;
const BORDER_MARGIN_PX = 8;

const VISIBILITY_RADIUS_PX = 30;

function getMismatchPenalty(first: EdgeLine, second: EdgeLine): number {
  const contrast = Math.min(first.contrast, second.contrast);
  return (
    INNER_MISMATCH_PENALTY *
      (1 - getColorSimilarity(first.innerColor, second.innerColor, contrast)) +
    OUTER_MISMATCH_PENALTY * (1 - getColorSimilarity(first.outerColor, second.outerColor, contrast))
  );
}

function getOvershootPenalty(incoming: LinePosition, outgoing: LinePosition): number {
  const overshoot =
    getMatchingSupport(
      incoming.line,
      incoming.position + OVERSHOOT_START_PX,
      incoming.position + OVERSHOOT_END_PX,
    ) +
    getMatchingSupport(
      outgoing.line,
      outgoing.position - OVERSHOOT_END_PX,
      outgoing.position - OVERSHOOT_START_PX,
    );
  return (OVERSHOOT_PENALTY * overshoot) / (OVERSHOOT_END_PX - OVERSHOOT_START_PX);
}

function getVisibility(incoming: LinePosition, outgoing: LinePosition): number {
  const incomingSupport =
    incoming.supportBefore -
    getSupportBefore(incoming.line, incoming.position - VISIBILITY_RADIUS_PX);
  const outgoingSupport =
    getSupportBefore(outgoing.line, outgoing.position + VISIBILITY_RADIUS_PX) -
    outgoing.supportBefore;
  return Math.min(incomingSupport, outgoingSupport) / VISIBILITY_RADIUS_PX;
}

function createLinePosition(line: EdgeLine, lineIndex: number, position: number): LinePosition {
  return { line, lineIndex, position, supportBefore: getSupportBefore(line, position) };
}

function createCorner(
  lines: EdgeLine[],
  fromIndex: number,
  toIndex: number,
  { width, height }: Size,
): LineCorner | null {
  const from = lines[fromIndex];
  const to = lines[toIndex];
  const incoming = createLinePosition(from, fromIndex, getCrossingPosition(from, to));
  if (incoming.supportBefore < MIN_SUPPORT_PX) return null;
  const outgoing = createLinePosition(to, toIndex, getCrossingPosition(to, from));
  if (to.support - outgoing.supportBefore < MIN_SUPPORT_PX) return null;

  const point = getPointOnLine(from, incoming.position);
  const distanceOutside = Math.max(-point.x, -point.y, point.x - width, point.y - height);
  if (distanceOutside > MAX_DISTANCE_OUTSIDE_FRAME_PX) return null;

  const visibility = getVisibility(incoming, outgoing);
  const borderPenalty = distanceOutside > -BORDER_MARGIN_PX ? BORDER_PENALTY * (1 - visibility) : 0;
  const penalty =
    getMismatchPenalty(from, to) + getOvershootPenalty(incoming, outgoing) + borderPenalty;
  return { point, incoming, outgoing, penalty, visibility };
}

/** Takes each line in both directions, and returns all corners, grouped by `incoming.lineIndex`. */
export function findLineCorners(edgeLines: EdgeLine[], frameSize: Size): LineCorner[][] {
  const lines = edgeLines.flatMap((line) => [line, reverseEdgeLine(line)]);
  return lines.map((from, fromIndex) => {
    const corners: LineCorner[] = [];
    for (let toIndex = 0; toIndex < lines.length; toIndex++) {
      if (getAngleSine(from, lines[toIndex]) < MIN_ANGLE_SINE) continue;
      const corner = createCorner(lines, fromIndex, toIndex, frameSize);
      if (corner) corners.push(corner);
    }
    return corners;
  });
}
