import { clampNumber, interpolateNumber } from '@/lib/geometry/number';
import type { Random } from '@/lib/random';
import type { Point } from '@/models/geometry';
import type { Frame } from '../frame';
import { createStrokes, type Mark } from '../marks';
import { FULL_TURN, movePoint, ORIGIN } from '../math';
import { fitCurvesToFrame, getPointsPerTurn, sampleCurve } from './curves';
import type { Motif, MotifStyle } from './motif';
import {
  createEnvelope,
  createGradedFractions,
  createNoise,
  createOutline,
  getRepeatCount,
} from './variation';

/** Returns points on outlines that turn and shift towards an off-centre core as `size` falls. */
function createNestedOutlines(
  distortion: number,
  random: Random,
): (angle: number, size: number) => Point {
  const getRadius = createOutline(random.getInteger(3, 4), distortion, random);
  const coreAngle = random.getNumber(0, FULL_TURN);
  const coreDistance = random.getNumber(0.18, 0.36);
  const twist = random.getNumber(-0.6, 0.6);
  return (angle, size) =>
    movePoint(
      movePoint(ORIGIN, coreAngle, coreDistance * (1 - size)),
      angle,
      size * getRadius(angle + twist * size),
    );
}

/** An uneven spiral of one or several arms, whose centre lies to one side. */
function drawSpiral(frame: Frame, style: MotifStyle, random: Random): Mark[] {
  const radius = frame.width / 2;
  const armCount = radius < 170 ? 1 : random.pickItem([1, 1, 2, 5, 6]);
  const windingCount =
    clampNumber(radius / style.strokeSpacing / 1.15, 2.8, 5) * random.getNumber(0.85, 1.1);
  const turnCount = windingCount / armCount ** 0.85;
  const totalAngle = random.getSign() * turnCount * FULL_TURN;
  const startAngle = random.getNumber(0, FULL_TURN);
  const growthExponent = random.getNumber(1, 2.2);
  const coreSize = (10 + 9 * armCount) / radius;
  const distortion = random.getNumber(0.1, 0.45) + 0.4 * style.irregularity;
  const getPoint = createNestedOutlines(distortion, random);
  const arms = Array.from({ length: armCount }, (_, index) => {
    const end = index === 0 ? 1 : random.getNumber(0.7, 0.98);
    return sampleCurve(0, end, end * turnCount * getPointsPerTurn(radius), (fraction) =>
      getPoint(
        startAngle + (index * FULL_TURN) / armCount + totalAngle * fraction,
        interpolateNumber(coreSize, 1, (fraction + fraction ** growthExponent) / 2),
      ),
    );
  });
  return createStrokes(fitCurvesToFrame(arms, frame, 1.12));
}

/** Nested open rings, like the contour lines of a hill. */
function drawContours(frame: Frame, style: MotifStyle, random: Random): Mark[] {
  const ringCount = getRepeatCount(frame.width / 2, style.strokeSpacing, 4, 6);
  const getPoint = createNestedOutlines(random.getNumber(0.8, 1.4), random);
  const rings = createGradedFractions(ringCount, 0.4, random).map((fraction) => {
    const size = interpolateNumber(1, 0.28, fraction);
    const startAngle = random.getNumber(0, FULL_TURN);
    const endAngle = startAngle + FULL_TURN * random.getNumber(0.8, 0.93);
    const stepCount = 1.25 * getPointsPerTurn((size * frame.width) / 2);
    return sampleCurve(startAngle, endAngle, stepCount, (angle) => getPoint(angle, size));
  });
  const boldIndex = random.getInteger(0, 1);
  return createStrokes(fitCurvesToFrame(rings, frame, 1.15), boldIndex);
}

/** One stroke that circles over itself in ovals that drift and turn. */
function drawTangle(frame: Frame, style: MotifStyle, random: Random): Mark[] {
  const turnCount =
    clampNumber(frame.width / style.strokeSpacing / 1.3 - 1, 3.7, 6.6) *
    random.getNumber(0.92, 1.05);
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
  return createStrokes(fitCurvesToFrame([curve], frame, 1.2));
}

export const ROUND_LOOP_MOTIFS = {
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
} satisfies Record<string, Motif>;
