import { getSum } from '@/lib/collections';
import { getDistance } from '@/lib/geometry/point';
import { getGuidePaths } from '@/lib/guide/guide-paths';
import { getAngle, getAngleDifference } from '@/lib/guide/math';

// Measures the curves that the app draws, in millimetres on a sheet with the area of A4.

const A4_AREA_MM2 = 210 * 297;
const SAMPLE_SPACING_MM = 2;
const GRID_SIZE = 20;
/** A point this near to ink counts as covered. */
const INK_REACH_MM = 6;

function parsePoints(pathData) {
  return [...pathData.matchAll(/(-?[\d.]+),(-?[\d.]+)/g)].map(([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));
}

function sampleCubic([start, firstControl, secondControl, end]) {
  const stepCount = Math.ceil(getDistance(start, end) / SAMPLE_SPACING_MM);
  return Array.from({ length: stepCount }, (_, step) => {
    const t = (step + 1) / stepCount;
    const u = 1 - t;
    const getCoordinate = (axis) =>
      u ** 3 * start[axis] +
      3 * u * t * (u * firstControl[axis] + t * secondControl[axis]) +
      t ** 3 * end[axis];
    return { x: getCoordinate('x'), y: getCoordinate('y') };
  });
}

function sampleSpline(pathData) {
  const points = parsePoints(pathData);
  const controls = points.length === 2 ? [points[0], points[0], points[1], points[1]] : points;
  const samples = [controls[0]];
  for (let index = 0; index + 3 < controls.length; index += 3) {
    samples.push(...sampleCubic(controls.slice(index, index + 4)));
  }
  return samples;
}

/** Returns one shape per stroke, region and dot. `radius` is the reach of ink around its points. */
function parseShapes({ kind, elementIndex, pathData, strokeWidth }) {
  if (kind !== 'dots')
    return [{ kind, elementIndex, points: sampleSpline(pathData), radius: strokeWidth / 2 }];
  return pathData
    .split('M')
    .slice(1)
    .map((circleData) => {
      const [left, { x: radius }] = parsePoints(circleData);
      return { kind, elementIndex, points: [{ x: left.x + radius, y: left.y }], radius };
    });
}

export function measureGuide(geometry, paperAspect) {
  const width = Math.sqrt(A4_AREA_MM2 * paperAspect);
  const paths = getGuidePaths(geometry, ({ x, y }) => ({ x: x * width, y: y * width }));
  return { width, height: width / paperAspect, shapes: paths.flatMap(parseShapes) };
}

export function getShapes(sheet, kind) {
  return sheet.shapes.filter((shape) => shape.kind === kind);
}

export function getStrokeLength({ points }) {
  const segments = points.slice(1).map((point, index) => [points[index], point]);
  return getSum(segments, ([from, to]) => getDistance(from, to));
}

export function getMinTurnRadius({ points }) {
  const radii = points.slice(2).map((next, index) => {
    const [previous, point] = [points[index], points[index + 1]];
    const turn = getAngleDifference(getAngle(previous, point), getAngle(point, next));
    return (getDistance(previous, point) + getDistance(point, next)) / 2 / Math.abs(turn);
  });
  return Math.min(...radii);
}

function getRange(shapes, axis) {
  const values = shapes.flatMap(({ points, radius }) =>
    points.flatMap((point) => [point[axis] - radius, point[axis] + radius]),
  );
  return { start: Math.min(...values), end: Math.max(...values) };
}

/** Returns the narrowest of the four margins, as a fraction of the sheet's width or height. */
export function getMarginFraction({ shapes, width, height }) {
  const [x, y] = [getRange(shapes, 'x'), getRange(shapes, 'y')];
  return 0.5 - Math.max(-x.start / width, x.end / width, -y.start / height, y.end / height);
}

export function getDominantOffset({ shapes }) {
  const dominantShapes = shapes.filter((shape) => shape.elementIndex === 0);
  const [x, y] = [getRange(dominantShapes, 'x'), getRange(dominantShapes, 'y')];
  return Math.hypot(x.start + x.end, y.start + y.end) / 2;
}

/** Returns the width of the widest empty band that crosses the sheet between two shapes. */
export function getGutterWidth({ shapes }) {
  const gaps = ['x', 'y'].flatMap((axis) => {
    const ranges = shapes
      .map((shape) => getRange([shape], axis))
      .sort((first, second) => first.start - second.start);
    return ranges
      .slice(1)
      .map(
        ({ start }, index) => start - Math.max(...ranges.slice(0, index + 1).map(({ end }) => end)),
      );
  });
  return Math.max(...gaps);
}

function getShapeDistance({ x, y }, shape) {
  let minSquare = Number.MAX_VALUE;
  for (const point of shape.points) {
    const square = (point.x - x) * (point.x - x) + (point.y - y) * (point.y - y);
    if (square < minSquare) minSquare = square;
  }
  return Math.sqrt(minSquare) - shape.radius;
}

/** Returns the least distance between strokes or dots of different elements. */
export function getMinElementDistance({ shapes }) {
  const inkShapes = shapes.filter((shape) => shape.kind !== 'region');
  const distances = inkShapes.flatMap((shape) =>
    inkShapes
      .filter((other) => other.elementIndex > shape.elementIndex)
      .map(
        (other) =>
          Math.min(...other.points.map((point) => getShapeDistance(point, shape))) - other.radius,
      ),
  );
  return Math.min(...distances);
}

function isCoveredByShape(point, shape) {
  if (shape.kind !== 'region') return getShapeDistance(point, shape) < INK_REACH_MM;
  const crossings = shape.points
    .slice(1)
    .filter((end, index) => end.x > point.x && end.y > point.y !== shape.points[index].y > point.y);
  return crossings.length % 2 === 1;
}

/** Returns the covered share of the area inside the margin, and the emptiest half's part of that. */
export function getCoverage({ shapes, width, height }) {
  const getCoordinate = (index) => 0.84 * ((index + 0.5) / GRID_SIZE - 0.5);
  const points = Array.from({ length: GRID_SIZE ** 2 }, (_, index) => ({
    x: width * getCoordinate(index % GRID_SIZE),
    y: height * getCoordinate(Math.floor(index / GRID_SIZE)),
  }));
  const coveredPoints = points.filter((point) =>
    shapes.some((shape) => isCoveredByShape(point, shape)),
  );
  const halfCounts = ['x', 'y'].flatMap((axis) =>
    [-1, 1].map((side) => coveredPoints.filter((point) => side * point[axis] > 0).length),
  );
  return {
    total: coveredPoints.length / points.length,
    minHalfShare: Math.min(...halfCounts) / coveredPoints.length,
  };
}
