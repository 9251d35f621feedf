import type { Size } from '@/models/geometry';
import type { RgbaFrame } from '@/models/tracking';
import { FRAME_SIZE } from './scene';

type Bounds = { left: number; top: number; right: number; bottom: number };

const PAPER_LEVEL = 230;
const DESK_LEVEL = 60;

export function createGrayFrame(
  getLevel: (x: number, y: number) => number,
  { width, height }: Size = FRAME_SIZE,
): RgbaFrame {
  const data = new Uint8Array(width * height * 4).fill(255);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const offset = (y * width + x) * 4;
      data.fill(getLevel(x, y), offset, offset + 3);
    }
  }
  return { width, height, data };
}

/** Returns a light sheet on a dark desk, without noise, so that its corners are exact. */
export function createRectangleFrame({ left, top, right, bottom }: Bounds, size?: Size): RgbaFrame {
  return createGrayFrame(
    (x, y) => (x >= left && x < right && y >= top && y < bottom ? PAPER_LEVEL : DESK_LEVEL),
    size,
  );
}
