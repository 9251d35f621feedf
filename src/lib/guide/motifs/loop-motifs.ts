import { clampNumber, interpolateNumber } from '@/lib/geometry/number';
import { getDistance, interpolatePoint } from '@/lib/geometry/point';
import type { Random } from '@/lib/random';
import type { Point } from '@/models/geometry';
import type { Frame } from '../frame';
import { createStrokes, type Mark } from '../marks';
import { createSeries, FULL_TURN, movePoint, ORIGIN } from '../math';
import { fitCurvesToFrame, getPointsPerTurn, sampleCurve } from './curves';
import type { Motif, MotifStyle } from './motif';
import { createEnvelope, createIntegral, createNoise, getRepeatCount } from './variation';

/** In layout units. */
const MIN_RING_RADIUS = 15;

/** A negative height turns that loop to the other side. */
const FLOURISH_LOOP_HEIGHTS = [
  [1, 0.62, -0.42],
  [0.6, 1, -0.45],
  [-0.45, 1, 0.6],
  [-0.42, 0.62, 1],
  [0.45, 1, 0.7],
];

/** A run of leaning loops that grow and shrink. */
function drawCoil(frame: Frame, style: MotifStyle, random: Random): Mark[] {
  const radius = frame.width / 2;
  // Small loops need to be rounder than large ones to stay smooth under a pen.
  const loopWidth = random.getNumber(0.62, 0.85) + 18 / radius;
  const pitch =
    loopWidth * clampNumber(style.wavelength / 200, 1.55, 1.85) * random.getNumber(1, 1.1);
  const loopCount = getRepeatCount(frame.length - radius, pitch * radius * 0.72, 4, 7);
  const getEnvelope = createEnvelope(clampNumber(42 / radius, 0.35, 0.85), random);
  const getNoise = createNoise(loopCount / 2.5, random);
  const getSize = (fraction: number) =>
    getEnvelope(fraction) * (1 + 0.25 * style.irregularity * getNoise(fraction));
  const getAdvance = createIntegral(getEnvelope);
  const lean = random.getNumber(-0.3, 0.3);
  const side = random.getSign();
  const overrun = 0.1 / loopCount;
  const stepCount = loopCount * getPointsPerTurn(radius);
  const curve = sampleCurve(-overrun, 1 + overrun, stepCount, (fraction) => {
    const size = getSize(fraction);
    const phase = FULL_TURN * loopCount * fraction;
    const x = pitch * loopCount * getAdvance(fraction) + loopWidth * size * Math.sin(phase);
    const y = size * Math.cos(phase);
    return { x: x + lean * y, y: side * y };
  });
  return createStrokes(fitCurvesToFrame([curve], frame, 1.25));
}

/** A long stroke with a large, a medium and a small loop, doubled like the edges of a streamer. */
function drawFlourish(frame: Frame, style: MotifStyle, random: Random): Mark[] {
  const side = random.getSign();
  const heights = random
    .pickItem(FLOURISH_LOOP_HEIGHTS)
    .map((height) => side * height * random.getNumber(0.9, 1.1));
  const lean = random.getSign() * random.getNumber(0.1, 0.4);
  const curve = [ORIGIN];
  for (const height of heights) {
    const advance = random.getNumber(0.3, 0.39);
    const startX = curve[curve.length - 1].x;
    const loop = createSeries(Math.round(9 + 5 * Math.abs(height)), (fraction) => {
      const phase = FULL_TURN * fraction;
      const y = height * (1 - Math.cos(phase));
      return { x: startX + Math.abs(height) * (advance * phase + Math.sin(phase)) + lean * y, y };
    });
    curve.push(...loop.slice(1));
  }
  const shiftAngle = side * random.getNumber(0.5, 1.1);
  const shiftedCurve = curve.map((point) => movePoint(point, shiftAngle, 0.29));
  const curves = frame.width > 4.5 * style.strokeSpacing ? [curve, shiftedCurve] : [curve];
  return createStrokes(fitCurvesToFrame(curves, frame, 1.3));
}

/** Returns the four extreme points of each ring, in a chain that thins out along the x axis. */
function createRingChain(ringCount: number, maxAngle: number, random: Random): Point[][] {
  const baseAngle = random.getBoolean(0.2) ? Math.PI : 0;
  const frequency = random.getSign() * random.getNumber(0.8, 2.4);
  const finalRadius = random.getNumber(0.2, 0.36);
  let center = ORIGIN;
  let previousRadius = 0;
  return createSeries(ringCount, (fraction, index) => {
    const radius = finalRadius ** fraction * (index === 0 ? 1.2 : random.getNumber(0.6, 1.1));
    const distance = (previousRadius + radius) * interpolateNumber(0.6, 1.7, fraction ** 2);
    center = movePoint(center, baseAngle + maxAngle * Math.cos(frequency * index), distance);
    previousRadius = radius;
    return [0, 1, 2, 3].map((quarter) => movePoint(center, (quarter * FULL_TURN) / 4, radius));
  });
}

/** Rings that overlap while they are large, then shrink and drift apart. */
function drawRings(frame: Frame, style: MotifStyle, random: Random): Mark[] {
  const ringCount = getRepeatCount(
    frame.length,
    style.strokeSpacing * random.getNumber(1.9, 2.8),
    5,
    9,
  );
  const chain = createRingChain(
    ringCount,
    Math.min(1.1, (2.2 * frame.width) / frame.length),
    random,
  );
  // Each ring is drawn after fitting, so that a bent frame does not distort it.
  const rings = fitCurvesToFrame(chain, frame, 1.1).map(([right, bottom, left, top]) => {
    const center = interpolatePoint(top, bottom, 0.5);
    const radius = Math.max(
      MIN_RING_RADIUS,
      (getDistance(left, right) + getDistance(top, bottom)) / 4,
    );
    return sampleCurve(0, FULL_TURN, getPointsPerTurn(radius), (angle) =>
      movePoint(center, angle, radius),
    );
  });
  return createStrokes(rings);
}

/** Three small loops that run out into a long tail. */
function drawCurl(frame: Frame, _style: MotifStyle, random: Random): Mark[] {
  const loopCount = 3;
  const loopsLength = random.getNumber(6, 7);
  const loops = sampleCurve(0, 1, loopCount * 9, (fraction) => {
    const phase = FULL_TURN * loopCount * fraction;
    const size = interpolateNumber(0.85, 1.15, fraction);
    return { x: loopsLength * fraction + 1.1 * size * Math.sin(phase), y: size * Math.cos(phase) };
  });
  const tailLength = (2 * frame.length) / frame.width - loopsLength;
  const tail = [0.15, 0.4, 0.7, 1].map((fraction) => ({
    x: loopsLength + tailLength * fraction,
    y: 0.4 + 0.75 * Math.cos(3.6 * fraction),
  }));
  const direction = random.getSign();
  const side = random.getSign();
  const curve = [...loops, ...tail].map(({ x, y }) => ({ x: direction * x, y: side * y }));
  return createStrokes(fitCurvesToFrame([curve], frame));
}

export const LOOP_MOTIFS = {
  coil: { type: 'loop', aspectRange: [2.4, 5.5], minWidth: 90, draw: drawCoil },
  flourish: { type: 'loop', aspectRange: [1.5, 1.9], minWidth: 190, draw: drawFlourish },
  rings: { type: 'loop', aspectRange: [1.7, 3.2], minWidth: 135, draw: drawRings },
  curl: { type: 'loop', aspectRange: [5.5, 9], minWidth: 56, draw: drawCurl },
} satisfies Record<string, Motif>;
