import type { EdgeColors } from '../color-difference';
import { type LogColorPlanes, readLogColor } from '../log-color';
import { getPeakOffset } from '../peak-offset';

/** `strength` is the magnitude of the colour gradient, in `LogColor` units. */
export type EdgeAppearance = EdgeColors & { strength: number };

/** Describes the edge that one scanline searches for. */
export type EdgeMatcher = {
  minStrength: number;
  /** Rates an edge from 0 to 1. */
  getWeight(edge: EdgeAppearance): number;
};

/** `position` is a fractional sample index. */
type ScanlineEdge = { position: number; weight: number; appearance: EdgeAppearance };

/** An edge's colours are read this many samples to each side of it. */
export const COLOR_SAMPLE_DISTANCE = 2;

/** An edge at this distance from its expected position needs twice the weight to be chosen. */
const PROXIMITY_SCALE_PX = 16;

/** Returns the best-matching gradient peak in samples that run from inside the sheet to outside. */
export function findBestEdge(
  planes: LogColorPlanes,
  sampleCount: number,
  expectedPosition: number,
  matcher: EdgeMatcher,
): ScanlineEdge | null {
  const { luma, blueYellow, redGreen } = planes;
  const minPeak = matcher.minStrength * matcher.minStrength;
  let bestEdge: ScanlineEdge | null = null;
  let bestScore = 0;
  // The squared gradients at index - 1, index and index + 1.
  let before = 0;
  let peak = 0;
  let after = 0;
  for (let index = 0; index < sampleCount - COLOR_SAMPLE_DISTANCE; index++) {
    const lumaStep = luma[index + 2] - luma[index];
    const blueStep = blueYellow[index + 2] - blueYellow[index];
    const redStep = redGreen[index + 2] - redGreen[index];
    before = peak;
    peak = after;
    // Chroma has half weight, because cameras record it with more noise and less resolution.
    after = lumaStep * lumaStep + ((blueStep * blueStep + redStep * redStep) >> 2);
    if (peak < minPeak || peak <= before || peak < after || index < COLOR_SAMPLE_DISTANCE) continue;

    const appearance = {
      innerColor: readLogColor(planes, index - COLOR_SAMPLE_DISTANCE),
      outerColor: readLogColor(planes, index + COLOR_SAMPLE_DISTANCE),
      strength: Math.sqrt(peak),
    };
    const weight = matcher.getWeight(appearance);
    const score = weight / (PROXIMITY_SCALE_PX + Math.abs(index - expectedPosition));
    if (score > bestScore) {
      bestScore = score;
      bestEdge = { position: index + getPeakOffset(before, peak, after), weight, appearance };
    }
  }
  return bestEdge;
}
