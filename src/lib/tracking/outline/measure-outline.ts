import type { Quad } from '@/models/geometry';
import type { RgbaFrame } from '@/models/tracking';
import { type EdgeSample, SCANLINES_PER_SIDE, scanSide } from './scanline';
import { findConsensus } from './side-consensus';

export function measureOutline(
  frame: RgbaFrame,
  corners: Quad,
  radius: number,
  getWeight: (sample: EdgeSample, sideIndex: number) => number,
): EdgeSample[][] {
  return corners.map((start, sideIndex) => {
    const bestSamples: EdgeSample[] = [];
    for (const samples of scanSide(frame, start, corners[(sideIndex + 1) % 4], radius)) {
      let best: EdgeSample | null = null;
      for (const sample of samples) {
        sample.weight = getWeight(sample, sideIndex);
        if (sample.weight > (best?.weight ?? 0)) best = sample;
      }
      if (best) bestSamples.push(best);
    }
    return findConsensus(bestSamples);
  });
}

export function getSupport(outline: EdgeSample[][]): number {
  return outline.reduce((sum, samples) => sum + samples.length, 0) / (4 * SCANLINES_PER_SIDE);
}
