import { selectEvenly } from '@/lib/collections';
import { getDistance } from '@/lib/geometry/point';
import type { Point } from '@/models/geometry';
import type { RgbaFrame } from '@/models/tracking';
import { type EdgeColors, getColorDistance } from '../color-difference';
import { getMeanColor } from '../log-color';
import { fitLine, getPointOnLine, getPositionOnLine, type Line } from './line';

export type LineSegment = EdgeColors & {
  line: Line;
  points: Point[];
  start: Point;
  end: Point;
  length: number;
  /** The colour distance between the two sides. */
  contrast: number;
  /** From 0 for noise to 1 for a clear step between two surfaces. */
  weight: number;
};

/** Far enough from an edge to be clear of its blur, and near enough to stay in a sheet's margin. */
export const COLOR_SAMPLE_DISTANCE_PX = 3;
const MAX_COLOR_SAMPLE_COUNT = 10;

/** A thin line is usually ink, but may be a sketchbook's crease or the shadow of a sheet's edge. */
const THIN_LINE_WEIGHT = 0.6;

/** A step of this contrast has half weight. */
const NOISE_CONTRAST = 4;

/** Fits a segment to an ordered chain of edge points, and measures the colours beside it. */
export function createLineSegment(points: Point[], frame: RgbaFrame): LineSegment {
  const line = fitLine(points);
  const start = getPointOnLine(line, getPositionOnLine(line, points[0]));
  const end = getPointOnLine(line, getPositionOnLine(line, points[points.length - 1]));

  const samplePoints = selectEvenly(points, MAX_COLOR_SAMPLE_COUNT);
  const sampleColor = (distance: number) =>
    getMeanColor(frame, samplePoints, {
      x: -line.directionY * distance,
      y: line.directionX * distance,
    });
  const innerColor = sampleColor(COLOR_SAMPLE_DISTANCE_PX);
  const centerColor = sampleColor(0);
  const outerColor = sampleColor(-COLOR_SAMPLE_DISTANCE_PX);

  // The variation equals the contrast at a step, and exceeds it at a thin line.
  const contrast = getColorDistance(innerColor, outerColor);
  const variation =
    getColorDistance(innerColor, centerColor) + getColorDistance(centerColor, outerColor);
  const weight =
    (contrast + THIN_LINE_WEIGHT * (variation - contrast)) / (variation + NOISE_CONTRAST);
  return {
    line,
    points,
    start,
    end,
    length: getDistance(start, end),
    innerColor,
    outerColor,
    contrast,
    weight,
  };
}
