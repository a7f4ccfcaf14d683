import { solveCholesky } from './cholesky';
import { COLLINEARITY_TOLERANCE, subtractFitted, type GeneralizedFit } from './generalized-least-squares';
import { addIndicator, sumRows, type Indicator } from './indicator';
import { getStudentTSurvival } from './student-t';
import { whitenColumn, type WhiteningFilter } from './whitening-filter';

/** The robust standard error is costly and only raises p, so from this p on it could change no decision. */
const ROBUST_CHECK_LEVEL = 0.05;

/** Returns the one-sided p-value for a positive coefficient of `predictor` when it joins `fit`. */
export type AddedPredictorTest = (fit: GeneralizedFit, predictor: Indicator) => number;

/** Returns the sum of the squared products of the added predictor and the errors, both whitened. */
function sumSquaredScores(
  whitenedResiduals: Float64Array,
  whitenedPredictor: Float64Array,
  coefficient: number,
): number {
  const rowCount = whitenedPredictor.length;
  let sum = 0;
  for (let row = 0; row < rowCount; row++) {
    const value = whitenedPredictor[row];
    const score = value * (whitenedResiduals[row] - coefficient * value);
    sum += score * score;
  }
  return sum;
}

/**
 * Returns the test for fits that share `filter`. It uses the larger of the classical and the heteroskedasticity-robust
 * (HC1) standard error, and gives 1 for a coefficient that is not positive or not identified.
 */
export function createAddedPredictorTest(filter: WhiteningFilter): AddedPredictorTest {
  const scratchColumn = new Float64Array(filter.scales.length);
  const sumsOfSquares = new Map<Indicator, number>();

  return (fit, predictor) => {
    const degreesOfFreedom = fit.degreesOfFreedom - 1;
    const crossProduct = sumRows(fit.weightedResiduals, predictor);
    if (crossProduct <= 0 || degreesOfFreedom < 1 || fit.residualSumOfSquares === 0) return 1;

    // By the Frisch-Waugh-Lovell theorem, only the part of `predictor` that the fit's predictors miss counts.
    const totalSquares =
      sumsOfSquares.get(predictor) ?? whitenColumn(filter, addIndicator(scratchColumn.fill(0), predictor, 1));
    sumsOfSquares.set(predictor, totalSquares);
    const overlaps = fit.weightedPredictors.map((weighted) => sumRows(weighted, predictor));
    const loadings = solveCholesky(fit.factor, overlaps);
    const partialSquares = overlaps.reduce((sum, overlap, index) => sum - overlap * loadings[index], totalSquares);
    if (partialSquares <= COLLINEARITY_TOLERANCE * totalSquares) return 1;

    const coefficient = crossProduct / partialSquares;
    const getPValue = (variance: number): number =>
      getStudentTSurvival(coefficient / Math.sqrt(variance), degreesOfFreedom);
    const errorSquares = Math.max(0, fit.residualSumOfSquares - coefficient * crossProduct);
    const classicalPValue = getPValue(errorSquares / degreesOfFreedom / partialSquares);
    if (classicalPValue >= ROBUST_CHECK_LEVEL) return classicalPValue;

    whitenColumn(filter, subtractFitted(addIndicator(scratchColumn.fill(0), predictor, 1), fit.predictors, loadings));
    const scoreSquares = sumSquaredScores(fit.whitenedResiduals, scratchColumn, coefficient);
    const robustVariance = (scoreSquares * filter.observedCount) / degreesOfFreedom / partialSquares ** 2;
    return Math.max(classicalPValue, getPValue(robustVariance));
  };
}
