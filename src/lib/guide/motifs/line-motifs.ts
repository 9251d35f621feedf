import { interpolateNumber } from '@/lib/geometry/number';
import { getDistance, interpolatePoint } from '@/lib/geometry/point';
import type { Random } from '@/lib/random';
import type { Frame } from '../frame';
import { createStroke, createStrokes, type Mark } from '../marks';
import { createSeries, movePoint } from '../math';
import { fitCurvesToFrame, sampleCurve } from './curves';
import type { Motif, MotifStyle } from './motif';
import { createEnvelope, createGradedFractions, createNoise, getRepeatCount } from './variation';

/** Long strokes that spread from a narrow base. */
function drawFan(frame: Frame, style: MotifStyle, random: Random): Mark[] {
  const strokeCount = getRepeatCount(frame.width, style.strokeSpacing, 4, 10);
  const boldIndex = random.getInteger(1, strokeCount - 2);
  const baseSpread = Math.min(0.7, (strokeCount * 0.9 * style.minStrokeSpacing) / frame.width);
  const baseOffset = random.getNumber(-1, 1) * (1 - baseSpread);
  return createGradedFractions(strokeCount, style.irregularity, random).map((fraction, index) => {
    const tipAcross = 2 * fraction - 1;
    const isBold = index === boldIndex;
    const start = isBold ? 0 : random.getNumber(0, 0.14) + 0.16 * (index % 2);
    const end = isBold ? 1 : random.getNumber(0.72, 1);
    const points = sampleCurve(start, end, 3, (along) => {
      const spread = along ** (1 + 1.5 * style.curvature);
      return frame.getPoint(
        along,
        interpolateNumber(baseOffset + tipAcross * baseSpread, tipAcross, spread),
      );
    });
    return createStroke(points, isBold);
  });
}

/** Slanted strokes side by side, whose lengths swell and fade. */
function drawHatching(frame: Frame, style: MotifStyle, random: Random): Mark[] {
  const strokeCount = getRepeatCount(
    frame.length,
    Math.min(style.strokeSpacing, frame.width / 3),
    7,
    17,
  );
  const getSize = createEnvelope(0.3, random);
  const getOffset = createNoise(1, random);
  const slant = (random.getSign() * random.getNumber(0.15, 0.35) * frame.width) / frame.length;
  const sizes: number[] = [];
  const segments = createGradedFractions(strokeCount, style.irregularity, random).map((along) => {
    const size = getSize(along) * (1 - random.getNumber(0, 0.45) * style.irregularity);
    const offset = getOffset(along) * (1 - size) * 0.7;
    sizes.push(size);
    return [offset - size, offset + size].map((y) => ({ x: along + slant * y, y }));
  });
  return fitCurvesToFrame(segments, frame).map((points, index) =>
    createStroke(points, sizes[index] > 0.7),
  );
}

/** Parallel rows, each broken into long and short strokes. */
function drawDashes(frame: Frame, style: MotifStyle, random: Random): Mark[] {
  const rowCount = getRepeatCount(
    frame.width,
    style.strokeSpacing * 0.85,
    frame.width < 60 ? 2 : 3,
    8,
  );
  const halfGap = random.getNumber(16, 26) / frame.length;
  const shear = random.getSign() * random.getNumber(0.05, 0.12);
  return createGradedFractions(rowCount, style.irregularity, random).flatMap((fraction, index) => {
    const across = 2 * fraction - 1;
    const start = Math.abs(shear) + shear * across + random.getNumber(0, 0.12);
    const end = 1 - Math.abs(shear) + shear * across - random.getNumber(0, 0.12);
    const gapFraction = 0.5 + (-1) ** index * random.getNumber(0.05, 0.24);
    const gapCenter = interpolateNumber(start, end, gapFraction);
    const dashes = [
      [start, gapCenter - halfGap],
      [gapCenter + halfGap, end],
    ];
    return (style.prefersLongStrokes ? [[start, end]] : dashes).map(([from, to]) =>
      createStroke(
        sampleCurve(from, to, (to - from) * 5, (along) => frame.getPoint(along, across)),
        to - from > 0.42 && index % 2 === 0,
      ),
    );
  });
}

/** Long diverging strokes, crossed near one end by a run of slanted ones. */
function drawLattice(frame: Frame, style: MotifStyle, random: Random): Mark[] {
  const rowCount = getRepeatCount(frame.width, style.strokeSpacing * 1.6, 4, 6);
  const columnCount = getRepeatCount(frame.length, style.strokeSpacing * 2.6, 5, 7);
  const firstColumn = random.getNumber(0.42, 0.5);
  const slant = random.getSign() * random.getNumber(0.07, 0.13);
  const rows = createGradedFractions(rowCount, style.irregularity, random).map((fraction) =>
    sampleCurve(random.getNumber(0, 0.25), random.getNumber(0.88, 1), 3, (along) =>
      frame.getPoint(along, (2 * fraction - 1) * interpolateNumber(0.36, 0.64, along)),
    ),
  );
  const columns = createGradedFractions(columnCount, style.irregularity, random).map((fraction) =>
    [-random.getNumber(0.65, 1), random.getNumber(0.65, 1)].map((across) =>
      frame.getPoint(
        firstColumn + 0.34 * fraction + slant * across * (1.2 - fraction * 0.6),
        across,
      ),
    ),
  );
  return createStrokes([...rows, ...columns], 1);
}

