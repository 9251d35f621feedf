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

/** Converts a point of the stage to fractions of the viewport. */
function getViewportPoint({ stageSize, viewportSize }: StageState, { x, y }: Point): Point {
  return {
    x: (x - stageSize.width / 2) / viewportSize.width + 0.5,
    y: (y - stageSize.height / 2) / viewportSize.height + 0.5,
  };
}

/** Converts a point of the stage, such as a touch, to paper coordinates. */
export function getPaperPoint(stage: StageState, paperAspect: number, stagePoint: Point): Point {
  const viewportToPaper = createHomography(stage.sheetCorners, getPaperQuad(paperAspect));
  return applyHomography(viewportToPaper, getViewportPoint(stage, stagePoint));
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
