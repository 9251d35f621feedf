import type { Point } from '@/models/geometry';
import type { RgbaFrame } from '@/models/tracking';
import { createLogColorPlanes, type LogColor, readLogColor, writeLogColors } from '../log-color';
import { getPeakOffset } from '../peak-offset';

/** A colour edge that one scanline found near a side. */
export type EdgeSample = {
  scanlineIndex: number;
  /** Position along the side, from 0 at its start to 1 at its end. */
  fraction: number;
  /** Distance from the side in pixels, positive outwards. */
  offset: number;
  innerColor: LogColor;
  outerColor: LogColor;
  strength: number;
  weight: number;
};

export const SCANLINES_PER_SIDE = 20;
const COLOR_DISTANCE_PX = 2;
const MIN_GRADIENT = 6;

export function scanSide(
  frame: RgbaFrame,
  start: Point,
  end: Point,
  radius: number,
): EdgeSample[][] {
  const isRowScan = Math.abs(end.y - start.y) > Math.abs(end.x - start.x);
  const rowStride = frame.width * 4;
  const xAxis = { start: start.x, delta: end.x - start.x, size: frame.width, stride: 4 };
  const yAxis = { start: start.y, delta: end.y - start.y, size: frame.height, stride: rowStride };
  const along = isRowScan ? yAxis : xAxis;
  const across = isRowScan ? xAxis : yAxis;
  const outwardSign = (isRowScan ? along.delta > 0 : along.delta < 0) ? 1 : -1;
  const length = Math.hypot(along.delta, across.delta);
  const offsetPerStep = Math.abs(along.delta) / length;
  const fractionPerStep = (outwardSign * across.delta) / (length * length);
  const reach = radius + COLOR_DISTANCE_PX;
  const planes = createLogColorPlanes(2 * reach + 1);
  const { luma, blueYellow, redGreen } = planes;
  const scanlines: EdgeSample[][] = [];
  for (let scanlineIndex = 0; scanlineIndex < SCANLINES_PER_SIDE; scanlineIndex++) {
    const alongPosition = Math.round(
      along.start + (along.delta * (scanlineIndex + 1)) / (SCANLINES_PER_SIDE + 1),
    );
    const fraction = (alongPosition - along.start) / along.delta;
    const center = across.start + across.delta * fraction;
    if (alongPosition < 1 || alongPosition >= along.size || center < 2 || center > across.size - 2)
      continue;
    const low = Math.max(0, Math.floor(center) - reach);
    const high = Math.min(across.size - 1, Math.floor(center) + reach);
    const first = outwardSign > 0 ? low : high;
    const sampleCount = high - low + 1;
    writeLogColors(
      frame.data,
      {
        startOffset: alongPosition * along.stride + first * across.stride,
        stride: outwardSign * across.stride,
        pairOffset: -along.stride,
        sampleCount,
      },
      planes,
      0,
    );
    const samples: EdgeSample[] = [];
    let before = 0;
    let peak = 0;
    for (let index = 0; index < sampleCount - 2; index++) {
      const l = luma[index + 2] - luma[index];
      const b = blueYellow[index + 2] - blueYellow[index];
      const r = redGreen[index + 2] - redGreen[index];
      const after = l * l + ((b * b + r * r) >> 1);
      if (peak > before && peak >= after && index >= 2 && peak >= MIN_GRADIENT * MIN_GRADIENT) {
        const steps =
          (first + 0.5 - center) * outwardSign + index + getPeakOffset(before, peak, after);
        samples.push({
          scanlineIndex,
          fraction: fraction + steps * fractionPerStep,
          offset: steps * offsetPerStep,
          innerColor: readLogColor(planes, index - COLOR_DISTANCE_PX),
          outerColor: readLogColor(planes, index + COLOR_DISTANCE_PX),
          strength: Math.sqrt(peak),
          weight: 0,
        });
      }
      before = peak;
      peak = after;
    }
    scanlines.push(samples);
  }
  return scanlines;
}
