import { applyHomography, createHomography } from '@/lib/geometry/homography';
import { getPaperQuad } from '@/lib/geometry/quad';
import type { PointProjection } from '@/lib/guide/guide-paths';
import type { Point } from '@/models/geometry';
import type { StageState } from './stage-store';

/** Depth from the camera ÷ depth of the sheet's centre. A nearer point is far outside the frame. */
const MIN_RELATIVE_DEPTH = 0.05;

/** Returns the mapping from paper coordinates to points in the viewport. */
export function createSheetProjection(
  { sheetCorners, viewportSize }: StageState,
  paperAspect: number,
): PointProjection {
  const [a, b, c, d, e, f, g, h, i] = createHomography(getPaperQuad(paperAspect), sheetCorners);

  return ({ x, y }) => {
    // Without the limit, the part of a large guide that is behind the camera would appear in view.
    const weight = i * Math.max((g * x + h * y + i) / i, MIN_RELATIVE_DEPTH);
    return {
      x: ((a * x + b * y + c) / weight) * viewportSize.width,
      y: ((d * x + e * y + f) / weight) * viewportSize.height,
    };
  };
}

/** The inverse of `createSheetProjection`. */
export function unprojectViewportPoint(
  { sheetCorners, viewportSize }: StageState,
  paperAspect: number,
  { x, y }: Point,
): Point {
  const viewportToPaper = createHomography(sheetCorners, getPaperQuad(paperAspect));
  return applyHomography(viewportToPaper, {
    x: x / viewportSize.width,
    y: y / viewportSize.height,
  });
}

/** Converts a point of the stage, such as a touch, to paper coordinates. */
export function getPaperPoint(stage: StageState, paperAspect: number, { x, y }: Point): Point {
  const { stageSize, viewportSize } = stage;
  return unprojectViewportPoint(stage, paperAspect, {
    x: x - (stageSize.width - viewportSize.width) / 2,
    y: y - (stageSize.height - viewportSize.height) / 2,
  });
}

/** Converts a point of the stage to its offset from the centre, in fractions of the viewport. */
export function getViewportOffset({ stageSize, viewportSize }: StageState, { x, y }: Point): Point {
  return {
    x: (x - stageSize.width / 2) / viewportSize.width,
    y: (y - stageSize.height / 2) / viewportSize.height,
  };
}

/** Returns the unit vector on the paper that appears as `screenDirection` at the sheet's centre. */
export function getPaperDirection(
  { sheetCorners }: StageState,
  paperAspect: number,
  screenDirection: Point,
): Point {
  const sampleDistance = 0.01;
  const paperQuad = getPaperQuad(paperAspect);
  const center = applyHomography(createHomography(paperQuad, sheetCorners), { x: 0, y: 0 });
  const { x, y } = applyHomography(createHomography(sheetCorners, paperQuad), {
    x: center.x + screenDirection.x * sampleDistance,
    y: center.y + screenDirection.y * sampleDistance,
  });
  const length = Math.hypot(x, y);
  return { x: x / length, y: y / length };
}
