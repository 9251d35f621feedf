import { clampNumber, interpolateNumber } from '@/lib/geometry/number';
import type { Random } from '@/lib/random';
import type { Frame } from '../frame';
import { createStroke, createStrokes, type Mark } from '../marks';
import { createSeries, FULL_TURN } from '../math';
import { roundPathCorners } from './corners';
import { fitCurvesToFrame, sampleCurve } from './curves';
import type { Motif, MotifStyle } from './motif';
import { createEnvelope, createGradedFractions, createNoise, getRepeatCount } from './variation';

const POINTS_PER_CYCLE = 9;

/** Parallel waves whose crests shift from row to row, like folds in cloth. */
function drawSwell(frame: Frame, style: MotifStyle, random: Random): Mark[] {
  const cycleCount =
    clampNumber(frame.length / style.wavelength, 1.3, 4) * random.getNumber(0.85, 1.1);
  const height = (frame.length / cycleCount) * interpolateNumber(0.09, 0.22, style.curvature);
  const amplitude = Math.min(0.48, (2 * height) / frame.width);
  const rowCount = getRepeatCount(
    frame.width * (1 - amplitude),
    style.strokeSpacing * 0.75,
    3,
    cycleCount > 2.6 ? 5 : 7,
  );
  const boldIndex = random.getInteger(0, rowCount - 1);
  const phase = random.getNumber(0, FULL_TURN);
  const phaseShift = random.getSign() * Math.min(1.3, (0.36 * (1 - amplitude)) / amplitude);
  const getSize = createEnvelope(0.4, random);
  return createGradedFractions(rowCount, 0, random).map((fraction, index) => {
    const row = 2 * fraction - 1;
    const maxTrim = 0.04 + (0.3 * Math.abs(index - boldIndex)) / rowCount;
    const start = random.getNumber(0.2, 1) * maxTrim;
    const end = 1 - random.getNumber(0.2, 1) * maxTrim;
    const points = sampleCurve(
      start,
      end,
      (end - start) * cycleCount * POINTS_PER_CYCLE,
      (along) => {
        const wave = Math.sin(FULL_TURN * cycleCount * along + phase + phaseShift * row);
        return frame.getPoint(along, row * (1 - amplitude) + amplitude * getSize(along) * wave);
      },
    );
    return createStroke(points, index === boldIndex);
  });
}

/** Strokes that share one long wave, gather at a waist and spread again. */
function drawStrands(frame: Frame, style: MotifStyle, random: Random): Mark[] {
  const strandCount = getRepeatCount(frame.width, style.strokeSpacing * 1.15, 3, 8);
  const boldIndex = random.pickItem([0, strandCount - 1]);
  const waist = 0.5 + random.getSign() * random.getNumber(0.08, 0.3);
  const waistSpread = Math.min(
    0.5,
    ((strandCount - 1) * 1.15 * style.minStrokeSpacing) / frame.width,
  );
  const amplitude = interpolateNumber(0.25, 0.5, style.curvature);
  const cycleCount = random.getNumber(0.9, 1.4);
  const phase = random.getNumber(0, FULL_TURN);
  const strands = createSeries(strandCount, (fraction) =>
    sampleCurve(
      random.getNumber(0, 0.14),
      random.getNumber(0.86, 1),
      POINTS_PER_CYCLE + 2,
      (along) => {
        const spread = interpolateNumber(0.85, waistSpread, Math.exp(-7 * (along - waist) ** 2));
        const wave = Math.sin(FULL_TURN * cycleCount * along + phase);
        return { x: along, y: amplitude * wave + (2 * fraction - 1) * spread };
      },
    ),
  );
  return createStrokes(fitCurvesToFrame(strands, frame), boldIndex);
}

/** One stroke that swings quickly from side to side, building up and dying away. */
function drawOscillation(frame: Frame, style: MotifStyle, random: Random): Mark[] {
  const crestRadius = Math.max(13, frame.width / 28);
  const crestCount = getRepeatCount(
    frame.length,
    Math.max(3 * crestRadius, 0.7 * style.strokeSpacing),
    9,
    21,
  );
  const getSize = createEnvelope(0.25, random);
  const getDrift = createNoise(1, random);
  const slant = random.getSign() * random.getNumber(0.15, 0.45);
  const crests = createGradedFractions(crestCount, 0.3, random).map((along, index) => {
    const size = getSize(along) * (1 - random.getNumber(0, 0.15 + 0.4 * style.irregularity));
    const y = 0.65 * frame.width * ((-1) ** index * size + 0.2 * getDrift(along));
    return { x: along * frame.length + slant * y, y };
  });
  return createStrokes(fitCurvesToFrame([roundPathCorners(crests, crestRadius)], frame, 1.15));
}

