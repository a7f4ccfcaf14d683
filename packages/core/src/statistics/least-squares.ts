import { getStudentTSurvival } from './student-t';

/** A vector that keeps less than this share of its squared length after a projection is rounding error. */
const COLLINEARITY_TOLERANCE = 1e-10;

export interface LinearFit {
  /** An orthonormal basis of the predictors. */
  basis: Float64Array[];
  residuals: Float64Array;
  residualSumOfSquares: number;
}

function getDotProduct(left: Float64Array, right: Float64Array): number {
  const length = left.length;
  let sum = 0;
  for (let index = 0; index < length; index++) sum += left[index] * right[index];
  return sum;
}

/** Removes the span of `basis` from `vector`, in place. Returns the squared length left, or 0 for a vector in the span. */
function projectOut(vector: Float64Array, basis: readonly Float64Array[]): number {
  const length = vector.length;
  let removedSquares = 0;
  for (const direction of basis) {
    const weight = getDotProduct(vector, direction);
    for (let index = 0; index < length; index++) vector[index] -= weight * direction[index];
    removedSquares += weight * weight;
  }
  const remainingSquares = getDotProduct(vector, vector);
  return remainingSquares > COLLINEARITY_TOLERANCE * removedSquares ? remainingSquares : 0;
}

/** Fits `response` by modified Gram-Schmidt, skipping collinear predictors. Overwrites both arguments. */
export function fitLeastSquares(response: Float64Array, predictors: Float64Array[]): LinearFit {
  const basis: Float64Array[] = [];
  for (const predictor of predictors) {
    const norm = Math.sqrt(projectOut(predictor, basis));
    if (norm === 0) continue;
    for (let index = 0; index < predictor.length; index++) predictor[index] /= norm;
    basis.push(predictor);
  }
  return { basis, residuals: response, residualSumOfSquares: projectOut(response, basis) };
}

/**
 * Returns the one-sided p-value for a positive coefficient of `predictor` when it joins `fit`, or 1 when that
 * coefficient is not positive or not identified. Uses the larger of the classical and the heteroskedasticity-robust
 * (HC1) standard error. Overwrites `predictor`.
 */
export function testAddedPredictor(fit: LinearFit, predictor: Float64Array): number {
  const { basis, residuals, residualSumOfSquares } = fit;
  const rowCount = residuals.length;
  const degreesOfFreedom = rowCount - basis.length - 1;
  // The residuals are orthogonal to the basis, so the sign is known before the costly projection.
  const crossProduct = getDotProduct(predictor, residuals);
  if (crossProduct <= 0 || degreesOfFreedom < 1 || residualSumOfSquares === 0) return 1;
  const predictorSquares = projectOut(predictor, basis);
  if (predictorSquares === 0) return 1;

  const coefficient = crossProduct / predictorSquares;
  let errorSquares = 0;
  let scoreSquares = 0;
  for (let row = 0; row < rowCount; row++) {
    const value = predictor[row];
    const error = residuals[row] - coefficient * value;
    errorSquares += error * error;
    scoreSquares += error * error * value * value;
  }
  const classicalVariance = errorSquares / degreesOfFreedom / predictorSquares;
  const robustVariance = (scoreSquares * rowCount) / degreesOfFreedom / predictorSquares ** 2;
  return getStudentTSurvival(coefficient / Math.sqrt(Math.max(classicalVariance, robustVariance)), degreesOfFreedom);
}
