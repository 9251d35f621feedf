/** States that the dot product of `coefficients` and the unknowns should equal `value`. */
export type Equation = { coefficients: number[]; value: number; weight: number };

/** Returns the augmented matrix of the normal equations. */
function createNormalMatrix(equations: Equation[], unknownCount: number): number[][] {
  const matrix = Array.from({ length: unknownCount }, () =>
    new Array<number>(unknownCount + 1).fill(0),
  );
  for (const { coefficients, value, weight } of equations) {
    for (let rowIndex = 0; rowIndex < unknownCount; rowIndex++) {
      if (coefficients[rowIndex] === 0) continue;
      const factor = weight * coefficients[rowIndex];
      const row = matrix[rowIndex];
      for (let column = 0; column < unknownCount; column++)
        row[column] += factor * coefficients[column];
      row[unknownCount] += factor * value;
    }
  }
  return matrix;
}

/**
 * Minimises the weighted squared error. The equations must determine every unknown: the normal
 * matrix is then positive definite, and Gauss-Jordan elimination needs no pivoting.
 */
export function solveLeastSquares(equations: Equation[], unknownCount: number): number[] {
  const matrix = createNormalMatrix(equations, unknownCount);
  matrix.forEach((pivotRow, pivotIndex) => {
    for (const row of matrix) {
      if (row === pivotRow) continue;
      const factor = row[pivotIndex] / pivotRow[pivotIndex];
      for (let column = pivotIndex; column <= unknownCount; column++)
        row[column] -= factor * pivotRow[column];
    }
  });
  return matrix.map((row, index) => row[unknownCount] / row[index]);
}
