import { describe, expect, it } from 'vitest';
import { getStrength } from './effect-size';
import { createComparison } from './fixtures/create-comparison';

describe('getStrength', () => {
  it.each([
    [0.19, null],
    [0.2, 'weak'],
    [0.5, 'moderate'],
    [0.8, 'strong'],
    [-0.8, 'strong'],
  ])('words d = %d as %s', (cohensD, expected) => {
    expect(getStrength(createComparison(cohensD).effect)).toBe(expected);
  });

  it('has no strength at p = 0.05', () => {
    expect(getStrength(createComparison(2, 0.05).effect)).toBeNull();
  });
});
