import { describe, expect, it } from 'vitest';
import { getPhiCoefficient, intersectIndicators } from './indicator';

describe('intersectIndicators', () => {
  it('keeps the rows of both', () => {
    expect(intersectIndicators([1, 3, 4, 9], [0, 3, 4, 7])).toEqual([3, 4]);
  });
});

describe('getPhiCoefficient', () => {
  it.each([
    ['equal', [0, 1], 1],
    ['complementary', [2, 3], -1],
    ['independent', [0, 2], 0],
    ['constant', [0, 1, 2, 3], 0],
  ])('measures an indicator that is %s', (_, other, expected) => {
    expect(getPhiCoefficient([0, 1], other, 4)).toBe(expected);
  });
});
