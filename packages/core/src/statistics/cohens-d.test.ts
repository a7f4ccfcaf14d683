import { describe, expect, it } from 'vitest';
import { getCohensD, getCohensDInterval } from './cohens-d';
import { getMoments, HIGH_SAMPLE, LOW_SAMPLE } from './fixtures/samples';

describe('getCohensD', () => {
  it('divides the difference of means by the pooled standard deviation', () => {
    expect(getCohensD(HIGH_SAMPLE, LOW_SAMPLE)).toBeCloseTo(3.92360460845467, 12);
  });

  it('is negative when the test sample is lower', () => {
    expect(getCohensD(LOW_SAMPLE, HIGH_SAMPLE)).toBeLessThan(0);
  });

  it('has no result when neither sample varies', () => {
    expect(getCohensD(getMoments([7, 7, 7]), getMoments([2, 2, 2]))).toBeNull();
  });
});

describe('getCohensDInterval', () => {
  it('spans 1.96 standard errors on each side', () => {
    // The variance is 1/10 + 1/10 + 1/40 = 0.225.
    expect(getCohensDInterval(1, 10, 10)).toEqual({
      lower: expect.closeTo(0.0703, 4),
      upper: expect.closeTo(1.9297, 4),
    });
  });
});
