import { interpolateNumber } from '@/lib/geometry/number';
import { applyTransform } from '@/lib/geometry/transform';
import type { Random } from '@/lib/random';
import type { Point } from '@/models/geometry';
import type { Frame } from '../frame';
import { createRegion, type Mark } from '../marks';
import { createSeries, FULL_TURN, movePoint, ORIGIN } from '../math';
import { joinEdges } from './corners';
import { fitCurvesToFrame } from './curves';
import type { Motif, MotifStyle } from './motif';
import { createOutline } from './variation';

const STRIPE_GAP = 26;

function getCornerRadius(style: MotifStyle): number {
  return interpolateNumber(14, 26, style.curvature);
}

function sampleOutline(pointCount: number, getRadius: (angle: number) => number): Point[] {
  return createSeries(pointCount, (_, index) => {
    const angle = (FULL_TURN * (index + 0.5)) / pointCount;
    return movePoint(ORIGIN, angle, getRadius(angle));
  });
}

/** One rounded, convex shape. */
function drawPebble(frame: Frame, _style: MotifStyle, random: Random): Mark[] {
  const outline = sampleOutline(15, createOutline(3, random.getNumber(0.4, 0.65), random));
  return fitCurvesToFrame([outline], frame).map(createRegion);
}

/** Two soft-cornered sheets that are darker where their corners overlap. */
function drawOverlap(frame: Frame, _style: MotifStyle, random: Random): Mark[] {
  const outline = sampleOutline(
    20,
    (angle) => (Math.cos(angle) ** 4 + Math.sin(angle) ** 4) ** -0.25,
  );
  const transform = {
    tx: random.getSign() * random.getNumber(0.65, 0.9),
    ty: random.getSign() * random.getNumber(0.6, 0.8),
    scale: random.getNumber(0.65, 0.85),
    rotation: random.getNumber(-0.25, 0.25),
  };
  const shiftedOutline = outline.map((point) => applyTransform(transform, point));
  return fitCurvesToFrame([outline, shiftedOutline], frame).map(createRegion);
}

/** An uneven quadrilateral, like a piece of cut paper. */
function drawSlab(frame: Frame, style: MotifStyle, random: Random): Mark[] {
  const getExtent = () => 1 - random.getNumber(0, 0.08 + 0.6 * style.irregularity);
  const edges = [-1, 1].map((side) =>
    [side, -side].map((end) => ({ x: end * getExtent(), y: side * getExtent() })),
  );
  return [createRegion(joinEdges(fitCurvesToFrame(edges, frame), getCornerRadius(style)))];
}

/** A soft, bent shape that is wider at one end. */
function drawBean(frame: Frame, _style: MotifStyle, random: Random): Mark[] {
  const taper = random.getSign() * random.getNumber(0.15, 0.3);
  const bend = random.getSign() * random.getNumber(0.8, 1.1);
  const outline = sampleOutline(20, () => 1).map(({ x, y }) => {
    const halfThickness = 0.44 * (1 + taper * x + 0.4 * x * x);
    return movePoint(ORIGIN, bend * x - Math.PI / 2, 1 / bend + halfThickness * y);
  });
  return fitCurvesToFrame([outline], frame, 1.1).map(createRegion);
}

/** A wide band and a narrow one, side by side and out of step. */
function drawStripes(frame: Frame, style: MotifStyle, random: Random): Mark[] {
  const side = random.getSign();
  const split = random.getNumber(0.15, 0.35);
  const createEdge = (start: number, end: number, across: number) =>
    createSeries(4, (fraction) =>
      frame.getPoint(interpolateNumber(start, end, fraction), side * across),
    );
  const createStripe = (start: number, end: number, top: number, bottom: number) =>
    createRegion(
      joinEdges(
        [createEdge(start, end, top), createEdge(end, start, bottom)],
        getCornerRadius(style),
      ),
    );
  return [
    createStripe(0, random.getNumber(0.72, 0.85), -1, split),
    createStripe(random.getNumber(0.15, 0.35), 1, split + (2 * STRIPE_GAP) / frame.width, 1),
  ];
}

/** A long triangle with no two sides alike. */
function drawWedge(frame: Frame, style: MotifStyle, random: Random): Mark[] {
  const side = random.getSign();
  const corners = [
    frame.getPoint(-0.1, side * random.getNumber(-0.6, 0.6)),
    frame.getPoint(random.getNumber(0.6, 0.8), -1.2 * side),
    frame.getPoint(1.1, 1.2 * side),
  ];
  return [
    createRegion(
      joinEdges(
        corners.map((corner) => [corner]),
        getCornerRadius(style),
      ),
    ),
  ];
}

export const REGION_MOTIFS = {
  pebble: {
    type: 'region',
    aspectRange: [1.2, 1.5],
    minWidth: 135,
    isRound: true,
    draw: drawPebble,
  },
  overlap: {
    type: 'region',
    aspectRange: [1.3, 1.5],
    minWidth: 230,
    isRound: true,
    draw: drawOverlap,
  },
  slab: { type: 'region', aspectRange: [1.15, 1.9], minWidth: 140, draw: drawSlab },
  wedge: { type: 'region', aspectRange: [1.3, 2], minWidth: 150, draw: drawWedge },
  bean: { type: 'region', aspectRange: [1.55, 1.9], minWidth: 165, isRound: true, draw: drawBean },
  stripes: { type: 'region', aspectRange: [1.7, 2.6], minWidth: 180, draw: drawStripes },
} satisfies Record<string, Motif>;
