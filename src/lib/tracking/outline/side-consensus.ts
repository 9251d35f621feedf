import { findBestItem, getSum, selectBest } from '@/lib/collections';
import type { EdgeSample } from './scan-side';

/** A sample's expected `offset`, as a linear function of its `fraction`. */
type OffsetLine = { intercept: number; slope: number };

const INLIER_DISTANCE_PX = 1;

/** Paper curls, so a sample that looks just like the sheet's edge may lie this much farther off. */
const CURL_DISTANCE_PX = 2;

/** Noise and strokes can put this much weight on one line by chance. */
const MIN_INLIER_WEIGHT = 2.5;

/** A line this far from the expected side needs twice the weight, as it may be another sheet's edge. */
const PROXIMITY_SCALE_PX = 10;

/** Only the best samples are paired to propose lines, which bounds the work. */
const MAX_ANCHOR_COUNT = 12;

/** Distant pairs give an accurate slope, and near pairs fit in the visible part of a hidden side. */
const PAIR_SPACING_FRACTIONS = [0.4, 0.15];

function createHypotheses(samples: EdgeSample[]): OffsetLine[] {
  const anchors = selectBest(samples, (sample) => sample.weight, MAX_ANCHOR_COUNT);
  anchors.sort((first, second) => first.fraction - second.fraction);
  return anchors.map((first, index) => {
    const spacingFraction = PAIR_SPACING_FRACTIONS[index % PAIR_SPACING_FRACTIONS.length];
    const second = anchors[(index + Math.ceil(anchors.length * spacingFraction)) % anchors.length];
    const slope = (second.offset - first.offset) / (second.fraction - first.fraction);
    return { intercept: first.offset - slope * first.fraction, slope };
  });
}

function getLineScore(samples: EdgeSample[], { intercept, slope }: OffsetLine): number {
  let score = 0;
  for (let index = 0; index < samples.length; index++) {
    const { offset, fraction, weight } = samples[index];
    const error = (offset - intercept - slope * fraction) / INLIER_DISTANCE_PX;
    if (error > -1 && error < 1) score += weight * (1 - error * error);
  }
  const meanEndOffset = (Math.abs(intercept) + Math.abs(intercept + slope)) / 2;
  return score / (PROXIMITY_SCALE_PX + meanEndOffset);
}

/** Returns the samples on the best-supported straight line, or none if that line is too weak. */
export function findConsensus(samples: EdgeSample[]): EdgeSample[] {
  if (samples.length < MIN_INLIER_WEIGHT) return [];
  const { intercept, slope } = findBestItem(createHypotheses(samples), (line) =>
    getLineScore(samples, line),
  );
  const inliers = samples.filter(
    ({ offset, fraction, weight }) =>
      Math.abs(offset - intercept - slope * fraction) <
      INLIER_DISTANCE_PX + CURL_DISTANCE_PX * weight,
  );
  return getSum(inliers, (sample) => sample.weight) >= MIN_INLIER_WEIGHT ? inliers : [];
}
