import { describe, expect, it } from 'vitest';
import { getMoments, HIGH_SAMPLE, LOW_SAMPLE } from './fixtures/samples';
import { getWelchPValue } from './welch-t-test';

describe('getWelchPValue', () => {
  it("matches R's t.test", () => {
    expect(getWelchPValue(HIGH_SAMPLE, LOW_SAMPLE)).toBeCloseTo(6.23636017128132e-5, 14);
  });

  it("matches R's t.test when one sample is constant", () => {
    expect(getWelchPValue(getMoments([7, 7, 7, 7, 7]), LOW_SAMPLE)).toBeCloseTo(2.01046423642422e-5, 14);
  });

  it('is 1 for equal means', () => {
    expect(getWelchPValue(getMoments([1, 2, 3]), getMoments([0, 2, 4]))).toBe(1);
  });
});
