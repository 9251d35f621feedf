import type { Random } from '@/lib/random';
import type { ElementType } from '@/models/guide';
import type { Frame } from '../frame';
import type { Mark } from '../marks';

export type MotifStyle = {
  /** From 0 (straight) to 1 (deep bends). */
  curvature: number;
  /** From 0 (even repeats) to 1 (erratic ones). */
  irregularity: number;
  /** Preferred distance between neighbouring strokes, in layout units. */
  strokeSpacing: number;
  /** The least distance at which two strokes stay visibly apart, in layout units. */
  minStrokeSpacing: number;
  /** Preferred length of one repeat of a wave, in layout units. */
  wavelength: number;
  /** Asks for few long strokes in place of many short ones. */
  prefersLongStrokes: boolean;
};

/** One way to draw an element type. */
export type Motif = {
  type: ElementType;
  /** The range of frame length ÷ frame width in which the motif keeps its form. */
  aspectRange: readonly [number, number];
  /** The narrowest frame, in layout units, in which the motif is large enough to trace. */
  minWidth: number;
  /** A round motif leaves the corners of its frame empty. */
  isRound?: boolean;
  draw(frame: Frame, style: MotifStyle, random: Random): Mark[];
};

export function isStrokeType(type: ElementType): boolean {
  return type !== 'dots' && type !== 'region';
}

/** A slender motif follows the edge of a neighbouring element, and is too slight to dominate. */
export function isSlenderMotif(motif: Motif): boolean {
  return motif.aspectRange[0] > 5;
}
