import { getDistance, interpolatePoint } from '@/lib/geometry/point';
import type { Point } from '@/models/geometry';
import { type Bounds, getBounds } from './bounds';

/*
 * The generator works in layout units, in which every sheet has the same area. One unit is 0.21 mm
 * on A4. The origin is the centre of the sheet, and y points downwards.
 */

/** A shape in layout units. Strokes and regions are splines through their `points`. */
export type Mark =
  | { kind: 'stroke'; points: Point[]; isBold: boolean }
  | { kind: 'region'; points: Point[] }
  | { kind: 'dots'; points: Point[]; radii: number[] };

export type Circle = Point & { radius: number };

export const MIN_DOT_RADIUS = 6.5;
const INK_SAMPLE_SPACING = 36;

export function createStroke(points: Point[], isBold: boolean): Mark {
  return { kind: 'stroke', points, isBold };
}

/** Returns one stroke per curve, of which one is bold. */
export function createStrokes(curves: Point[][], boldIndex = 0): Mark[] {
  return curves.map((points, index) => createStroke(points, index === boldIndex));
}

export function createRegion(points: Point[]): Mark {
  return { kind: 'region', points };
}

export function createDots(circles: Circle[]): Mark {
  return { kind: 'dots', points: circles, radii: circles.map((circle) => circle.radius) };
}

export function getMarkBounds(marks: Mark[]): Bounds {
  const { x, y, halfWidth, halfHeight } = getBounds(marks.flatMap((mark) => mark.points));
  const dotRadius = Math.max(...marks.flatMap((mark) => (mark.kind === 'dots' ? mark.radii : 0)));
  return { x, y, halfWidth: halfWidth + dotRadius, halfHeight: halfHeight + dotRadius };
}

/** Scales `marks` about `source`, then moves `source` to `target`. Dot radii are clamped. */
export function transformMarks(marks: Mark[], source: Point, target: Point, scale: number): Mark[] {
  return marks.map((mark) => {
    const points = mark.points.map(({ x, y }) => ({
      x: target.x + (x - source.x) * scale,
      y: target.y + (y - source.y) * scale,
    }));
    return mark.kind === 'dots'
      ? {
          ...mark,
          points,
          radii: mark.radii.map((radius) => Math.max(MIN_DOT_RADIUS, radius * scale)),
        }
      : { ...mark, points };
  });
}

/** Returns the dots of `marks`, and closely spaced points along the other marks. */
export function sampleInk(marks: Mark[]): Circle[] {
  const samples: Circle[] = [];
  for (const mark of marks) {
    mark.points.forEach((point, index) => {
      samples.push({
        x: point.x,
        y: point.y,
        radius: mark.kind === 'dots' ? mark.radii[index] : 0,
      });
      if (mark.kind === 'dots' || index === 0) return;
      const previousPoint = mark.points[index - 1];
      const stepCount = Math.ceil(getDistance(previousPoint, point) / INK_SAMPLE_SPACING);
      for (let step = 1; step < stepCount; step += 1) {
        const { x, y } = interpolatePoint(previousPoint, point, step / stepCount);
        samples.push({ x, y, radius: 0 });
      }
    });
  }
  return samples;
}
