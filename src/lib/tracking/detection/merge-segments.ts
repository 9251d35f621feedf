import { getSum, selectBest } from '@/lib/collections';
import { type EdgeColors, getColorSimilarity } from '../color-difference';
import type { EdgeInterval, EdgeLine } from './edge-line';
import { CELL_SIZE_PX } from './edge-points';
import { fitLine, getAngleSine, getDistanceToLine, getPositionOnLine, type Line } from './line';
import type { LineSegment } from './line-segments';

/** These limits bound the work in a cluttered frame. The best-supported segments and lines are used. */
const MAX_SEGMENT_COUNT = 250;
const MAX_SEED_COUNT = 90;
const MAX_LINE_COUNT = 50;

/** A shorter segment's direction is too uncertain to start a line. */
const MIN_SEED_SUPPORT_PX = 6;

const MAX_MERGE_ANGLE_SINE = 0.2;
const MAX_MERGE_DISTANCE_PX = 2.2;

/** A line is less certain far from its points, so the merge distance grows at this rate. */
const MERGE_DISTANCE_SLOPE = 0.02;

const MIN_COLOR_SIMILARITY = 0.5;

function getSegmentSupport(segment: LineSegment): number {
  return segment.length * segment.weight;
}

function isNearLine(segment: LineSegment, line: Line): boolean {
  const separation = Math.abs(getPositionOnLine(line, segment.line));
  const tolerance = MAX_MERGE_DISTANCE_PX + MERGE_DISTANCE_SLOPE * separation;
  return (
    getDistanceToLine(line, segment.start) < tolerance &&
    getDistanceToLine(line, segment.end) < tolerance
  );
}

/** Returns a segment's colours as seen in the direction of `line`. */
function getAlignedColors(
  { line: own, innerColor, outerColor }: LineSegment,
  line: Line,
): EdgeColors {
  const isAligned = own.directionX * line.directionX + own.directionY * line.directionY > 0;
  return isAligned
    ? { innerColor, outerColor }
    : { innerColor: outerColor, outerColor: innerColor };
}

function createInterval(segment: LineSegment, seed: LineSegment, line: Line): EdgeInterval {
  const colors = getAlignedColors(segment, line);
  const seedColors = getAlignedColors(seed, line);
  const contrast = Math.min(segment.contrast, seed.contrast);
  const positions = [getPositionOnLine(line, segment.start), getPositionOnLine(line, segment.end)];
  return {
    start: Math.min(...positions) - CELL_SIZE_PX / 2,
    end: Math.max(...positions) + CELL_SIZE_PX / 2,
    weight: segment.weight,
    innerSimilarity: getColorSimilarity(colors.innerColor, seedColors.innerColor, contrast),
    outerSimilarity: getColorSimilarity(colors.outerColor, seedColors.outerColor, contrast),
  };
}

/** One side is enough: paint changes the inner colour, and a patterned desk the outer colour. */
function hasSeedColor(segment: LineSegment, seed: LineSegment): boolean {
  const { innerSimilarity, outerSimilarity } = createInterval(segment, seed, seed.line);
  return Math.max(innerSimilarity, outerSimilarity) >= MIN_COLOR_SIMILARITY;
}

function removeOverlaps(intervals: EdgeInterval[]): EdgeInterval[] {
  const disjointIntervals: EdgeInterval[] = [];
  let previousEnd = -Infinity;
  for (const interval of [...intervals].sort((first, second) => first.start - second.start)) {
    if (interval.end <= previousEnd) continue;
    disjointIntervals.push({ ...interval, start: Math.max(interval.start, previousEnd) });
    previousEnd = interval.end;
  }
  return disjointIntervals;
}

/** Extends the first of `segments` with each later one that continues it. */
function extractLine(segments: LineSegment[]): {
  edgeLine: EdgeLine;
  otherSegments: LineSegment[];
} {
  const seed = segments[0];
  const members = [seed];
  const otherSegments: LineSegment[] = [];
  let { line, points } = seed;
  for (let index = 1; index < segments.length; index++) {
    const segment = segments[index];
    const isParallel = Math.abs(getAngleSine(line, segment.line)) < MAX_MERGE_ANGLE_SINE;
    if (isParallel && isNearLine(segment, line) && hasSeedColor(segment, seed)) {
      members.push(segment);
      points = points.concat(segment.points);
      line = fitLine(points);
    } else {
      otherSegments.push(segment);
    }
  }
  const intervals = removeOverlaps(members.map((segment) => createInterval(segment, seed, line)));
  const support = getSum(intervals, ({ start, end, weight }) => weight * (end - start));
  return {
    edgeLine: {
      ...line,
      ...getAlignedColors(seed, line),
      contrast: seed.contrast,
      intervals,
      support,
    },
    otherSegments,
  };
}

/** Counts contrast, so that a short visible part of a side outranks the grain of the desk. */
function getLineSalience(line: EdgeLine): number {
  return line.support * Math.log1p(line.contrast);
}

/** Joins collinear segments, so that a side interrupted by a hand or a pen is one line. */
export function mergeSegments(segments: LineSegment[]): EdgeLine[] {
  let remaining = selectBest(segments, getSegmentSupport, MAX_SEGMENT_COUNT);
  const lines: EdgeLine[] = [];
  while (remaining.length > 0 && lines.length < MAX_SEED_COUNT) {
    if (getSegmentSupport(remaining[0]) < MIN_SEED_SUPPORT_PX) break;
    const { edgeLine, otherSegments } = extractLine(remaining);
    lines.push(edgeLine);
    remaining = otherSegments;
  }
  return selectBest(lines, getLineSalience, MAX_LINE_COUNT);
}
