import type { EdgeColors } from '../color-difference';
import type { Line } from './line';

/** A range of positions on a line in which the frame shows an edge. */
export type EdgeInterval = {
  start: number;
  end: number;
  weight: number;
  /** How well the colours beside the interval match those of its line, from 0 to 1. */
  innerSimilarity: number;
  outerSimilarity: number;
};

/** A possible side of a sheet, with its main segment's colours and sorted, disjoint intervals. */
export type EdgeLine = Line &
  EdgeColors & {
    contrast: number;
    intervals: EdgeInterval[];
    /** The weighted length of all intervals. */
    support: number;
  };

/** Returns the same edge as the side of a sheet that lies on its other side. */
export function reverseEdgeLine(line: EdgeLine): EdgeLine {
  return {
    ...line,
    directionX: -line.directionX,
    directionY: -line.directionY,
    innerColor: line.outerColor,
    outerColor: line.innerColor,
    intervals: line.intervals
      .map((interval) => ({
        start: -interval.end,
        end: -interval.start,
        weight: interval.weight,
        innerSimilarity: interval.outerSimilarity,
        outerSimilarity: interval.innerSimilarity,
      }))
      .reverse(),
  };
}

/** Returns the weighted length of visible edge that lies before `position`. */
export function getSupportBefore({ intervals }: EdgeLine, position: number): number {
  let support = 0;
  for (let index = 0; index < intervals.length && intervals[index].start < position; index++) {
    const { start, end, weight } = intervals[index];
    support += weight * (Math.min(end, position) - start);
  }
  return support;
}

/** Returns the weighted length of visible edge between two positions that has the line's inner colour. */
export function getMatchingSupport({ intervals }: EdgeLine, from: number, to: number): number {
  let support = 0;
  for (let index = 0; index < intervals.length && intervals[index].start < to; index++) {
    const { start, end, weight, innerSimilarity } = intervals[index];
    if (end > from)
      support += weight * innerSimilarity * (Math.min(end, to) - Math.max(start, from));
  }
  return support;
}
