import { clampNumber } from '@/lib/geometry/number';
import type { Random } from '@/lib/random';
import type { Point } from '@/models/geometry';
import { createEllipse, createRectangle, placePoint, type Shape } from './shapes';

const SHEET_HEIGHT = Math.SQRT2;

export const SHEET_CORNERS = createRectangle(0, 0, 1, SHEET_HEIGHT);

export const PAPER_COLORS = { white: '#eeeeec', toned: '#b39468', black: '#1e1e21' };

const INK_COLORS = ['#26262b', '#5b5b63', '#c2352b', '#2455a8', '#e2b21f', '#2f8a4c', '#7b3f98'];

function clampToSheet({ x, y }: Point): Point {
  return { x: clampNumber(x, -0.5, 0.5), y: clampNumber(y, -SHEET_HEIGHT / 2, SHEET_HEIGHT / 2) };
}

export function createSheet(color: string): Shape[] {
  const contactShadow = {
    points: createRectangle(0.003, 0.004, 1, SHEET_HEIGHT),
    color: '#000',
    opacity: 0.2,
  };
  return [contactShadow, { points: SHEET_CORNERS, color }];
}

/** Returns an open book whose right page has `SHEET_CORNERS`. Only a crease marks its left side. */
export function createSketchbook(): Shape[] {
  const cover = { points: createRectangle(-0.5, 0, 2.08, SHEET_HEIGHT + 0.06), color: '#2b2624' };
  const pageEdges = { points: createRectangle(-0.5, 0, 2.02, SHEET_HEIGHT), color: '#c9c5ba' };
  const pages = { points: createRectangle(-0.5, 0, 2, SHEET_HEIGHT), color: '#efebe0' };
  const gutterShades = [0.2, 0.14, 0.09, 0.05, 0.03].map((width) => ({
    points: createRectangle(-0.5, 0, width, SHEET_HEIGHT),
    color: '#000',
    opacity: 0.03,
  }));
  const crease = {
    points: createRectangle(-0.5, 0, 0.008, SHEET_HEIGHT),
    color: '#000',
    opacity: 0.4,
  };
  return [cover, pageEdges, pages, ...gutterShades, crease];
}

export function createStroke(random: Random): Shape {
  const points = [{ x: random.getNumber(-0.45, 0.45), y: random.getNumber(-0.65, 0.65) }];
  const curvature = random.getBoolean(0.3) ? 0 : random.getNumber(-0.4, 0.4);
  const heading = random.getNumber(0, 2 * Math.PI);
  for (let index = 0; index < 14; index++) {
    const point = placePoint(
      { x: 0.05, y: 0 },
      { ...points[index], rotation: heading + index * curvature },
    );
    if (Math.abs(point.x) > 0.49 || Math.abs(point.y) > 0.7) break;
    points.push(point);
  }
  return { points, color: random.pickItem(INK_COLORS), strokeWidth: random.getNumber(0.004, 0.02) };
}

/** Returns a patch of paint, which may run up to the sheet's edges. */
export function createPaintPatch(random: Random): Shape {
  const outline = createEllipse(
    random.getNumber(-0.5, 0.5),
    random.getNumber(-0.7, 0.7),
    random.getNumber(0.1, 0.3),
    random.getNumber(0.1, 0.3),
  );
  return {
    points: outline.map(clampToSheet),
    color: random.pickItem(INK_COLORS),
    opacity: random.getNumber(0.3, 0.9),
  };
}
