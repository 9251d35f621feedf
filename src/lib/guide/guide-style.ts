import { interpolateNumber, roundToDecimals } from '@/lib/geometry/number';
import type { Intention } from '@/models/layer';
import { MAX_INTENSITY, MIN_INTENSITY } from '@/models/limits';
import type { Character } from './character';
import type { MotifStyle } from './motifs/motif';

/** Lengths are in layout units. */
export type GuideStyle = MotifStyle & {
  density: number;
  elementCount: number;
  /** Width of the dominant element's bold strokes. */
  strokeWidth: number;
  /** Least distance between the ink of two elements. */
  elementGap: number;
  /** Multiplies the area of every element. */
  areaScale: number;
  /** Multiplies the preferred length of every element. */
  lengthScale: number;
  /** A supporting element that is not round is at least this long. */
  minLaneLength: number;
};

type IntentionScales = Record<'width' | 'length' | 'spacing' | 'irregularity', number>;

const INTENTION_SCALES: Record<Intention, IntentionScales> = {
  leaveTrace: { width: 1, length: 1, spacing: 1, irregularity: 1 },
  slowDown: { width: 1.4, length: 1.4, spacing: 1.25, irregularity: 0.7 },
  sortThingsOut: { width: 1, length: 1, spacing: 0.95, irregularity: 0.5 },
  drawFreely: { width: 1, length: 1, spacing: 1, irregularity: 1 },
};

/** 3 to 7 elements, or 2 to 4 for `drawFreely`. */
function getElementCount(intensity: number, intention: Intention): number {
  const fullCount = intensity + 2;
  return intention === 'drawFreely' ? Math.ceil(fullCount / 2) : fullCount;
}

export function getGuideStyle(
  character: Character,
  intensity: number,
  intention: Intention,
): GuideStyle {
  const scales = INTENTION_SCALES[intention];
  const level = (intensity - MIN_INTENSITY) / (MAX_INTENSITY - MIN_INTENSITY);
  const wavelength = interpolateNumber(620, 210, character.rhythm);
  const strokeWidth = (interpolateNumber(8, 11.5, character.weight) + level) * scales.width;
  // Regions lie under other elements. Without them, every element needs room of its own.
  const hasRegions = Boolean(character.elementMix.region);
  return {
    density: roundToDecimals(0.15 + 0.15 * (intensity - 1), 2),
    curvature: roundToDecimals(0.7 * character.curvature + 0.3 * level, 2),
    elementCount: getElementCount(intensity, intention),
    irregularity: character.irregularity * scales.irregularity,
    wavelength: wavelength * interpolateNumber(1.2, 0.85, level) * scales.length,
    strokeSpacing: interpolateNumber(66, hasRegions ? 50 : 64, level) * scales.spacing,
    strokeWidth,
    minStrokeSpacing: strokeWidth + 10,
    elementGap:
      interpolateNumber(44, 95, character.spacing) *
      interpolateNumber(1.2, hasRegions ? 0.9 : 0.7, level),
    areaScale:
      interpolateNumber(0.55, 1.25, Math.sqrt(character.size)) *
      interpolateNumber(1.2, hasRegions ? 0.98 : 0.6, level),
    lengthScale: scales.length,
    prefersLongStrokes: intention === 'slowDown',
    minLaneLength: hasRegions ? 330 * Math.sqrt(scales.length) : 250,
  };
}
