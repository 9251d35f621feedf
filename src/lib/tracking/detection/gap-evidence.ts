import type { RgbaFrame } from '@/models/tracking';
import { getColorSimilarity } from '../color-difference';
import { getMeanColor } from '../log-color';
import type { CandidateSide } from './candidate-quads';
import type { EdgeLine } from './edge-line';
import { getPointOnLine } from './line';
import { COLOR_SAMPLE_DISTANCE_PX } from './line-segments';

const SAMPLE_SPACING_PX = 6;

/** Paper inside a gap suggests a faint edge, or another sheet underneath. */
export const PAPER_EVIDENCE = 0.42;

/** Bare desk inside a gap shows that the sheet does not reach there. */
const DESK_EVIDENCE = -1.3;

/** A colour that is less like both is something on top, such as a hand, and is no evidence. */
const MIN_COLOR_SIMILARITY = 0.5;

function getPointEvidence(line: EdgeLine, position: number, frame: RgbaFrame): number {
  const inwardOffset = {
    x: -line.directionY * COLOR_SAMPLE_DISTANCE_PX,
    y: line.directionX * COLOR_SAMPLE_DISTANCE_PX,
  };
  const color = getMeanColor(frame, [getPointOnLine(line, position)], inwardOffset);
  const paperSimilarity = getColorSimilarity(color, line.innerColor, line.contrast);
  const deskSimilarity = getColorSimilarity(color, line.outerColor, line.contrast);
  if (Math.max(paperSimilarity, deskSimilarity) < MIN_COLOR_SIMILARITY) return 0;
  const evidence = paperSimilarity > deskSimilarity ? PAPER_EVIDENCE : DESK_EVIDENCE;
  return evidence * Math.abs(paperSimilarity - deskSimilarity);
}

/** Returns the support, in pixels, to add for the parts of a side that show no edge. */
export function getGapEvidence({ start, end }: CandidateSide, frame: RgbaFrame): number {
  const { line } = start.outgoing;
  let evidence = 0;
  for (
    let position = start.outgoing.position + SAMPLE_SPACING_PX / 2;
    position < end.incoming.position;
    position += SAMPLE_SPACING_PX
  ) {
    const hasEdge = line.intervals.some(
      (interval) => interval.start < position && position < interval.end,
    );
    if (!hasEdge) evidence += SAMPLE_SPACING_PX * getPointEvidence(line, position, frame);
  }
  return evidence;
}
