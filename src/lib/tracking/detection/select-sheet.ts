import { getMean, getSum } from '@/lib/collections';
import { getSignedArea } from '@/lib/geometry/polygon';
import type { RgbaFrame } from '@/models/tracking';
import { type Candidate, getCandidateCorners } from './candidate-quads';
import { type GapModel, integrateOverGaps } from './gap-evidence';
import { getPriorPenalty } from './sheet-prior';

/** A clear sheet has a confidence of about 1, and one under a hand about 0.5. */
const MIN_CONFIDENCE = 0.35;

const MIN_AREA_FRACTION = 0.045;
const WEAKEST_SIDE_WEIGHT = 0.13;

/** Prefers a sheet to a rectangle that is drawn on it. */
const LOG_AREA_WEIGHT = 0.18;

/** Prefers a sheet to the darker board or mat under it. */
const LUMA_WEIGHT = 0.001;

function getEdgeConfidence(sides: Candidate, supportFraction: number): number {
  const weakestSupportFraction = Math.min(...sides.map((side) => side.support / side.length));
  return (
    supportFraction +
    WEAKEST_SIDE_WEIGHT * weakestSupportFraction -
    getMean(sides, (side) => side.start.penalty)
  );
}

/**
 * Returns null unless the candidate is a sheet with a score above `minScore`. The terms are added
 * in order of cost, and it stops once the rest cannot change that result.
 */
function scoreCandidate(sides: Candidate, frame: RgbaFrame, gapModel: GapModel, minScore: number) {
  const perimeter = getSum(sides, (side) => side.length);
  const supportFraction = getSum(sides, (side) => side.support) / perimeter;
  const maxGapConfidence = gapModel.maxEvidence * (1 - supportFraction);
  let confidence = getEdgeConfidence(sides, supportFraction);
  if (confidence + maxGapConfidence < MIN_CONFIDENCE) return null;

  const corners = getCandidateCorners(sides);
  const areaFraction = getSignedArea(corners) / (frame.width * frame.height);
  if (areaFraction < MIN_AREA_FRACTION) return null;
  const luma = getMean(sides, (side) => side.start.outgoing.line.innerColor.luma);
  const preference = LOG_AREA_WEIGHT * Math.log(areaFraction) + LUMA_WEIGHT * luma;
  const minConfidence = Math.max(MIN_CONFIDENCE, minScore - preference);

  confidence -= getPriorPenalty(sides, corners, frame);
  if (confidence + maxGapConfidence < minConfidence) return null;

  const gapSupport = getSum(sides, (side) =>
    integrateOverGaps(side, (line, position) => gapModel.getEvidence(line, position, frame)),
  );
  confidence += gapSupport / perimeter;
  return confidence < minConfidence ? null : { sides, score: confidence + preference };
}

/** Returns the candidate that is most likely the sheet, or null if none is one. */
export function selectSheet(
  candidates: Candidate[],
  frame: RgbaFrame,
  gapModel: GapModel,
): Candidate | null {
  let best: { sides: Candidate | null; score: number } = { sides: null, score: -Infinity };
  for (const candidate of candidates)
    best = scoreCandidate(candidate, frame, gapModel, best.score) ?? best;
  return best.sides;
}
