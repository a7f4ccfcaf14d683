import { decomposeCholesky, solveCholesky, type TriangularMatrix } from './cholesky';
import { addIndicator, sumRows, type Indicator } from './indicator';
import { multiplyByPrecision, whitenColumn, type WhiteningFilter } from './whitening-filter';

/** A column that keeps less than this share of its sum of squares after a regression is rounding error. */
export const COLLINEARITY_TOLERANCE = 1e-9;

/**
 * A regression on indicators under correlated noise. Its `weighted` columns are multiplied by the noise's precision
 * matrix, so that their cross product with any other indicator is a sum over that indicator's rows.
 */
export interface GeneralizedFit {
  filter: WhiteningFilter;
  predictors: Indicator[];
  weightedPredictors: Float64Array[];
  /** The Cholesky factor of the normal equations. */
  factor: TriangularMatrix;
  residuals: Float64Array;
  whitenedResiduals: Float64Array;
  weightedResiduals: Float64Array;
  /** Of the whitened residuals. Exactly 0 for a perfect fit. */
  residualSumOfSquares: number;
  degreesOfFreedom: number;
}

/** Subtracts the fitted values of `coefficients` from `column`, in place, and returns `column`. */
export function subtractFitted(column: Float64Array, predictors: Indicator[], coefficients: number[]): Float64Array {
  predictors.forEach((predictor, index) => addIndicator(column, predictor, -coefficients[index]));
  return column;
}

/** Regresses `response` on `predictors`, which may be collinear, under the noise that `filter` whitens. */
export function fitGeneralizedLeastSquares(
  response: Float64Array,
  predictors: Indicator[],
  filter: WhiteningFilter,
): GeneralizedFit {
  const weightedPredictors = predictors.map((predictor) =>
    multiplyByPrecision(filter, addIndicator(new Float64Array(response.length), predictor, 1)),
  );
  const normalMatrix = weightedPredictors.map((weighted, row) =>
    predictors.slice(0, row + 1).map((predictor) => sumRows(weighted, predictor)),
  );
  const factor = decomposeCholesky(normalMatrix, COLLINEARITY_TOLERANCE);
  const weightedResponse = multiplyByPrecision(filter, response);
  const crossProducts = predictors.map((predictor) => sumRows(weightedResponse, predictor));

  const residuals = subtractFitted(response.slice(), predictors, solveCholesky(factor, crossProducts));
  const whitenedResiduals = residuals.slice();
  const sumOfSquares = whitenColumn(filter, whitenedResiduals);
  const isPerfectFit = sumOfSquares <= COLLINEARITY_TOLERANCE * whitenColumn(filter, response.slice());
  return {
    filter,
    predictors,
    weightedPredictors,
    factor,
    residuals,
    whitenedResiduals,
    weightedResiduals: multiplyByPrecision(filter, residuals),
    residualSumOfSquares: isPerfectFit ? 0 : sumOfSquares,
    degreesOfFreedom: filter.observedCount - factor.filter((values, row) => values[row] > 0).length,
  };
}
