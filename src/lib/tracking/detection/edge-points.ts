import { clampNumber } from '@/lib/geometry/number';
import type { Point, Size } from '@/models/geometry';
import type { RgbaFrame } from '@/models/tracking';
import {
  createLogColorPlanes,
  type LogColor,
  type LogColorPlanes,
  writeLogColors,
} from '../log-color';
import { getPeakOffset } from '../peak-offset';

/** A position in frame pixels, with its edge's unit normal and the colour change along that normal. */
export type EdgePoint = Point & { normal: Point; step: LogColor; cellIndex: number };

/** Edge points on a grid of `width` × `height` cells, with at most one point in a cell. */
export type EdgeMap = Size & { points: EdgePoint[] };

export const CELL_SIZE_PX = 2;

/** The weakest colour difference that counts as an edge, in `LogColor` units. */
const MIN_GRADIENT = 10;

/** In a noisy frame the threshold rises to a multiple of the median gradient, up to a clear edge. */
const NOISE_MULTIPLE = 3;
const CLEAR_GRADIENT = 26;
const NOISE_SAMPLE_COUNT = 401;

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

/** Returns the squared gradient that an edge must reach, given the frame's noise and texture. */
function getEdgeThreshold(gradients: Int32Array): number {
  const stride = Math.floor(gradients.length / NOISE_SAMPLE_COUNT);
  const samples = new Int32Array(NOISE_SAMPLE_COUNT).map((_, index) => gradients[index * stride]);
  const medianGradient = Math.sqrt(samples.sort()[NOISE_SAMPLE_COUNT >> 1]);
  return Math.round(
    clampNumber(NOISE_MULTIPLE * medianGradient, MIN_GRADIENT, CLEAR_GRADIENT) ** 2,
  );
}

function getSobelGradient(plane: Int16Array, index: number, width: number): Point {
  const diagonal = plane[index + width + 1] - plane[index - width - 1];
  const antidiagonal = plane[index - width + 1] - plane[index + width - 1];
  return {
    x: 2 * (plane[index + 1] - plane[index - 1]) + diagonal + antidiagonal,
    y: 2 * (plane[index + width] - plane[index - width]) + diagonal - antidiagonal,
  };
}

function getColorStep(
  { luma, blueYellow, redGreen }: LogColorPlanes,
  from: number,
  to: number,
): LogColor {
  return {
    luma: luma[to] - luma[from],
    blueYellow: blueYellow[to] - blueYellow[from],
    redGreen: redGreen[to] - redGreen[from],
  };
}

/** Takes the direction from the channel that changes most, and points it the way of `step`. */
function getEdgeNormal(
  planes: LogColorPlanes,
  step: LogColor,
  index: number,
  width: number,
): Point {
  let plane = planes.luma;
  let change = step.luma;
  if (step.blueYellow * step.blueYellow > change * change) {
    plane = planes.blueYellow;
    change = step.blueYellow;
  }
  if (step.redGreen * step.redGreen > change * change) {
    plane = planes.redGreen;
    change = step.redGreen;
  }
  const { x, y } = getSobelGradient(plane, index, width);
  const scale = (change < 0 ? -1 : 1) / (Math.sqrt(x * x + y * y) || 1);
  return { x: x * scale, y: y * scale };
}

/** Finds the local maxima of the colour gradient in a half-size copy of `frame`. */
export function findEdgePoints(frame: RgbaFrame): EdgeMap {
  const width = Math.floor(frame.width / CELL_SIZE_PX);
  const height = Math.floor(frame.height / CELL_SIZE_PX);
  const planes = createCellColors(frame, { width, height });
  const gradientsX = getSquaredGradients(planes, 1);
  const gradientsY = getSquaredGradients(planes, width);
  const threshold = getEdgeThreshold(gradientsX);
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

      const step = getColorStep(planes, cellIndex - stride, cellIndex + stride);
      const offset = getPeakOffset(before, peak, after);
      points.push({
        x: (column + 0.5 + (isVerticalEdge ? offset : 0)) * CELL_SIZE_PX,
        y: (row + 0.5 + (isVerticalEdge ? 0 : offset)) * CELL_SIZE_PX,
        normal: getEdgeNormal(planes, step, cellIndex, width),
        step,
        cellIndex,
      });
    }
  }
  return { width, height, points };
}
