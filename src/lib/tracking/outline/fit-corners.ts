import { getDistance } from '@/lib/geometry/point';
import { mapQuad } from '@/lib/geometry/quad';
import type { Quad } from '@/models/geometry';
import { type Equation, solveLeastSquares } from './least-squares';
import type { Outline } from './measure-outline';
import type { EdgeSample } from './scan-side';

/* The unknowns are the corners' displacements, in the order x0, y0, x1, y1, x2, y2, x3, y3. */
const UNKNOWN_COUNT = 8;
export const UNIT_DISPLACEMENTS = Array.from({ length: UNKNOWN_COUNT }, (_, row) =>
  Array.from({ length: UNKNOWN_COUNT }, (_, column) => (row === column ? 1 : 0)),
);

/** Keeps a corner where it is in any direction that nothing else determines. */
const DAMPING_WEIGHT = 0.0005;

const DAMPING_EQUATIONS = UNIT_DISPLACEMENTS.map((coefficients) => ({
  coefficients,
  value: 0,
  weight: DAMPING_WEIGHT,
}));

export function displaceCorners(corners: Quad, displacements: number[]): Quad {
  return mapQuad(corners, ({ x, y }, index) => ({
    x: x + displacements[2 * index],
    y: y + displacements[2 * index + 1],
  }));
}

/** Regresses `offset` on `fraction`. `spread` is the weighted sum of squares of `fraction`. */
function fitRegressionLine(samples: EdgeSample[]) {
  let weightSum = 0;
  let fractionSum = 0;
  let offsetSum = 0;
  let squareSum = 0;
  let productSum = 0;
  for (const { fraction, offset, weight } of samples) {
    weightSum += weight;
    fractionSum += weight * fraction;
    offsetSum += weight * offset;
    squareSum += weight * fraction * fraction;
    productSum += weight * fraction * offset;
  }
  const meanFraction = fractionSum / weightSum;
  const spread = squareSum - meanFraction * fractionSum;
  const slope = (productSum - meanFraction * offsetSum) / spread;
  return { weightSum, meanFraction, meanOffset: offsetSum / weightSum, slope, spread };
}

/** Returns two equations that have the same least-squares effect as one for each sample. */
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
  const { weightSum, meanFraction, meanOffset, slope, spread } = fitRegressionLine(samples);
  return [
    {
      coefficients: createCoefficients(1 - meanFraction, meanFraction),
      value: meanOffset,
      weight: weightSum,
    },
    { coefficients: createCoefficients(-1, 1), value: slope, weight: spread },
  ];
}

/** Moves `corners` so that each side passes through its samples. */
export function fitCorners(corners: Quad, outline: Outline, shapeEquations: Equation[] = []): Quad {
  const sideEquations = outline.flatMap((samples, sideIndex) =>
    createSideEquations(corners, sideIndex, samples),
  );
  const equations = [...sideEquations, ...shapeEquations, ...DAMPING_EQUATIONS];
  return displaceCorners(corners, solveLeastSquares(equations, UNKNOWN_COUNT));
}