/** A zigzag of separate straight strokes that cross at each turn. */
function drawZigzag(frame: Frame, style: MotifStyle, random: Random): Mark[] {
  const vertexCount = getRepeatCount(frame.length, style.strokeSpacing * 1.3, 9, 13);
  const getSize = createEnvelope(0.35, random);
  const slant = (random.getSign() * random.getNumber(0.1, 0.35) * frame.width) / frame.length;
  const zigzag = createGradedFractions(vertexCount, 1, random).map((along, index) => {
    const y = (-1) ** index * getSize(along) * random.getNumber(0.55, 1);
    return { x: along + slant * y, y };
  });
  const [vertices] = fitCurvesToFrame([zigzag], frame);
  return vertices.slice(1).map((end, index) => {
    const start = vertices[index];
    const points = [-random.getNumber(0.06, 0.16), random.getNumber(1.06, 1.16)].map((fraction) =>
      interpolatePoint(start, end, fraction),
    );
    return createStroke(points, index % 2 === 0 && getDistance(start, end) > frame.width / 3);
  });
}

/** Curved strokes that part to alternate sides of an undrawn stem. */
function drawPlume(frame: Frame, style: MotifStyle, random: Random): Mark[] {
  const strokeCount = getRepeatCount(frame.length, style.strokeSpacing * 1.15, 8, 15);
  const strokeShare = random.getNumber(0.22, 0.38);
  const getSize = createEnvelope(0.55, random);
  const wideSide = random.getSign();
  const narrowShare = random.getNumber(0.4, 0.8);
  const flare = random.pickItem([-0.7, 0.7]) * style.curvature;
  const curves = createGradedFractions(strokeCount, style.irregularity, random).map(
    (fraction, index) => {
      const side = index % 2 === 0 ? wideSide : -wideSide;
      const amplitude =
        getSize(fraction) * (1 - 0.65 * fraction ** 3) * (side === wideSide ? 1 : narrowShare);
      return sampleCurve(0, random.getNumber(0.85, 1), 2, (progress) => ({
        x: fraction * (1 - strokeShare) + strokeShare * progress,
        y: side * (0.07 + amplitude * progress * (1 + flare * (progress - 1))),
      }));
    },
  );
  return fitCurvesToFrame(curves, frame).map((points, index) =>
    createStroke(points, index % 4 === 2),
  );
}

/** Blocks of parallel strokes, each turned against the one before. */
function drawPatches(frame: Frame, style: MotifStyle, random: Random): Mark[] {
  const patchCount = getRepeatCount(frame.length, frame.width * 0.65, 3, 4);
  const getSize = createEnvelope(0.55, random);
  const firstSide = random.getSign();
  const baseAngle = random.getNumber(-0.5, 0.5);
  const segments = createSeries(patchCount, (fraction, index) => {
    const size = getSize(fraction);
    const center = { x: 1.45 * index, y: firstSide * (-1) ** index * random.getNumber(0.2, 0.5) };
    const angle =
      baseAngle + index * (Math.PI / 2) + random.getNumber(-0.45, 0.45) * style.irregularity;
    const strokeCount = getRepeatCount(0.7 * size * frame.width, style.strokeSpacing, 4, 7);
    return createSeries(strokeCount, (strokeFraction) => {
      const midpoint = movePoint(center, angle + Math.PI / 2, 1.3 * size * (strokeFraction - 0.5));
      return [-1, 1].map((end) =>
        movePoint(midpoint, angle, end * size * random.getNumber(0.8, 1.1)),
      );
    });
  }).flat();
  return fitCurvesToFrame(segments, frame, 1.3).map((points) =>
    createStroke(points, random.getBoolean(0.25)),
  );
}

export const LINE_MOTIFS = {
  fan: { type: 'line', aspectRange: [1.7, 4], minWidth: 100, draw: drawFan },
  hatching: { type: 'line', aspectRange: [1.8, 4.5], minWidth: 85, draw: drawHatching },
  dashes: { type: 'line', aspectRange: [1.9, 9], minWidth: 36, draw: drawDashes },
  lattice: { type: 'line', aspectRange: [1.5, 2.8], minWidth: 180, draw: drawLattice },
  zigzag: { type: 'line', aspectRange: [1.7, 3], minWidth: 140, draw: drawZigzag },
  plume: { type: 'line', aspectRange: [1.8, 3.4], minWidth: 150, draw: drawPlume },
  patches: { type: 'line', aspectRange: [1.6, 2.6], minWidth: 200, draw: drawPatches },
} satisfies Record<string, Motif>;
