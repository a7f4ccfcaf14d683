import { getWaldInterval } from '../statistics/interval';
import { fitProportionalOdds, type Coefficient } from '../statistics/proportional-odds';
import type { OddsRatio } from './analysis-types';
import type { Design } from './design';
import { MIN_GROUP_SIZE } from './thresholds';

/** A larger standard error of the log odds ratio means that the likelihood is flat along it. */
const MAX_STANDARD_ERROR = 100;

function toOddsRatio(coefficient: Coefficient | null): OddsRatio {
  if (coefficient === null) return { status: 'notEstimable' };
  const { estimate, standardError } = coefficient;
  const { lower, upper } = getWaldInterval(estimate, standardError);
  const interval = standardError > MAX_STANDARD_ERROR ? null : { lower: Math.exp(lower), upper: Math.exp(upper) };
  return { status: 'estimated', value: Math.exp(estimate), interval };
}

/** Returns each allergen with `MIN_GROUP_SIZE` rows in both groups, and medication and pm unless constant. */
function selectPredictors(design: Design, rowPredictors: number[][]): number[] {
  const activeCounts = new Array<number>(design.predictorCount).fill(0);
  for (const predictors of rowPredictors) {
    for (let position = 0; position < predictors.length; position++) activeCounts[predictors[position]]++;
  }
  return activeCounts.flatMap((activeCount, predictor) => {
    const minGroupSize = predictor < design.allergens.length ? MIN_GROUP_SIZE : 1;
    return Math.min(activeCount, rowPredictors.length - activeCount) >= minGroupSize ? predictor : [];
  });
}

/** Fits one model on `ratedRows`, and returns a function that gives the odds ratio of a predictor of `design`. */
export function fitOddsRatios(
  design: Design,
  ratings: Int8Array,
  ratedRows: number[],
): (predictor: number) => OddsRatio {
  const responses = ratedRows.map((row) => ratings[row]);
  const rowPredictors = ratedRows.map((row) => design.rowPredictors[row]);
  const predictors = selectPredictors(design, rowPredictors);
  const fit = fitProportionalOdds({ responses, rowPredictors }, predictors);
  return (predictor) =>
    predictors.includes(predictor) ? toOddsRatio(fit?.getCoefficient(predictor) ?? null) : { status: 'insufficient' };
}
