import { getDistance } from '@/lib/geometry/point';
import { mapQuad } from '@/lib/geometry/quad';
import type { Quad, Size } from '@/models/geometry';
import { getSheetShape, type SheetShape } from '../sheet-shape';
import { type Equation, solveLeastSquares } from './least-squares';
import type { EdgeSample } from './scanline';

/* The unknowns are the corners' displacements, in the order x0, y0, x1, y1, x2, y2, x3, y3. */
const UNKNOWN_COUNT = 8;
const UNIT_DISPLACEMENTS = Array.from({ length: UNKNOWN_COUNT }, (_, row) =>
  Array.from({ length: UNKNOWN_COUNT }, (_, column) => (row === column ? 1 : 0)),
);

const SHAPE_WEIGHT = 10000;
const DAMPING_WEIGHT = 0.01;

const DAMPING_EQUATIONS = UNIT_DISPLACEMENTS.map((coefficients) => ({
  coefficients,
  value: 0,
  weight: DAMPING_WEIGHT,
}));

function displaceCorners(corners: Quad, displacements: number[]): Quad {
  return mapQuad(corners, ({ x, y }, index) => ({
    x: x + displacements[2 * index],
    y: y + displacements[2 * index + 1],
  }));
}

/** Returns two equations, for the mean offset and the slope of the samples' regression line. */
function createSideEquations(corners: Quad, sideIndex: number, samples: EdgeSample[]): Equation[] {
  if (samples.length === 0) return [];
  const endIndex = (sideIndex + 1) % 4;
  const start = corners[sideIndex];
  const end = corners[endIndex];
  const length = getDistance(start, end);
  const normal = { x: (end.y - start.y) / length, y: (start.x - end.x) / length };
  const createCoefficients = (startFactor: number, endFactor: number) => {
    const coefficients = new Array<number>(UNKNOWN_COUNT).fill(0);
    coefficients[2 * sideIndex] = startFactor * normal.x;
    coefficients[2 * sideIndex + 1] = startFactor * normal.y;
    coefficients[2 * endIndex] = endFactor * normal.x;
    coefficients[2 * endIndex + 1] = endFactor * normal.y;
    return coefficients;
  };
  let sumF = 0,
    sumO = 0,
    sumFF = 0,
    sumFO = 0;
  for (const { fraction, offset } of samples) {
    sumF += fraction;
    sumO += offset;
    sumFF += fraction * fraction;
    sumFO += fraction * offset;
  }
  const count = samples.length;
  const mean = sumF / count;
  const spread = sumFF - sumF * mean;
  return [
    { coefficients: createCoefficients(1 - mean, mean), value: sumO / count, weight: count },
    {
      coefficients: createCoefficients(-1, 1),
      value: (sumFO - mean * sumO) / spread,
      weight: spread,
    },
  ];
}

/** Returns equations that hold the sheet to `shape`, linearised by one-pixel finite differences. */
export function createShapeEquations(
  corners: Quad,
  shape: SheetShape,
  frameSize: Size,
): Equation[] {
  const currentShape = getSheetShape(corners, frameSize);
  const displacedShapes = UNIT_DISPLACEMENTS.map((displacements) =>
    getSheetShape(displaceCorners(corners, displacements), frameSize),
  );
  return (['logAspect', 'skew'] as const).map((key) => ({
    coefficients: displacedShapes.map((displacedShape) => displacedShape[key] - currentShape[key]),
    value: shape[key] - currentShape[key],
    weight: SHAPE_WEIGHT,
  }));
}

/** Moves `corners` so that each side passes through its samples. */
export function fitCorners(
  corners: Quad,
  sideSamples: EdgeSample[][],
  shapeEquations: Equation[] = [],
): Quad {
  const sideEquations = sideSamples.flatMap((samples, sideIndex) =>
    createSideEquations(corners, sideIndex, samples),
  );
  const equations = [...sideEquations, ...shapeEquations, ...DAMPING_EQUATIONS];
  return displaceCorners(corners, solveLeastSquares(equations, UNKNOWN_COUNT));
}
