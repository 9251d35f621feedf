import type { Point } from '@/models/geometry';
import type { RgbaFrame } from '@/models/tracking';
import { createLogColorPlanes, writeLogColors } from '../log-color';
import {
  COLOR_SAMPLE_DISTANCE,
  type EdgeAppearance,
  type EdgeMatcher,
  findBestEdge,
} from './scanline';

/** The edge that one scanline found near a side. */
export type EdgeSample = {
  scanlineIndex: number;
  /** Position along the side, from 0 at its start to 1 at its end. */
  fraction: number;
  /** Distance from the side in pixels, positive outwards. */
  offset: number;
  weight: number;
  appearance: EdgeAppearance;
};

type SideSearch = { start: Point; end: Point; radiusPx: number; matchers: EdgeMatcher[] };

/** Scanlines follow pixel rows or columns, whichever cross the side more squarely. */
function getScanAxes({ width, height }: RgbaFrame, start: Point, end: Point) {
  const xAxis = { start: start.x, delta: end.x - start.x, size: width, stride: 4 };
  const yAxis = { start: start.y, delta: end.y - start.y, size: height, stride: width * 4 };
  return Math.abs(yAxis.delta) > Math.abs(xAxis.delta)
    ? { along: yAxis, across: xAxis, outwardSign: Math.sign(yAxis.delta) }
    : { along: xAxis, across: yAxis, outwardSign: -Math.sign(xAxis.delta) };
}

/** Searches across one side of a clockwise outline, with one evenly spaced scanline per matcher. */
export function scanSide(
  frame: RgbaFrame,
  { start, end, radiusPx, matchers }: SideSearch,
): EdgeSample[] {
  const { along, across, outwardSign } = getScanAxes(frame, start, end);
  const length = Math.hypot(along.delta, across.delta);
  const reach = radiusPx + COLOR_SAMPLE_DISTANCE;
  const planes = createLogColorPlanes(2 * reach + 1);
  const samples: EdgeSample[] = [];
  matchers.forEach((matcher, scanlineIndex) => {
    // A scanline runs between two rows or columns, and averages them.
    const alongPosition = Math.round(
      along.start + (along.delta * (scanlineIndex + 1)) / (matchers.length + 1),
    );
    const fraction = (alongPosition - along.start) / along.delta;
    const crossing = across.start + across.delta * fraction;
    if (alongPosition < 1 || alongPosition >= along.size || crossing < 0 || crossing >= across.size)
      return;

    const lowPixel = Math.max(0, Math.floor(crossing) - reach);
    const highPixel = Math.min(across.size - 1, Math.floor(crossing) + reach);
    const firstPixel = outwardSign > 0 ? lowPixel : highPixel;
    const run = {
      startOffset: alongPosition * along.stride + firstPixel * across.stride,
      stride: outwardSign * across.stride,
      pairOffset: -along.stride,
      sampleCount: highPixel - lowPixel + 1,
    };
    writeLogColors(frame.data, run, planes, 0);

    const expectedPosition = (crossing - (firstPixel + 0.5)) * outwardSign;
    const edge = findBestEdge(planes, run.sampleCount, expectedPosition, matcher);
    if (!edge) return;
    const distance = edge.position - expectedPosition;
    samples.push({
      scanlineIndex,
      fraction: fraction + (distance * outwardSign * across.delta) / (length * length),
      offset: (distance * Math.abs(along.delta)) / length,
      weight: edge.weight,
      appearance: edge.appearance,
    });
  });
  return samples;
}
