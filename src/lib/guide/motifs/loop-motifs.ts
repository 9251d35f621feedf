import { clampNumber } from '@/lib/geometry/number';
import type { Random } from '@/lib/random';
import type { Frame } from '../frame';
import { createStroke, type Mark } from '../marks';
import { createSeries, FULL_TURN, interpolateNumber, movePoint, ORIGIN } from '../math';

import { fitCurvesToFrame, getPointsPerTurn, sampleCurve } from './curves';
import type { Motif, MotifStyle } from './motif';
import {
  createEnvelope,
  createIntegral,
  createNoise,
  createOutline,
  getRepeatCount,
} from './variation';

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
  const pitch = clampNumber(style.wavelength / 220, 1.15, 1.6) * random.getNumber(0.9, 1.15);
  const loopCount = getRepeatCount(frame.length - radius, pitch * radius * 0.72, 4, 7);
  const getEnvelope = createEnvelope(clampNumber(42 / radius, 0.35, 0.85), random);
  const getNoise = createNoise(loopCount / 2.5, random);
  const getSize = (fraction: number) =>
    getEnvelope(fraction) * (1 + 0.25 * style.irregularity * getNoise(fraction));
  const getAdvance = createIntegral(getEnvelope);
  const lean = random.getNumber(-0.3, 0.3);
  const side = random.getSign();
  const overrun = 0.1 / loopCount;
  const curve = sampleCurve(
    -overrun,
    1 + overrun,
    loopCount * getPointsPerTurn(radius),
    (fraction) => {
      const size = getSize(fraction);
      const phase = FULL_TURN * loopCount * fraction;
      const x =
        pitch * loopCount * getAdvance(fraction) + (0.8 + 12 / radius) * size * Math.sin(phase);
      const y = size * Math.cos(phase);
      return { x: x + lean * y, y: side * y };
    },
  );
  return fitCurvesToFrame([curve], frame, 1.25).map((points) => createStroke(points, true));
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
    const advance = random.getNumber(0.27, 0.39);
    const startX = curve[curve.length - 1].x;
    const loop = createSeries(Math.round(9 + 5 * Math.abs(height)), (fraction) => {
      const phase = FULL_TURN * fraction;
      const y = height * (1 - Math.cos(phase));
      return { x: startX + Math.abs(height) * (advance * phase + Math.sin(phase)) + lean * y, y };
    });
    curve.push(...loop.slice(1));
  }
  const shiftAngle = side * random.getNumber(0.5, 1.1);
  const copyCount = frame.width > 4.5 * style.strokeSpacing ? 2 : 1;
  const curves = [curve, curve.map((point) => movePoint(point, shiftAngle, 0.2))].slice(
    0,
    copyCount,
  );
  return fitCurvesToFrame(curves, frame, 1.2).map((points, index) =>
    createStroke(points, index === 0),
  );
}

/** An uneven spiral whose centre lies to one side. */
function drawSpiral(frame: Frame, style: MotifStyle, random: Random): Mark[] {
  const radius = frame.width / 2;
  const turnCount =
    clampNumber(radius / style.strokeSpacing / 1.15, 2.8, 5) * random.getNumber(0.85, 1.1);
  const getOutlineRadius = createOutline(0.015 + 0.05 * style.irregularity, random);
  const startAngle = random.getNumber(0, FULL_TURN);
  const totalAngle = random.getSign() * turnCount * FULL_TURN;
  const core = movePoint(ORIGIN, random.getNumber(0, FULL_TURN), random.getNumber(0.15, 0.35));
  const growth = random.getNumber(1, 1.5);
  const curve = sampleCurve(0, 1, turnCount * getPointsPerTurn(radius), (fraction) => {
    const angle = startAngle + totalAngle * fraction;
    const size = interpolateNumber(18 / radius, 1, fraction ** growth);
    const center = { x: core.x * (1 - size), y: core.y * (1 - size) };
    return movePoint(center, angle, size * getOutlineRadius(angle));
  });
  return fitCurvesToFrame([curve], frame, 1.12).map((points) => createStroke(points, true));
}

