import { findBestItem, getSum, selectEvenly } from '@/lib/collections';
import { getColorSimilarity, interpolateColor } from '../color-difference';
import { type Outline, SCANLINES_PER_SIDE, STRONGEST_EDGE_MATCHER } from './measure-outline';
import type { EdgeAppearance, EdgeMatcher } from './scanline';

/** How the sheet's edge looks on each scanline of each side. */
export type SheetAppearance = EdgeAppearance[][];

/** Fast enough to follow paint and changing light, and too slow to learn a passing hand. */
const LEARNING_RATE = 0.15;

/** An edge is ignored when it is below both this fraction of the expected strength and this limit. */
const MIN_STRENGTH_FRACTION = 0.4;
const CLEAR_EDGE_STRENGTH = 30;

/** The weight of an edge whose colours have both changed, so that it can still be learned again. */
const MISMATCH_WEIGHT = 0.05;

/** A scanline's colours come from two pixels, so even a faint edge needs a tolerance for noise. */
const MIN_TOLERANCE_CONTRAST = 70;

const MAX_TYPICAL_EDGE_CANDIDATE_COUNT = 8;

function getMatchWeight(edge: EdgeAppearance, expected: EdgeAppearance): number {
  const contrast = Math.max(expected.strength, MIN_TOLERANCE_CONTRAST);
  const innerSimilarity = getColorSimilarity(edge.innerColor, expected.innerColor, contrast);
  const outerSimilarity = getColorSimilarity(edge.outerColor, expected.outerColor, contrast);
  const strengthRatio = Math.min(
    edge.strength / expected.strength,
    expected.strength / edge.strength,
  );
  return strengthRatio * Math.max(MISMATCH_WEIGHT, ((innerSimilarity + outerSimilarity) / 2) ** 2);
}

function countMatches(expected: EdgeAppearance, edges: EdgeAppearance[]): number {
  return getSum(edges, (edge) => getMatchWeight(edge, expected));
}

/** Returns one of `edges` that is like many of `allEdges`, and is strong enough not to be noise. */
function findTypicalEdge(edges: EdgeAppearance[], allEdges: EdgeAppearance[]): EdgeAppearance {
  const candidates = selectEvenly(edges, MAX_TYPICAL_EDGE_CANDIDATE_COUNT);
  return findBestItem(
    candidates,
    (edge) => countMatches(edge, allEdges) * STRONGEST_EDGE_MATCHER.getWeight(edge),
  );
}

/** Returns the fraction of all scanlines whose edges look alike, as those of one sheet do. */
export function getOutlineConsistency(outline: Outline): number {
  const edges = outline.flat().map((sample) => sample.appearance);
  if (edges.length === 0) return 0;
  return countMatches(findTypicalEdge(edges, edges), edges) / (outline.length * SCANLINES_PER_SIDE);
}

/** Starts each scanline from its side's typical edge. `outline` must have at least one sample. */
export function createAppearance(outline: Outline): SheetAppearance {
  const sideEdges = outline.map((samples) => samples.map((sample) => sample.appearance));
  const allEdges = sideEdges.flat();
  return sideEdges.map((edges) =>
    new Array(SCANLINES_PER_SIDE).fill(
      findTypicalEdge(edges.length > 0 ? edges : allEdges, allEdges),
    ),
  );
}

export function updateAppearance(
  sheetAppearance: SheetAppearance,
  outline: Outline,
): SheetAppearance {
  return outline.map((samples, sideIndex) => {
    const edges = [...sheetAppearance[sideIndex]];
    for (const { scanlineIndex, appearance } of samples) {
      const { innerColor, outerColor, strength } = edges[scanlineIndex];
      edges[scanlineIndex] = {
        innerColor: interpolateColor(innerColor, appearance.innerColor, LEARNING_RATE),
        outerColor: interpolateColor(outerColor, appearance.outerColor, LEARNING_RATE),
        strength: strength + (appearance.strength - strength) * LEARNING_RATE,
      };
    }
    return edges;
  });
}

export function createMatchers(sheetAppearance: SheetAppearance): EdgeMatcher[][] {
  return sheetAppearance.map((edges) =>
    edges.map((expected) => ({
      minStrength: Math.floor(
        Math.min(MIN_STRENGTH_FRACTION * expected.strength, CLEAR_EDGE_STRENGTH),
      ),
      getWeight: (edge) => getMatchWeight(edge, expected),
    })),
  );
}
