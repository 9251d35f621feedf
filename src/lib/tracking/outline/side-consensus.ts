import { getSum } from '../statistics';
import type { EdgeSample } from './scan-side';

/** A sample's expected `offset`, as a linear function of its `fraction`. */
type OffsetLine = { intercept: number; slope: number };

const INLIER_DISTANCE_PX = 1.2;

/** Noise and strokes can put this much weight on one line by chance. */
const MIN_INLIER_WEIGHT = 2.5;

/** Bounds the number of lines tried, as only the best samples are paired. */
const MAX_ANCHOR_COUNT = 12;

function getLineScore(samples: EdgeSample[], { intercept, slope }: OffsetLine): number {
  let score = 0;
  for (let index = 0; index < samples.length; index++) {
    const { offset, fraction, weight } = samples[index];
    const error = (offset - intercept - slope * fraction) / INLIER_DISTANCE_PX;
    if (error > -1 && error < 1) score += weight * (1 - error * error);
  }
  return score;
}

/** Returns lines through pairs of samples, at two spacings, so that some avoid any hidden part. */
function createHypotheses(samples: EdgeSample[]): OffsetLine[] {
  const anchors = [...samples]
    .sort((first, second) => second.weight - first.weight)
    .slice(0, MAX_ANCHOR_COUNT)
    .sort((first, second) => first.fraction - second.fraction);
  return anchors.map((first, index) => {
    const spacing = Math.ceil(anchors.length / (index % 2 === 0 ? 2.5 : 6));
    const second = anchors[(index + spacing) % anchors.length];
    const slope = (second.offset - first.offset) / (second.fraction - first.fraction);
    return { intercept: first.offset - slope * first.fraction, slope };
  });
}

/** Returns the samples on the best-supported straight line, or none if that line is too weak. */
export function findConsensus(samples: EdgeSample[]): EdgeSample[] {
  if (samples.length < MIN_INLIER_WEIGHT) return [];
  const lines = createHypotheses(samples);
  const scores = lines.map((line) => getLineScore(samples, line));
  const { intercept, slope } = lines[scores.indexOf(Math.max(...scores))];
  const inliers = samples.filter(
    ({ offset, fraction }) => Math.abs(offset - intercept - slope * fraction) < INLIER_DISTANCE_PX,
  );
  return getSum(inliers, (sample) => sample.weight) >= MIN_INLIER_WEIGHT ? inliers : [];
}
