import { clampNumber, interpolateNumber } from '@/lib/geometry/number';
import { getDistance } from '@/lib/geometry/point';
import type { Random } from '@/lib/random';
import type { Frame } from '../frame';
import { type Circle, createDots, type Mark, MIN_DOT_RADIUS } from '../marks';
import { createSeries, FULL_TURN } from '../math';
import type { Motif, MotifStyle } from './motif';
import { createEnvelope, getRepeatCount } from './variation';

const MIN_DOT_GAP = 14;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** `size` runs from 0, the smallest dot, to 1, the largest that suits `frame`. */
function createDot(frame: Frame, along: number, across: number, size: number): Circle {
  const largestRadius = clampNumber(Math.sqrt(frame.length * frame.width) / 20, 13, 22);
  const { x, y } = frame.getPoint(along, across);
  return { x, y, radius: interpolateNumber(MIN_DOT_RADIUS, largestRadius, size) };
}

/** Leaves out each dot that would touch an earlier one. */
function createSeparatedDots(candidates: Circle[]): Mark[] {
  const dots: Circle[] = [];
  for (const candidate of candidates) {
    const isClear = dots.every(
      (dot) => getDistance(dot, candidate) >= dot.radius + candidate.radius + MIN_DOT_GAP,
    );
    if (isClear) dots.push(candidate);
  }
  return [createDots(dots)];
}

/** A single curved file of dots that swell and fade. */
function drawTrail(frame: Frame, style: MotifStyle, random: Random): Mark[] {
  const dotCount = getRepeatCount(frame.length, 44, 7, 20);
  const getSize = createEnvelope(0, random);
  const cycleCount = clampNumber(frame.length / style.wavelength / 1.5, 0.5, 1.3);
  const accentInterval = random.pickItem([1, 1, 1, 2, 3]);
  const phase = random.getNumber(0, FULL_TURN);
  return createSeparatedDots(
    createSeries(dotCount, (along, index) => {
      const across = style.curvature * Math.sin(FULL_TURN * cycleCount * along + phase);
      const size = getSize(along) * (index % accentInterval === 0 ? 1 : 0.2);
      return createDot(frame, along, across, size);
    }),
  );
}

/** Dots that start large and close, then spread and shrink. */
function drawSpray(frame: Frame, style: MotifStyle, random: Random): Mark[] {
  const dotCount = getRepeatCount(frame.length * frame.width, 85 * style.strokeSpacing, 15, 40);
  const isReversed = random.getBoolean(0.3);
  return createSeparatedDots(
    createSeries(dotCount, (fraction, index) => {
      // Multiples of the golden ratio fill the width evenly without forming rows.
      const lane = 2 * ((index * GOLDEN_RATIO + random.getNumber(0, 0.16)) % 1) - 1;
      const distance = fraction ** 0.85;
      const across = lane * interpolateNumber(0.25, 1, distance);
      const size = (1 - distance) * random.getNumber(0.6, 1.3);
      return createDot(frame, isReversed ? 1 - distance : distance, across, size);
    }),
  );
}

/** Staggered rows of graded dots. */
function drawHalftone(frame: Frame, style: MotifStyle, random: Random): Mark[] {
  const spacing = Math.max(style.strokeSpacing, 50, Math.sqrt((frame.length * frame.width) / 55));
  const rowCount = getRepeatCount(frame.width + spacing, spacing, 3, 6);
  const columnCount = getRepeatCount(frame.length, spacing, 5, 12);
  const getSize = createEnvelope(0, random);
  const maxTrimCount = Math.floor(columnCount / 4);
  const rows = createSeries(rowCount, (rowFraction, rowIndex) =>
    createSeries(columnCount, (_, columnIndex) => {
      const along = (columnIndex + (rowIndex % 2) / 2) / (columnCount - 0.5);
      return createDot(frame, along, 2 * rowFraction - 1, getSize(along) * (1 - 0.7 * rowFraction));
    }).slice(random.getInteger(0, maxTrimCount), columnCount - random.getInteger(0, maxTrimCount)),
  );
  return createSeparatedDots(rows.flat());
}

export const DOTS_MOTIFS = {
  trail: { type: 'dots', aspectRange: [7, 18], minWidth: 24, draw: drawTrail },
  spray: { type: 'dots', aspectRange: [1.7, 3.4], minWidth: 120, draw: drawSpray },
  halftone: { type: 'dots', aspectRange: [1.8, 6], minWidth: 88, draw: drawHalftone },
} satisfies Record<string, Motif>;
