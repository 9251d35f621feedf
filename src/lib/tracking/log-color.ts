/**
 * A colour as logarithmic luminance and two opponent chroma channels. A shadow or an exposure
 * change only adds a constant to `luma`, so the difference across an edge stays the same.
 */
export type LogColor = { luma: number; blueYellow: number; redGreen: number };

/** One array for each channel of `LogColor`. */
export type LogColorPlanes = { luma: Int16Array; blueYellow: Int16Array; redGreen: Int16Array };

/** One unit is a brightness change of about 0.4%. Integers are much faster without a JIT. */
const LOG_SCALE = 256;

/** Added before the logarithm, so that it does not amplify sensor noise in dark pixels. */
const BLACK_OFFSET = 40;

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

export function subtractColors(first: LogColor, second: LogColor): LogColor {
  return {
    luma: first.luma - second.luma,
    blueYellow: first.blueYellow - second.blueYellow,
    redGreen: first.redGreen - second.redGreen,
  };
}

/** A `lumaWeight` below 1 discounts the difference that lighting alone can cause. */
export function getColorDistance(first: LogColor, second: LogColor, lumaWeight = 1): number {
  const luma = (first.luma - second.luma) * lumaWeight;
  const blueYellow = first.blueYellow - second.blueYellow;
  const redGreen = first.redGreen - second.redGreen;
  return Math.sqrt(luma * luma + blueYellow * blueYellow + redGreen * redGreen);
}