/** Waves that fall out of step and cross, like a twisted band. */
function drawTwist(frame: Frame, style: MotifStyle, random: Random): Mark[] {
  const strokeCount = getRepeatCount(frame.width, style.strokeSpacing * 1.4, 3, 5);
  const cycleCount =
    clampNumber(frame.length / frame.width / 2.4, 1.05, 1.4) * random.getNumber(0.9, 1.1);
  const phase = random.getNumber(0, FULL_TURN);
  const phaseShift = random.getSign() * random.getNumber(1.9, 2.6);
  const innerAmplitude = random.getNumber(0.55, 0.9);
  const getSize = createEnvelope(0.5, random);
  const waves = createSeries(strokeCount, (fraction) =>
    sampleCurve(
      random.getNumber(0, 0.1),
      random.getNumber(0.9, 1),
      cycleCount * (POINTS_PER_CYCLE + 3),
      (along) => {
        const wave = Math.sin(FULL_TURN * cycleCount * along + phase + phaseShift * fraction);
        return {
          x: along,
          y: interpolateNumber(1, innerAmplitude, fraction) * getSize(along) * wave,
        };
      },
    ),
  );
  return createStrokes(fitCurvesToFrame(waves, frame));
}

/** Short S-shaped wavefronts, one behind another. */
function drawRipples(frame: Frame, style: MotifStyle, random: Random): Mark[] {
  const rippleCount = getRepeatCount(frame.length, style.strokeSpacing * 1.15, 6, 12);
  const getSize = createEnvelope(0.4, random);
  const getOffset = createNoise(1, random);
  const cycleCount = clampNumber(frame.width / style.wavelength, 0.8, 1.4);
  const amplitude =
    (interpolateNumber(0.06, 0.12, style.curvature) * frame.width) / cycleCount / frame.length;
  const phase = random.getNumber(0, FULL_TURN);
  const phaseShift = random.getSign() * random.getNumber(1, 3);
  const boldIndex = random.getInteger(1, rippleCount - 2);
  const ripples = createGradedFractions(rippleCount, 0, random).map((along) => {
    const size = getSize(along);
    const offset = getOffset(along) * (1 - size);
    return sampleCurve(offset - size, offset + size, size * cycleCount * POINTS_PER_CYCLE, (y) => ({
      x: along + amplitude * Math.sin(Math.PI * cycleCount * y + phase + phaseShift * along),
      y,
    }));
  });
  return createStrokes(fitCurvesToFrame(ripples, frame), boldIndex);
}

/** One long stroke whose waves rise and subside. */
function drawUndulation(frame: Frame, style: MotifStyle, random: Random): Mark[] {
  const cycleCount = clampNumber(
    frame.length / Math.max(0.55 * style.wavelength, 2.2 * frame.width),
    1.6,
    5,
  );
  const getSize = createEnvelope(0.15, random);
  const phase = random.getNumber(0, FULL_TURN);
  const points = sampleCurve(0, 1, cycleCount * POINTS_PER_CYCLE, (along) =>
    frame.getPoint(along, getSize(along) * Math.sin(FULL_TURN * cycleCount * along + phase)),
  );
  return [createStroke(points, true)];
}

export const WAVE_MOTIFS = {
  swell: { type: 'wave', aspectRange: [1.6, 6], minWidth: 95, draw: drawSwell },
  strands: { type: 'wave', aspectRange: [1.6, 5], minWidth: 115, draw: drawStrands },
  oscillation: { type: 'wave', aspectRange: [2.2, 5], minWidth: 95, draw: drawOscillation },
  twist: { type: 'wave', aspectRange: [2.3, 4], minWidth: 130, draw: drawTwist },
  ripples: { type: 'wave', aspectRange: [1.1, 1.8], minWidth: 210, draw: drawRipples },
  undulation: { type: 'wave', aspectRange: [7, 16], minWidth: 36, draw: drawUndulation },
} satisfies Record<string, Motif>;
