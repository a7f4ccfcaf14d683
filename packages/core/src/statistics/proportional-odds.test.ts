import { describe, expect, it } from 'vitest';
import { fitProportionalOdds } from './proportional-odds';

const RESPONSES = [0, 0, 2, 2, 5, 0, 2, 5, 5, 9, 2, 9, 5, 0, 9, 5];
const FIRST = [0, 0, 0, 0, 0, 0, 0, 0, 1, 1, 1, 1, 1, 1, 1, 1];
const SECOND = [0, 1, 0, 1, 1, 0, 0, 1, 0, 1, 0, 1, 1, 0, 0, 1];

function fitColumns(responses, columns) {
  const predictors = columns.map((_, predictor) => predictor);
  const rowPredictors = responses.map((_, row) => predictors.filter((predictor) => columns[predictor][row] === 1));
  return fitProportionalOdds({ responses, rowPredictors }, predictors);
}

describe('fitProportionalOdds', () => {
  it("matches the estimates and standard errors of R's clm", () => {
    const fit = fitColumns(RESPONSES, [FIRST, SECOND]);
    expect([fit?.getCoefficient(0), fit?.getCoefficient(1)]).toEqual([
      { estimate: expect.closeTo(2.4068511382, 7), standardError: expect.closeTo(1.0993378781, 7) },
      { estimate: expect.closeTo(1.911635035, 7), standardError: expect.closeTo(1.0499363624, 7) },
    ]);
  });

  it('gives the odds ratio of the 2 × 2 table for a binary response', () => {
    const fit = fitColumns([1, 0, 0, 0, 1, 1, 1, 0], [[0, 0, 0, 0, 1, 1, 1, 1]]);
    expect(fit?.getCoefficient(0)?.estimate).toBeCloseTo(Math.log(9), 7);
  });

  it('has no coefficient for either of two equal predictors', () => {
    const fit = fitColumns(RESPONSES, [FIRST, FIRST, SECOND]);
    expect([fit?.getCoefficient(0), fit?.getCoefficient(1)]).toEqual([null, null]);
  });

  it('has no coefficient for predictors that sum to a constant', () => {
    const fit = fitColumns(RESPONSES, [FIRST, FIRST.map((value) => 1 - value)]);
    expect([fit?.getCoefficient(0), fit?.getCoefficient(1)]).toEqual([null, null]);
  });

  it('keeps the estimate of a predictor beside collinear ones', () => {
    expect(fitColumns(RESPONSES, [FIRST, FIRST, SECOND])?.getCoefficient(2)?.estimate).toBeCloseTo(1.911635035, 7);
  });

  describe('with a predictor whose rows all have the lowest response', () => {
    const zeros = RESPONSES.map(() => 0);
    const fit = fitColumns(
      [...RESPONSES, 0, 0],
      [
        [...FIRST, 0, 0],
        [...SECOND, 0, 0],
        [...zeros, 1, 1],
      ],
    );

    it('has no coefficient for that predictor', () => {
      expect(fit?.getCoefficient(2)).toBeNull();
    });

    it('keeps the estimates of the others', () => {
      expect(fit?.getCoefficient(0)?.estimate).toBeCloseTo(2.4068511382, 6);
    });
  });

  it('has no fit for a constant response', () => {
    expect(fitColumns([3, 3, 3, 3], [[0, 0, 1, 1]])).toBeNull();
  });
});
