import { interpolateNumber } from '@/lib/geometry/number';
import type { Random } from '@/lib/random';
import type { Frame } from '../frame';
import { createStroke, createStrokes, type Mark } from '../marks';
import { createSeries, FULL_TURN, movePoint, ORIGIN } from '../math';
import { traceBends } from './bends';
import { roundPathCorners } from './corners';
import { fitCurvesToFrame, getPointsPerTurn, offsetCurve, sampleCurve } from './curves';
import type { Motif, MotifStyle } from './motif';
import { createEnvelope, createGradedFractions, getRepeatCount } from './variation';

/** Offsets from the bold stroke, in the order in which parallel strokes are added. */
const PARALLEL_LANES = [1, -1, 2, -2];

/** The height of each horizontal run. */
const STEP_LEVELS = [
  [0, 2, 1, 4, 3],
  [1, 0, 3, 2, 4],
  [0, 1, 4, 2, 3],
  [2, 0, 1, 4, 2.5],
  [0, 3, 1.5, 2.5, 4],
];

/** One stroke that winds in deep, widening bends, and frays into several near its end. */
function drawMeander(frame: Frame, style: MotifStyle, random: Random): Mark[] {
  const growth = random.getNumber(0.5, 1.1);
  const radii = createSeries(
    4,
    (fraction) => Math.exp(growth * fraction) * random.getNumber(0.85, 1.15),
  );
  const maxAngle = interpolateNumber(1.7, 2.1, style.curvature);
  const path = traceBends({ radii, maxAngle, easing: 2.2 }, random);
  const direction = random.getSign();
  const [curve] = fitCurvesToFrame(
    [path.map(({ x, y }) => ({ x: direction * x, y }))],
    frame,
    1.25,
  );
  const side = random.getSign();
  const getSpacing = (fraction: number) =>
    interpolateNumber(0.85 * style.minStrokeSpacing, frame.length * 0.06, fraction ** 3);
  const branchCount = getRepeatCount(frame.width, style.strokeSpacing * 2.4, 2, 4);
  const branches = PARALLEL_LANES.slice(0, branchCount).map((lane, index) =>
    offsetCurve(curve, (fraction) => side * lane * getSpacing(fraction)).slice(
      Math.round(curve.length * (0.3 + 0.11 * index)),
      curve.length - random.getInteger(0, 1),
    ),
  );
  return createStrokes([curve, ...branches]);
}

/** A few wide bends, followed for most of the way by parallel strokes. */
function drawRibbon(frame: Frame, style: MotifStyle, random: Random): Mark[] {
  const bendCount = getRepeatCount(frame.length, Math.max(150, frame.width * 0.52), 3, 5);
  const getRadius = createEnvelope(0.62, random);
  const path = traceBends(
    {
      radii: createSeries(bendCount, getRadius),
      maxAngle: interpolateNumber(1.15, 1.9, style.curvature),
      easing: 0.8,
    },
    random,
  );
  const [curve] = fitCurvesToFrame([path], frame, 1.1);
  const spacing = Math.max(0.85 * style.minStrokeSpacing, frame.length * 0.031);
  const parallelCount = getRepeatCount(frame.length, style.strokeSpacing * 4.4, 2, 4);
  const parallels = PARALLEL_LANES.slice(0, parallelCount).map((lane) => {
    const getTrimCount = () => random.getInteger(0, 2 * Math.abs(lane));
    return offsetCurve(curve, () => lane * spacing).slice(
      getTrimCount(),
      curve.length - getTrimCount(),
    );
  });
  return createStrokes([curve, ...parallels]);
}

/** Two or three long, staggered strokes that follow the edge of a neighbouring element. */
function drawOutline(frame: Frame, style: MotifStyle, random: Random): Mark[] {
  const strokeCount = frame.width < 50 ? 2 : 3;
  const stagger = random.getSign() * random.getNumber(0.05, 0.12);
  const bow = random.getSign() * style.curvature;
  return createSeries(strokeCount, (fraction, index) => {
    const lane = 2 * fraction - 1;
    const start = Math.abs(stagger) + stagger * lane;
    const end = 1 - (Math.abs(stagger) - stagger * lane) * random.getNumber(0.3, 1);
    const points = sampleCurve(start, end, 5, (along) =>
      frame.getPoint(along, 0.8 * lane + 0.6 * bow * Math.sin(FULL_TURN * along)),
    );
    return createStroke(points, index === 0);
  });
}

