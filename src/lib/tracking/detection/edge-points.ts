import type { Point, Size } from '@/models/geometry';
import type { RgbaFrame } from '@/models/tracking';
import { createLogColorPlanes, type LogColorPlanes, writeLogColors } from '../log-color';
import { getPeakOffset } from '../peak-offset';

/** A position in frame pixels, with the unit normal that points to the whiter side of its edge. */
export type EdgePoint = Point & { normalX: number; normalY: number; cellIndex: number };

/** Edge points on a grid of `width` × `height` cells, with at most one point in a cell. */
export type EdgeMap = Size & { points: EdgePoint[] };

export const CELL_SIZE_PX = 2;

/** The weakest colour difference that counts as an edge, in `LogColor` units. */
const MIN_GRADIENT = 10;

function createCellColors(frame: RgbaFrame, { width, height }: Size): LogColorPlanes {
  const planes = createLogColorPlanes(width * height);
  const rowStride = frame.width * 4;
  for (let row = 0; row < height; row++) {
    // The two pixels on a cell's diagonal stand for all four, at half the cost.
    const run = {
      startOffset: row * CELL_SIZE_PX * rowStride,
      stride: CELL_SIZE_PX * 4,
      pairOffset: rowStride + 4,
      sampleCount: width,
    };
    writeLogColors(frame.data, run, planes, row * width);
  }
  return planes;
}

/** Returns the squared colour difference between each cell's two neighbours at ±`stride`. */
function getSquaredGradients({ luma, blueYellow, redGreen }: LogColorPlanes, stride: number) {
  const gradients = new Int32Array(luma.length);
  const endIndex = luma.length - stride;
  for (let index = stride; index < endIndex; index++) {
    const before = index - stride;
    const after = index + stride;
    const lumaStep = luma[after] - luma[before];
    const blueStep = blueYellow[after] - blueYellow[before];
    const redStep = redGreen[after] - redGreen[before];
    gradients[index] = lumaStep * lumaStep + blueStep * blueStep + redStep * redStep;
  }
  return gradients;
}

function getSobelGradient(plane: Int16Array, index: number, width: number): Point {
  const diagonal = plane[index + width + 1] - plane[index - width - 1];
  const antidiagonal = plane[index - width + 1] - plane[index + width - 1];
  return {
    x: 2 * (plane[index + 1] - plane[index - 1]) + diagonal + antidiagonal,
    y: 2 * (plane[index + width] - plane[index - width]) + diagonal - antidiagonal,
  };
}

/** Takes the direction from the channel that changes most between the cells at ±`stride`. */
function getEdgeNormal(
  { luma, blueYellow, redGreen }: LogColorPlanes,
  index: number,
  stride: number,
  width: number,
): Point {
  const lumaStep = luma[index + stride] - luma[index - stride];
  const blueStep = blueYellow[index + stride] - blueYellow[index - stride];
  const redStep = redGreen[index + stride] - redGreen[index - stride];
  let plane = luma;
  let step = lumaStep;
  if (blueStep * blueStep > step * step) {
    plane = blueYellow;
    step = blueStep;
  }
  if (redStep * redStep > step * step) {
    plane = redGreen;
    step = redStep;
  }
  const { x, y } = getSobelGradient(plane, index, width);
  const whitenessStep = lumaStep + blueStep - redStep;
  const scale = (whitenessStep * step < 0 ? -1 : 1) / (Math.sqrt(x * x + y * y) || 1);
  return { x: x * scale, y: y * scale };
}

/** Finds the local maxima of the colour gradient in a half-size copy of `frame`. */
export function findEdgePoints(frame: RgbaFrame): EdgeMap {
  const width = Math.floor(frame.width / CELL_SIZE_PX);
  const height = Math.floor(frame.height / CELL_SIZE_PX);
  const planes = createCellColors(frame, { width, height });
  const gradientsX = getSquaredGradients(planes, 1);
  const gradientsY = getSquaredGradients(planes, width);
  const threshold = MIN_GRADIENT * MIN_GRADIENT;
  const points: EdgePoint[] = [];
  for (let row = 1; row < height - 1; row++) {
    for (let column = 1; column < width - 1; column++) {
      const cellIndex = row * width + column;
      const gradientX = gradientsX[cellIndex];
      const gradientY = gradientsY[cellIndex];
      if (gradientX + gradientY < threshold) continue;

      const isVerticalEdge = gradientX > gradientY;
      const gradients = isVerticalEdge ? gradientsX : gradientsY;
      const stride = isVerticalEdge ? 1 : width;
      const peak = gradients[cellIndex];
      const before = gradients[cellIndex - stride];
      const after = gradients[cellIndex + stride];
      if (peak <= before || peak < after) continue;

      const normal = getEdgeNormal(planes, cellIndex, stride, width);
      const offset = getPeakOffset(before, peak, after);
      points.push({
        x: (column + 0.5 + (isVerticalEdge ? offset : 0)) * CELL_SIZE_PX,
        y: (row + 0.5 + (isVerticalEdge ? 0 : offset)) * CELL_SIZE_PX,
        normalX: normal.x,
        normalY: normal.y,
        cellIndex,
      });
    }
  }
  return { width, height, points };
}
