import { clampNumber } from '@/lib/geometry/number';
import type { Point } from '@/models/geometry';
import type { RgbaFrame } from '@/models/tracking';

/**
 * A colour as logarithmic luminance and two opponent chroma channels. A shadow or an exposure
 * change only adds a constant to `luma`, so the difference across an edge stays the same.
 */
export type LogColor = { luma: number; blueYellow: number; redGreen: number };

/** One array for each channel of `LogColor`. */
export type LogColorPlanes = { luma: Int16Array; blueYellow: Int16Array; redGreen: Int16Array };

/** One unit is a brightness change of about 0.5%. Integers are much faster without a JIT. */
const LOG_SCALE = 320;

/** Added before the logarithm, so that it does not amplify sensor noise in dark pixels. */
const BLACK_OFFSET = 80;

/** Indexed by the sum of one channel of two pixels. */
const LOG_TABLE = Int16Array.from({ length: 511 }, (_, sum) =>
  Math.round(LOG_SCALE * Math.log(sum / 2 + BLACK_OFFSET)),
);

export function createLogColorPlanes(length: number): LogColorPlanes {
  return {
    luma: new Int16Array(length),
    blueYellow: new Int16Array(length),
    redGreen: new Int16Array(length),
  };
}

/** A straight run of samples in RGBA data. Offsets and strides are in bytes. */
type SampleRun = {
  startOffset: number;
  stride: number;
  /** Each sample averages its own pixel with the pixel at this relative offset. */
  pairOffset: number;
  sampleCount: number;
};

/** Converts a run of samples and writes them to `planes`, from `startIndex` onwards. */
export function writeLogColors(
  data: Uint8Array,
  { startOffset, stride, pairOffset, sampleCount }: SampleRun,
  { luma, blueYellow, redGreen }: LogColorPlanes,
  startIndex: number,
): void {
  const endIndex = startIndex + sampleCount;
  for (let index = startIndex, offset = startOffset; index < endIndex; index++, offset += stride) {
    const secondOffset = offset + pairOffset;
    const red = LOG_TABLE[data[offset] + data[secondOffset]];
    const green = LOG_TABLE[data[offset + 1] + data[secondOffset + 1]];
    const blue = LOG_TABLE[data[offset + 2] + data[secondOffset + 2]];
    luma[index] = (red + 2 * green + blue) >> 2;
    // This channel has double weight: it is often all that separates paper from a light desk.
    blueYellow[index] = 2 * blue - red - green;
    redGreen[index] = red - green;
  }
}

export function readLogColor(planes: LogColorPlanes, index: number): LogColor {
  return {
    luma: planes.luma[index],
    blueYellow: planes.blueYellow[index],
    redGreen: planes.redGreen[index],
  };
}

/** Returns the mean colour of the pixels at `points`, each moved by `offset` and kept in the frame. */
export function getMeanColor(
  { data, width, height }: RgbaFrame,
  points: Point[],
  offset: Point,
): LogColor {
  let red = 0;
  let green = 0;
  let blue = 0;
  for (let index = 0; index < points.length; index++) {
    const column = clampNumber(Math.floor(points[index].x + offset.x), 0, width - 1);
    const row = clampNumber(Math.floor(points[index].y + offset.y), 0, height - 1);
    const byteOffset = (row * width + column) * 4;
    red += LOG_TABLE[2 * data[byteOffset]];
    green += LOG_TABLE[2 * data[byteOffset + 1]];
    blue += LOG_TABLE[2 * data[byteOffset + 2]];
  }
  return {
    luma: (red + 2 * green + blue) / (4 * points.length),
    blueYellow: (2 * blue - red - green) / points.length,
    redGreen: (red - green) / points.length,
  };
}

/** Returns the `luma` of a grey pixel with a `level` from 0 to 255. */
export function getGrayLuma(level: number): number {
  return LOG_TABLE[2 * level];
}