/** Concentric arcs, each starting and ending at its own angle. */
function drawArcs(frame: Frame, style: MotifStyle, random: Random): Mark[] {
  const arcCount = getRepeatCount(frame.width * 0.68, style.strokeSpacing, 4, 8);
  const apexAngle = (random.getSign() * Math.PI) / 2;
  const halfAngle = 2 * Math.atan((2 * frame.width) / frame.length);
  const twist = random.getSign() * random.getNumber(0.8, 1.4);
  const boldIndex = random.getInteger(0, 2);
  const arcs = createGradedFractions(arcCount, style.irregularity, random).map(
    (fraction, index) => {
      const getHalfSpan = () => halfAngle * (index === 0 ? 0.9 : random.getNumber(0.6, 1.1));
      const startAngle = apexAngle + twist * fraction - getHalfSpan();
      const endAngle = apexAngle + twist * fraction + getHalfSpan();
      const stepCount = ((endAngle - startAngle) / FULL_TURN) * (getPointsPerTurn(frame.width) + 2);
      return sampleCurve(startAngle, endAngle, stepCount, (angle) =>
        movePoint(ORIGIN, angle, interpolateNumber(1, 0.62 - 0.045 * arcCount, fraction)),
      );
    },
  );
  return createStrokes(fitCurvesToFrame(arcs, frame, 1.1), boldIndex);
}

/** Parallel strokes that climb and fall back by uneven right angles. */
function drawSteps(frame: Frame, style: MotifStyle, random: Random): Mark[] {
  const side = random.getSign();
  const levels = random.pickItem(STEP_LEVELS);
  const edges = createGradedFractions(levels.length + 1, 0.7, random);
  const path = levels.flatMap((level, index) => {
    const y = side * (level + random.getNumber(-0.2, 0.2));
    return [edges[index], edges[index + 1]].map((x) => ({ x, y }));
  });
  const [corners] = fitCurvesToFrame([path], frame);
  const spacing = Math.max(style.minStrokeSpacing, frame.length * 0.035);
  const strokeCount = getRepeatCount(frame.width, style.strokeSpacing * 2.7, 2, 3);
  return createSeries(strokeCount, (fraction, index) => {
    const points = offsetCurve(corners, () => spacing * (strokeCount - 1) * (fraction - 0.5));
    return createStroke(
      roundPathCorners(points, interpolateNumber(14, 24, style.curvature)),
      index === 0,
    );
  });
}

/** Strokes that set out together, then part to alternate sides and curl. */
function drawTendrils(frame: Frame, style: MotifStyle, random: Random): Mark[] {
  const tendrilCount = getRepeatCount(frame.length, style.strokeSpacing * 2.8, 3, 5);
  const firstSide = random.getSign();
  const tendrils = createSeries(tendrilCount, (fraction, index) => {
    const side = firstSide * (-1) ** index;
    const radius =
      frame.width * interpolateNumber(0.3, 0.17, fraction) * random.getNumber(0.85, 1.1);
    const stemEnd = frame.length * interpolateNumber(1, 0.36, fraction) - 2.4 * radius;
    const stemY = side * 1.25 * style.minStrokeSpacing * (0.5 + Math.floor(index / 2));
    const stemStart = Math.min(frame.length * random.getNumber(0, 0.1), stemEnd - 40);
    const stemPointCount = 2 + Math.floor((stemEnd - stemStart) / 200);
    const points = createSeries(stemPointCount, (along) => ({
      x: interpolateNumber(stemStart, stemEnd, along),
      y: stemY,
    }));
    const curlAngle =
      FULL_TURN * interpolateNumber(0.6, 1.25, style.curvature) * random.getNumber(0.85, 1.1);
    for (
      let angle = 0, stepAngle = 0.2;
      angle < curlAngle;
      stepAngle = Math.min(0.62, stepAngle * 1.6)
    ) {
      const middleAngle = angle + stepAngle / 2;
      const curlRadius = Math.max(
        14,
        radius * (Math.exp(-0.15 * middleAngle) + 5 * Math.exp(-3 * middleAngle)),
      );
      points.push(movePoint(points[points.length - 1], side * middleAngle, stepAngle * curlRadius));
      angle += stepAngle;
    }
    return points;
  });
  return createStrokes(fitCurvesToFrame(tendrils, frame, 1.2));
}

export const OPEN_PATH_MOTIFS = {
  meander: { type: 'openPath', aspectRange: [1.5, 2.4], minWidth: 200, draw: drawMeander },
  ribbon: { type: 'openPath', aspectRange: [2.1, 4], minWidth: 160, draw: drawRibbon },
  outline: { type: 'openPath', aspectRange: [7, 16], minWidth: 32, draw: drawOutline },
  arcs: { type: 'openPath', aspectRange: [1.1, 1.5], minWidth: 190, isRound: true, draw: drawArcs },
  steps: { type: 'openPath', aspectRange: [1.4, 2.6], minWidth: 210, draw: drawSteps },
  tendrils: { type: 'openPath', aspectRange: [1.7, 2.8], minWidth: 200, draw: drawTendrils },
} satisfies Record<string, Motif>;
