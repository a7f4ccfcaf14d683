import { describe, expect, it } from 'vitest';
import { getStudentTSurvival } from './student-t';

describe('getStudentTSurvival', () => {
  it.each([
    [2, 10, 3.66940173853702e-2],
    [0.3, 4.5, 3.88766773519716e-1],
    [1.96, 10_000, 2.50117601159165e-2],
    [-1.5, 7, 9.11350756505015e-1],
    [40, 300, 1.42620901976555e-122],
  ])("matches R's pt for t = %d with %d degrees of freedom", (tStatistic, degreesOfFreedom, expected) => {
    expect(getStudentTSurvival(tStatistic, degreesOfFreedom) / expected).toBeCloseTo(1, 9);
  });

  it('is one half at 0', () => {
    expect(getStudentTSurvival(0, 5)).toBe(0.5);
  });

  it('is 0 for an infinite statistic', () => {
    expect(getStudentTSurvival(Infinity, 5)).toBe(0);
  });
});
