/** A symmetric or lower triangular matrix, as the rows of its lower triangle: row i has i + 1 values. */
export type TriangularMatrix = number[][];

export function createTriangularMatrix(size: number): TriangularMatrix {
  const matrix: TriangularMatrix = [];
  for (let row = 0; row < size; row++) matrix.push(new Array<number>(row + 1).fill(0));
  return matrix;
}

/**
 * Returns L with L·Lᵀ = `matrix`, which must be positive semidefinite. A column whose pivot is at most `tolerance`
 * times its diagonal value depends on the earlier columns, and is 0 in L.
 */
export function decomposeCholesky(matrix: TriangularMatrix, tolerance: number): TriangularMatrix {
  const factor: TriangularMatrix = [];
  for (let row = 0; row < matrix.length; row++) {
    const values = matrix[row].slice();
    let pivot = values[row];
    for (let column = 0; column < row; column++) {
      const earlierValues = factor[column];
      let value = values[column];
      for (let index = 0; index < column; index++) value -= values[index] * earlierValues[index];
      value = earlierValues[column] === 0 ? 0 : value / earlierValues[column];
      values[column] = value;
      pivot -= value * value;
    }
    values[row] = pivot > tolerance * values[row] ? Math.sqrt(pivot) : 0;
    factor.push(values);
  }
  return factor;
}

/** Solves L·Lᵀ·x = `rightSide`. The value of each dependent column is 0. */
export function solveCholesky(factor: TriangularMatrix, rightSide: readonly number[]): number[] {
  const solution = rightSide.slice();
  for (let row = 0; row < factor.length; row++) {
    const values = factor[row];
    let value = solution[row];
    for (let column = 0; column < row; column++) value -= values[column] * solution[column];
    solution[row] = values[row] === 0 ? 0 : value / values[row];
  }
  for (let row = factor.length - 1; row >= 0; row--) {
    const values = factor[row];
    const value = values[row] === 0 ? 0 : solution[row] / values[row];
    solution[row] = value;
    for (let column = 0; column < row; column++) solution[column] -= values[column] * value;
  }
  return solution;
}
