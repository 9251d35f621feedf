import { getSignedArea } from '@/lib/geometry/polygon';
import type { Point, Quad, Size } from '@/models/geometry';
import { type EdgeLine, getSupportedLength } from './edge-lines';
import { getAngleSine, getCrossingPosition, getPointOnLine } from './line';
import { isPlausibleSheet } from './plausible-sheet';

const MIN_CORNER_ANGLE_SINE = 0.55;
const MIN_SIDE_LENGTH_PX = 24;
const MIN_SIDE_SUPPORT = 0.25;
const GAP_PENALTY = 0.5;
const OVERSHOOT_START_PX = 3;
const OVERSHOOT_END_PX = 15;
const OVERSHOOT_PENALTY = 1.5;
const FRAME_MARGIN_PX = 50;

function findCrossings(line: EdgeLine, lines: EdgeLine[], { width, height }: Size) {
  return lines
    .flatMap((other, lineIndex) => {
      const sine = getAngleSine(line, other);
      if (Math.abs(sine) < MIN_CORNER_ANGLE_SINE) return [];
      const position = getCrossingPosition(line, other);
      const point = getPointOnLine(line, position);
      if (Math.max(-point.x, -point.y, point.x - width, point.y - height) > FRAME_MARGIN_PX)
        return [];
      return {
        lineIndex,
        position,
        point,
        cumulativeSupport: getSupportedLength(line, -Infinity, position),
        supportBefore: getSupportedLength(
          line,
          position - OVERSHOOT_END_PX,
          position - OVERSHOOT_START_PX,
        ),
        supportAfter: getSupportedLength(
          line,
          position + OVERSHOOT_START_PX,
          position + OVERSHOOT_END_PX,
        ),
      };
    })
    .sort((first, second) => first.position - second.position);
}

export function findCandidateQuads(lines: EdgeLine[], frameSize: Size, maxCount: number): Quad[] {
  const n = lines.length;
  // Sides that join the same two lines are opposite sides of a quad.
  const groups = new Map<number, { lineIndex: number; score: number; low: Point; high: Point }[]>();
  const scores = new Float32Array(n * n * n).fill(-Infinity);
  lines.forEach((line, lineIndex) => {
    const crossings = findCrossings(line, lines, frameSize);
    for (let i = 0; i < crossings.length; i++)
      for (let j = i + 1; j < crossings.length; j++) {
        const start = crossings[i],
          end = crossings[j];
        const length = end.position - start.position;
        const support = end.cumulativeSupport - start.cumulativeSupport;
        if (length < MIN_SIDE_LENGTH_PX || support < MIN_SIDE_SUPPORT * length) continue;
        const score =
          support -
          GAP_PENALTY * (length - support) -
          OVERSHOOT_PENALTY * (start.supportBefore + end.supportAfter);
        const low = start.lineIndex < end.lineIndex ? start : end;
        const high = low === start ? end : start;
        scores[(lineIndex * n + low.lineIndex) * n + high.lineIndex] = score;
        if (lineIndex < low.lineIndex) continue;
        const key = low.lineIndex * n + high.lineIndex;
        const group = groups.get(key) ?? [];
        groups.set(key, group);
        group.push({ lineIndex, score, low: low.point, high: high.point });
      }
  });
  const candidates: { quad: Quad; score: number }[] = [];
  for (const [key, group] of groups) {
    const low = Math.floor(key / n),
      high = key % n;
    for (let i = 0; i < group.length; i++)
      for (let j = i + 1; j < group.length; j++) {
        const first = group[i],
          second = group[j];
        const pair = first.lineIndex * n + second.lineIndex;
        const score =
          first.score + second.score + scores[low * n * n + pair] + scores[high * n * n + pair];
        if (score > 0)
          candidates.push({ quad: [first.low, first.high, second.high, second.low], score });
      }
  }
  candidates.sort((first, second) => second.score - first.score);
  const quads: Quad[] = [];
  for (const { quad } of candidates) {
    if (getSignedArea(quad) < 0) quad.reverse();
    if (isPlausibleSheet(quad, frameSize)) quads.push(quad);
    if (quads.length === maxCount) break;
  }
  return quads;
}
