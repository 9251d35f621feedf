import type { EdgeSample } from './scanline';

const INLIER_DISTANCE_PX = 1;
const MIN_INLIER_COUNT = 4;

export function findConsensus(samples: EdgeSample[]): EdgeSample[] {
  let best = { score: 0, intercept: 0, slope: 0 };
  const count = samples.length;
  if (count < MIN_INLIER_COUNT) return [];
  for (const gap of [count >> 1, count >> 2]) {
    for (let index = 0; index + gap < count; index += 2) {
      const first = samples[index];
      const second = samples[index + gap];
      const slope = (second.offset - first.offset) / (second.fraction - first.fraction);
      const intercept = first.offset - slope * first.fraction;
      let score = 0;
      for (let k = 0; k < count; k++) {
        const sample = samples[k];
        const error = (sample.offset - intercept - slope * sample.fraction) / INLIER_DISTANCE_PX;
        if (error < 1 && error > -1) score += sample.weight * (1 - error * error);
      }
      if (score > best.score) best = { score, intercept, slope };
    }
  }
  const inliers = samples.filter(
    (sample) =>
      Math.abs(sample.offset - best.intercept - best.slope * sample.fraction) < INLIER_DISTANCE_PX,
  );
  return inliers.length >= MIN_INLIER_COUNT ? inliers : [];
}
