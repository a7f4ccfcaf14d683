import { findCollinearity } from './collinearity';
import { maximizeLikelihood } from './newton-raphson';
import { evaluateOrdinalLikelihood, type OrdinalData } from './proportional-odds-likelihood';

/** A coefficient beyond this size is diverging: its predictor separates the responses. */
const MAX_LOG_ODDS_RATIO = 10;

export interface OrdinalSample {
  /** Non-negative integers. */
  responses: number[];
  /** The ascending indexes of the 0/1 predictors that are 1 in each row. */
  rowPredictors: (readonly number[])[];
}

export interface Coefficient {
  /** The log odds ratio. Positive means higher responses. */
  estimate: number;
  standardError: number;
}

export interface ProportionalOddsFit {
  /** Returns null when `predictor` is collinear, separated or not in the model. */
  getCoefficient: (predictor: number) => Coefficient | null;
}

function createOrdinalData({ responses, rowPredictors }: OrdinalSample, predictors: number[]): OrdinalData {
  const responseValues = Array.from(new Set(responses)).sort((left, right) => left - right);
  const levels = responses.map((response) => responseValues.indexOf(response));
  const levelCounts = responseValues.map(() => 0);
  for (const level of levels) levelCounts[level]++;

  const parameterIndexes: (number | undefined)[] = [];
  predictors.forEach((predictor, position) => (parameterIndexes[predictor] = levelCounts.length - 1 + position));
  const rowParameters = rowPredictors.map((activePredictors) => {
    const indexes: number[] = [];
    for (let position = 0; position < activePredictors.length; position++) {
      const index = parameterIndexes[activePredictors[position]];
      if (index !== undefined) indexes.push(index);
    }
    return indexes;
  });
  return { levels, levelCounts, rowParameters };
}

/** Returns equally likely levels and no effects, the start that R's `ordinal::clm` uses too. */
function getStartParameters(thresholdCount: number, predictorCount: number): number[] {
  return Array.from({ length: thresholdCount + predictorCount }, (_, index) =>
    index < thresholdCount ? Math.log((index + 1) / (thresholdCount - index)) : 0,
  );
}

/**
 * Fits a proportional-odds model on the ascending `predictors`, over the response values that occur.
 * Returns null when the response is constant or the fit does not converge.
 */
export function fitProportionalOdds(sample: OrdinalSample, predictors: number[]): ProportionalOddsFit | null {
  const data = createOrdinalData(sample, predictors);
  const thresholdCount = data.levelCounts.length - 1;
  if (thresholdCount < 1) return null;
  const getParameterIndex = (predictor: number): number => thresholdCount + predictors.indexOf(predictor);

  const start = evaluateOrdinalLikelihood(data, getStartParameters(thresholdCount, predictors.length));
  const { redundantColumns, collinearColumns } = findCollinearity(start.information);
  const independentPredictors = predictors.filter(
    (_, position) => !redundantColumns.includes(thresholdCount + position),
  );
  if (independentPredictors.length < predictors.length) {
    const reducedFit = fitProportionalOdds(sample, independentPredictors);
    if (reducedFit === null) return null;
    return {
      getCoefficient: (predictor) =>
        collinearColumns.has(getParameterIndex(predictor)) ? null : reducedFit.getCoefficient(predictor),
    };
  }

  const maximum = maximizeLikelihood((parameters) => evaluateOrdinalLikelihood(data, parameters), start);
  if (maximum === null) return null;
  return {
    getCoefficient: (predictor) => {
      if (!predictors.includes(predictor)) return null;
      const index = getParameterIndex(predictor);
      const estimate = maximum.parameters[index];
      if (Math.abs(estimate) > MAX_LOG_ODDS_RATIO) return null;
      return { estimate, standardError: maximum.getStandardError(index) };
    },
  };
}
