import { CELL_SIZE_PX } from './edge-points';
import { fitLine, getAngleSine, getDistanceToLine, getPositionOnLine, type Line } from './line';
import type { LineSegment } from './line-segments';

type Interval = { start: number; end: number };

/** A line with the intervals of position in which the frame shows an edge on it. */
export type EdgeLine = Line & { intervals: Interval[] };

/** These limits bound the work in a cluttered frame. The longest segments and lines are used. */
const MAX_SEGMENT_COUNT = 160;
const MAX_LINE_COUNT = 30;

/** A shorter segment's direction is too uncertain to start a line. */
const MIN_SEED_LENGTH_PX = 12;

const MAX_MERGE_ANGLE_SINE = 0.2;
const MAX_MERGE_DISTANCE_PX = 1.5;

/** A line is less certain far from its points, so the merge distance grows at this rate. */
const MERGE_DISTANCE_SLOPE = 0.02;

function isCollinear(line: Line, segment: LineSegment): boolean {
  if (Math.abs(getAngleSine(line, segment.line)) > MAX_MERGE_ANGLE_SINE) return false;
  const separation = Math.abs(getPositionOnLine(line, segment.line));
  const tolerance = MAX_MERGE_DISTANCE_PX + MERGE_DISTANCE_SLOPE * separation;
  return (
    getDistanceToLine(line, segment.start) < tolerance &&
    getDistanceToLine(line, segment.end) < tolerance
  );
}

function createEdgeLine(line: Line, segments: LineSegment[]): EdgeLine {
  const intervals = segments.map((segment) => {
    const center =
      getPositionOnLine(line, segment.start) / 2 + getPositionOnLine(line, segment.end) / 2;
    const radius = (segment.length + CELL_SIZE_PX) / 2;
    return { start: center - radius, end: center + radius };
  });
  return { ...line, intervals };
}

/** Returns the length of visible edge on `line` between two positions, with `start` ≤ `end`. */
export function getSupportedLength({ intervals }: EdgeLine, start: number, end: number): number {
  let length = 0;
  for (let index = 0; index < intervals.length; index++) {
    const interval = intervals[index];
    if (interval.end > start && interval.start < end) {
      length += Math.min(end, interval.end) - Math.max(start, interval.start);
    }
  }
  return length;
}

/** Joins collinear segments, so that a side interrupted by a hand or a pen is one line. */
export function mergeSegments(segments: LineSegment[]): EdgeLine[] {
  let remaining = [...segments]
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_SEGMENT_COUNT);
  const lines: EdgeLine[] = [];
  while (remaining.length > 0 && remaining[0].length >= MIN_SEED_LENGTH_PX) {
    const members = [remaining[0]];
    const others: LineSegment[] = [];
    let { line } = remaining[0];
    for (const segment of remaining.slice(1)) {
      if (isCollinear(line, segment)) {
        members.push(segment);
        line = fitLine(members.flatMap((member) => member.points));
      } else {
        others.push(segment);
      }
    }
    lines.push(createEdgeLine(line, members));
    remaining = others;
  }
  return lines
    .map((line) => ({ line, length: getSupportedLength(line, -Infinity, Infinity) }))
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_LINE_COUNT)
    .map(({ line }) => line);
}