/** Nested open rings, like the contour lines of a hill. */
function drawContours(frame: Frame, style: MotifStyle, random: Random): Mark[] {
  const radius = frame.width / 2;
  const ringCount = getRepeatCount(radius, style.strokeSpacing, 4, 6);
  const getOutlineRadius = createOutline(random.getNumber(0.07, 0.12), random);
  const core = movePoint(ORIGIN, random.getNumber(0, FULL_TURN), random.getNumber(0.2, 0.32));
  const twist = random.getNumber(-0.5, 0.5);
  const rings = createSeries(ringCount, (fraction) => {
    const size = interpolateNumber(1, 0.3, fraction);
    const center = { x: core.x * (1 - size), y: core.y * (1 - size) };
    const startAngle = random.getNumber(0, FULL_TURN);
    const endAngle = startAngle + FULL_TURN * random.getNumber(0.84, 0.93);
    return sampleCurve(startAngle, endAngle, getPointsPerTurn(radius * size) + 2, (angle) =>
      movePoint(center, angle, size * getOutlineRadius(angle + twist * fraction)),
    );
  });
  const boldIndex = random.getInteger(0, 1);
  return fitCurvesToFrame(rings, frame, 1.15).map((points, index) =>
    createStroke(points, index === boldIndex),
  );
}

/** One stroke that circles over itself in ovals that drift and turn. */
function drawTangle(frame: Frame, style: MotifStyle, random: Random): Mark[] {
  const turnCount =
    clampNumber(frame.width / style.strokeSpacing / 1.3 - 1, 3.7, 8) * random.getNumber(0.92, 1.05);
  const getSize = createEnvelope(0.5, random);
  const getDrift = createNoise(turnCount / 4, random);
  const travel = 1.9 * (frame.length / frame.width - 0.65);
  const startAngle = random.getNumber(0, FULL_TURN);
  const totalAngle = random.getSign() * turnCount * FULL_TURN;
  const precession = random.getSign() * random.getNumber(3, 7);
  const curve = sampleCurve(0, 1, turnCount * getPointsPerTurn(frame.width / 2.5), (fraction) => {
    const center = { x: travel * fraction, y: 0.4 * getDrift(fraction) };
    const angle = startAngle + totalAngle * fraction;
    const size = getSize(fraction);
    // Adding a smaller circle that turns the other way makes an oval.
    return movePoint(movePoint(center, angle, size), precession * fraction - angle, 0.2 * size);
  });
  return fitCurvesToFrame([curve], frame, 1.2).map((points) => createStroke(points, true));
}

/** Rings that overlap while they are large, then shrink and drift apart. */
function drawRings(frame: Frame, style: MotifStyle, random: Random): Mark[] {
  const ringCount = getRepeatCount(frame.length, style.strokeSpacing * 2, 5, 9);
  const swingAngle = random.getSign() * Math.min(1.1, (2.2 * frame.width) / frame.length);
  const baseAngle = random.getBoolean(0.35) ? Math.PI : 0;
  let center = ORIGIN;
  let previousRadius = 0;
  const rings = createSeries(ringCount, (fraction, index) => {
    const radius =
      0.28 ** fraction *
      (index % 3 === 0 ? random.getNumber(0.55, 0.7) : random.getNumber(0.9, 1.15));
    const heading = baseAngle + swingAngle * Math.sin(1.9 * index + random.getNumber(0, 0.8));
    center = movePoint(
      center,
      heading,
      (previousRadius + radius) * interpolateNumber(0.62, 1.6, fraction ** 2),
    );
    previousRadius = radius;

    const startAngle = random.getNumber(0, FULL_TURN);
    return sampleCurve(
      startAngle,
      startAngle + FULL_TURN,
      getPointsPerTurn((radius * frame.width) / 2),
      (angle) => movePoint(center, angle, radius),
    );
  });
  return fitCurvesToFrame(rings, frame, 1.08).map((points, index) =>
    createStroke(points, index === 1),
  );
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
  return fitCurvesToFrame([curve], frame).map((points) => createStroke(points, true));
}

export const LOOP_MOTIFS = {
  coil: { type: 'loop', aspectRange: [2.4, 5.5], minWidth: 90, draw: drawCoil },
  flourish: { type: 'loop', aspectRange: [1.5, 2.1], minWidth: 190, draw: drawFlourish },
  spiral: { type: 'loop', aspectRange: [1, 1.2], minWidth: 190, isRound: true, draw: drawSpiral },
  contours: {
    type: 'loop',
    aspectRange: [1, 1.15],
    minWidth: 240,
    isRound: true,
    draw: drawContours,
  },
  tangle: {
    type: 'loop',
    aspectRange: [1.25, 1.6],
    minWidth: 220,
    isRound: true,
    draw: drawTangle,
  },
  rings: { type: 'loop', aspectRange: [1.7, 3.2], minWidth: 135, draw: drawRings },
  curl: { type: 'loop', aspectRange: [5.5, 9], minWidth: 56, draw: drawCurl },
} satisfies Record<string, Motif>;
