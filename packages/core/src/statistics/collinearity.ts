import { decomposeCholesky, solveCholesky, type TriangularMatrix } from './cholesky';

const PIVOT_TOLERANCE = 1e-9;
const WEIGHT_TOLERANCE = 1e-6;

export interface Collinearity {
  /** The columns that are linear combinations of earlier ones. The matrix has full rank without them. */
  redundantColumns: number[];
  /** The redundant columns and every column in their combinations. None has an estimate of its own. */
  collinearColumns: Set<number>;
}

/** Finds the linear dependencies among the columns of a cross-product or information `matrix`. */
export function findCollinearity(matrix: TriangularMatrix): Collinearity {
  const factor = decomposeCholesky(matrix, PIVOT_TOLERANCE);
  const redundantColumns = matrix.map((_, column) => column).filter((column) => factor[column][column] === 0);
  const collinearColumns = new Set(redundantColumns);
  for (const column of redundantColumns) {
    const weights = solveCholesky(factor.slice(0, column), matrix[column].slice(0, column));
    weights.forEach((weight, index) => {
      if (Math.abs(weight) > WEIGHT_TOLERANCE) collinearColumns.add(index);
    });
  }
  return { redundantColumns, collinearColumns };
}
