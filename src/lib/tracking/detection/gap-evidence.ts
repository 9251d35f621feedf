import type { RgbaFrame } from '@/models/tracking';
import { getColorSimilarity } from '../color-difference';
import { getMeanColor, type LogColor } from '../log-color';
import type { CandidateSide } from './candidate-quads';
import type { EdgeLine } from './edge-line';
import { getPointOnLine, type Line } from './line';
import { COLOR_SAMPLE_DISTANCE_PX } from './line-segments';

/** Rates a position at which a side shows no edge. A visible edge has an evidence of 1. */
export type GapModel = {
  maxEvidence: number;
  getEvidence(line: EdgeLine, position: number, frame: RgbaFrame): number;
};

const SAMPLE_SPACING_PX = 6;

/** Paper inside a gap suggests a faint edge, or another sheet underneath. */
const PAPER_EVIDENCE = 0.42;

/** Bare desk inside a gap shows that the sheet does not reach there. */
const DESK_EVIDENCE = -1.3;

/** A colour that is less like both is something on top, such as a hand, and is no evidence. */
const MIN_COLOR_SIMILARITY = 0.5;

/** Returns the colour at `distancePx` from a position on `line`, towards its inner side. */
export function sampleColorBeside(
  line: Line,
  position: number,
  distancePx: number,
  frame: RgbaFrame,
): LogColor {
  const offset = { x: -line.directionY * distancePx, y: line.directionX * distancePx };
  return getMeanColor(frame, [getPointOnLine(line, position)], offset);
}

/** Returns up to 1 for the inner colour of `line`, down to -1 for its outer colour, and 0 for neither. */
export function getPaperLikeness(color: LogColor, line: EdgeLine): number {
  const paperSimilarity = getColorSimilarity(color, line.innerColor, line.contrast);
  const deskSimilarity = getColorSimilarity(color, line.outerColor, line.contrast);
  if (Math.max(paperSimilarity, deskSimilarity) < MIN_COLOR_SIMILARITY) return 0;
  return paperSimilarity - deskSimilarity;
}

export const SINGLE_SHEET_GAP_MODEL: GapModel = {
  maxEvidence: PAPER_EVIDENCE,
  getEvidence(line, position, frame) {
    const color = sampleColorBeside(line, position, COLOR_SAMPLE_DISTANCE_PX, frame);
    const likeness = getPaperLikeness(color, line);
    return (likeness > 0 ? PAPER_EVIDENCE : DESK_EVIDENCE) * Math.abs(likeness);
  },
};

/** Sums `getValue` over each pixel of the parts of a side that show no edge. */
export function integrateOverGaps(
  { start, end }: CandidateSide,
  getValue: (line: EdgeLine, position: number) => number,
): number {
  const { line } = start.outgoing;
  let sum = 0;
  for (
    let position = start.outgoing.position + SAMPLE_SPACING_PX / 2;
    position < end.incoming.position;
    position += SAMPLE_SPACING_PX
  ) {
    const hasEdge = line.intervals.some(
      (interval) => interval.start < position && position < interval.end,
    );
    if (!hasEdge) sum += SAMPLE_SPACING_PX * getValue(line, position);
  }
  return sum;
}
