import { createTriangularMatrix } from './cholesky';
import type { Likelihood } from './newton-raphson';

export interface OrdinalData {
  /** The level of each row, from 0. Every level occurs. */
  levels: number[];
  /** The number of rows at each level. */
  levelCounts: number[];
  /** The ascending parameter indexes of the indicators that are 1 in each row. */
  rowParameters: number[][];
}

/** Adds the factor 1 − exp(θₖ₋₁ − θₖ) of each inner level, which does not depend on the predictors. */
function addThresholdGaps(likelihood: Likelihood, levelCounts: number[]): void {
  const { parameters, gradient, information } = likelihood;
  for (let level = 1; level < levelCounts.length - 1; level++) {
    const gap = parameters[level] - parameters[level - 1];
    const slope = levelCounts[level] / Math.expm1(gap);
    const curvature = slope / -Math.expm1(-gap);
    likelihood.logLikelihood += levelCounts[level] * Math.log(-Math.expm1(-gap));
    gradient[level] += slope;
    gradient[level - 1] -= slope;
    information[level][level] += curvature;
    information[level - 1][level - 1] += curvature;
    information[level][level - 1] -= curvature;
  }
}

/**
 * Evaluates the model P(level ≤ k) = F(θₖ − η), where F is the logistic function and η the sum of a row's
 * coefficients. `parameters` holds the thresholds θ, then the coefficients.
 *
 * P(level = k) is factored as F(θₖ − η) · (1 − F(θₖ₋₁ − η)) · (1 − exp(θₖ₋₁ − θₖ)). Unlike the difference of two
 * probabilities, the product stays precise for the extreme η of separated data.
 */
export function evaluateOrdinalLikelihood(data: OrdinalData, parameters: number[]): Likelihood {
  const { levels, levelCounts, rowParameters } = data;
  const topLevel = levelCounts.length - 1;
  const gradient = new Array<number>(parameters.length).fill(0);
  const information = createTriangularMatrix(parameters.length);
  let logLikelihood = 0;

  for (let row = 0; row < levels.length; row++) {
    const level = levels[row];
    const indexes = rowParameters[row];
    const indexCount = indexes.length;
    let eta = 0;
    for (let position = 0; position < indexCount; position++) eta += parameters[indexes[position]];

    const probabilityAbove = level < topLevel ? 1 / (1 + Math.exp(parameters[level] - eta)) : 0;
    const probabilityBelow = level > 0 ? 1 / (1 + Math.exp(eta - parameters[level - 1])) : 0;
    const upperDensity = probabilityAbove * (1 - probabilityAbove);
    const lowerDensity = probabilityBelow * (1 - probabilityBelow);
    const density = upperDensity + lowerDensity;
    logLikelihood += Math.log((1 - probabilityAbove) * (1 - probabilityBelow));

    // The top level has no upper threshold and level 0 no lower one. Their terms are 0, so any index serves.
    const upperIndex = level < topLevel ? level : 0;
    const lowerIndex = level > 0 ? level - 1 : 0;
    gradient[upperIndex] += probabilityAbove;
    gradient[lowerIndex] -= probabilityBelow;
    information[upperIndex][upperIndex] += upperDensity;
    information[lowerIndex][lowerIndex] += lowerDensity;
    for (let position = 0; position < indexCount; position++) {
      const index = indexes[position];
      const informationRow = information[index];
      gradient[index] += probabilityBelow - probabilityAbove;
      informationRow[upperIndex] -= upperDensity;
      informationRow[lowerIndex] -= lowerDensity;
      for (let earlier = 0; earlier <= position; earlier++) informationRow[indexes[earlier]] += density;
    }
  }

  const likelihood = { parameters, logLikelihood, gradient, information };
  addThresholdGaps(likelihood, levelCounts);
  return likelihood;
}
