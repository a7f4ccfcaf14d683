import { describe, expect, it } from 'vitest';
import { decomposeCholesky, solveCholesky } from './cholesky';

describe('Cholesky decomposition', () => {
  it('factors a positive definite matrix', () => {
    expect(decomposeCholesky([[4], [12, 37], [-16, -43, 98]], 1e-9)).toEqual([[2], [6, 1], [-8, 5, 3]]);
  });

  it('solves a linear system', () => {
    expect(solveCholesky([[2], [6, 1], [-8, 5, 3]], [-20, -43, 192])).toEqual([1, 2, 3]);
  });

  it('gives a dependent column the value 0', () => {
    expect(solveCholesky(decomposeCholesky([[4], [4, 4], [0, 0, 1]], 1e-9), [8, 8, 3])).toEqual([2, 0, 3]);
  });
});
