import { describe, expect, it } from 'vitest';
import { getIncompleteBeta } from './incomplete-beta';

describe('getIncompleteBeta', () => {
  it.each([
    [0.3, 2.5, 0.5, 0.0189271240719456],
    [0.9, 2, 3, 0.9963],
    [0, 2, 3, 0],
    [1, 2, 3, 1],
  ])("matches R's pbeta(%d, %d, %d)", (x, a, b, expected) => {
    expect(getIncompleteBeta(x, a, b)).toBeCloseTo(expected, 12);
  });
});
