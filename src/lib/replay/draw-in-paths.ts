import { type GuidePath, getGuidePaths } from '@/lib/guide/guide-paths';
import { type GuideGeometry, UNITS_PER_PAPER_WIDTH } from '@/models/guide-geometry';

/** Each element takes this part of the draw-in, so consecutive elements overlap in time. */
const ELEMENT_DURATION_FRACTION = 0.5;

export type DrawInPath = GuidePath & {
  /** At least the length of a stroke. Zero for the filled kinds. */
  dashLength: number;
  /** The part of the draw-in, from 0 to 1, during which the path appears. */
  startFraction: number;
  endFraction: number;
};

/** A Bézier spline is never longer than the polyline through its control points. */
function getControlPolygonLength(pathData: string): number {
  const values = pathData.slice(1).split(/[CL,]/).map(Number.parseFloat);
  let length = 0;
  for (let index = 2; index < values.length; index += 2) {
    length += Math.hypot(values[index] - values[index - 2], values[index + 1] - values[index - 1]);
  }
  return length;
}

/** Returns the guide's paths in geometry units, with the origin at the centre of the sheet. */
export function getDrawInPaths(geometry: GuideGeometry): DrawInPath[] {
  const paths = getGuidePaths(geometry, ({ x, y }) => ({
    x: x * UNITS_PER_PAPER_WIDTH,
    y: y * UNITS_PER_PAPER_WIDTH,
  }));
  const delayPerElement = (1 - ELEMENT_DURATION_FRACTION) / geometry.elements.length;

  return paths.map((path) => ({
    ...path,
    dashLength: path.kind === 'stroke' ? Math.ceil(getControlPolygonLength(path.pathData)) : 0,
    startFraction: path.elementIndex * delayPerElement,
    endFraction: path.elementIndex * delayPerElement + ELEMENT_DURATION_FRACTION,
  }));
}
