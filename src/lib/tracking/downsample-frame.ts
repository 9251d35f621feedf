import type { RgbaFrame } from '@/models/tracking';

/** Every pixel distance in the tracker assumes a frame with about this long edge. */
const WORKING_LONG_EDGE_PX = 320;

/** Returns the integer divisor that brings a frame nearest to the working size. */
export function getDownsampleFactor({ width, height }: RgbaFrame): number {
  return Math.max(1, Math.round(Math.max(width, height) / WORKING_LONG_EDGE_PX));
}

function assertFrameLength({ width, height, data }: RgbaFrame): void {
  const byteCount = width * height * 4;
  if (data.length === byteCount) return;
  throw new RangeError(
    `frame.data must have ${byteCount} bytes for ${width} × ${height} pixels, received ${data.length}`,
  );
}

/** Averages blocks of `factor` × `factor` pixels. The result's alpha channel is not set. */
export function downsampleFrame(frame: RgbaFrame, factor: number): RgbaFrame {
  assertFrameLength(frame);
  if (factor === 1) return frame;
  const source = frame.data;
  const width = Math.floor(frame.width / factor);
  const height = Math.floor(frame.height / factor);
  const data = new Uint8Array(width * height * 4);
  const blockArea = factor * factor;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      let red = 0;
      let green = 0;
      let blue = 0;
      for (let row = y * factor; row < (y + 1) * factor; row++) {
        const startOffset = (row * frame.width + x * factor) * 4;
        for (let offset = startOffset; offset < startOffset + factor * 4; offset += 4) {
          red += source[offset];
          green += source[offset + 1];
          blue += source[offset + 2];
        }
      }
      const targetOffset = (y * width + x) * 4;
      data[targetOffset] = red / blockArea;
      data[targetOffset + 1] = green / blockArea;
      data[targetOffset + 2] = blue / blockArea;
    }
  }
  return { width, height, data };
}
