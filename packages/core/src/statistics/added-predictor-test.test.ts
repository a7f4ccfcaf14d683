import { describe, expect, it } from 'vitest';
import { createAddedPredictorTest } from './added-predictor-test';
import { COVARIATE, INTERCEPT, NOISE_MODEL, SERIES } from './fixtures/samples';
import { fitGeneralizedLeastSquares } from './generalized-least-squares';
import { createWhiteningFilter } from './whitening-filter';

function getPValue(predictor, { response = SERIES.values, covariates = [COVARIATE] } = {}) {
  const filter = createWhiteningFilter(SERIES, NOISE_MODEL);
  const fit = fitGeneralizedLeastSquares(response, [INTERCEPT, ...covariates], filter);
  return createAddedPredictorTest(filter)(fit, predictor);
}

// The expected values come from R's lm on columns whitened with the dense correlation matrix.
describe('added predictor test', () => {
  it('uses the classical standard error when it is the larger', () => {
    expect(getPValue([2, 9, 10])).toBeCloseTo(0.0219918710278315, 12);
  });

  it('uses the robust standard error when it is the larger', () => {
    expect(getPValue([2, 3, 6, 9, 10])).toBeCloseTo(4.73830129193811e-5, 12);
  });

  it('ignores a repeated covariate', () => {
    expect(getPValue([2, 9, 10], { covariates: [COVARIATE, COVARIATE] })).toBeCloseTo(0.0219918710278315, 12);
  });

  it('gives 1 for a predictor of lower responses', () => {
    expect(getPValue([0, 4, 5, 11])).toBe(1);
  });

  it('gives 1 for a predictor that equals a covariate', () => {
    expect(getPValue([...COVARIATE])).toBe(1);
  });

  it('gives 1 for a constant response', () => {
    expect(getPValue([2, 9, 10], { response: new Float64Array(12).fill(3) })).toBe(1);
  });
});
