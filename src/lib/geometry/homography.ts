import type { Point, Quad } from '@/models/geometry';

/** A 3 × 3 projective matrix in row-major order, defined up to scale. */
export type Homography = [number, number, number, number, number, number, number, number, number];

export function applyHomography(matrix: Homography, { x, y }: Point): Point {
  const weight = matrix[6] * x + matrix[7] * y + matrix[8];
  return {
    x: (matrix[0] * x + matrix[1] * y + matrix[2]) / weight,
    y: (matrix[3] * x + matrix[4] * y + matrix[5]) / weight,
  };
}

/** Returns the adjugate, which equals the inverse up to scale. */
export function invertHomography([a, b, c, d, e, f, g, h, i]: Homography): Homography {
  // biome-ignore format: one matrix row per line
  return [
    e * i - f * h, c * h - b * i, b * f - c * e,
    f * g - d * i, a * i - c * g, c * d - a * f,
    d * h - e * g, b * g - a * h, a * e - b * d,
  ];
}

/** Returns the homography that applies `inner` first and `outer` second. */
function composeHomographies(outer: Homography, inner: Homography): Homography {
  const getEntry = (row: number, column: number) =>
    outer[row * 3] * inner[column] +
    outer[row * 3 + 1] * inner[3 + column] +
    outer[row * 3 + 2] * inner[6 + column];
  // biome-ignore format: one matrix row per line
  return [
    getEntry(0, 0), getEntry(0, 1), getEntry(0, 2),
    getEntry(1, 0), getEntry(1, 1), getEntry(1, 2),
    getEntry(2, 0), getEntry(2, 1), getEntry(2, 2),
  ];
}

/** Returns the homography that maps (0, 0), (1, 0), (1, 1) and (0, 1) to the corners of a quad. */
export function createUnitSquareHomography([p0, p1, p2, p3]: Quad): Homography {
  const skewX = p0.x - p1.x + p2.x - p3.x;
  const skewY = p0.y - p1.y + p2.y - p3.y;
  const determinant = (p1.x - p2.x) * (p3.y - p2.y) - (p3.x - p2.x) * (p1.y - p2.y);
  const perspectiveX = (skewX * (p3.y - p2.y) - (p3.x - p2.x) * skewY) / determinant;
  const perspectiveY = ((p1.x - p2.x) * skewY - skewX * (p1.y - p2.y)) / determinant;
  // biome-ignore format: one matrix row per line
  return [
    p1.x - p0.x + perspectiveX * p1.x, p3.x - p0.x + perspectiveY * p3.x, p0.x,
    p1.y - p0.y + perspectiveX * p1.y, p3.y - p0.y + perspectiveY * p3.y, p0.y,
    perspectiveX, perspectiveY, 1,
  ];
}

/** Returns the homography that maps each corner of `source` to the same corner of `target`. */
export function createHomography(source: Quad, target: Quad): Homography {
  return composeHomographies(
    createUnitSquareHomography(target),
    invertHomography(createUnitSquareHomography(source)),
  );
}
