import { fitLeastSquares, type LinearFit } from './least-squares';
import { createWhiteningFilter, whitenColumn, type NoiseModel, type WhiteningFilter } from './whitening-filter';

export interface TimeSeries {
  /** Ascending. */
  times: Float64Array;
  response: Float64Array;
  predictors: Float64Array[];
}

/** Fits `series` under the noise that `filter` whitens. The basis and residuals are whitened too. */
export function fitGeneralizedLeastSquares({ response, predictors }: TimeSeries, filter: WhiteningFilter): LinearFit {
  const whitenCopy = (column: Float64Array): Float64Array => whitenColumn(filter, column.slice());
  return fitLeastSquares(whitenCopy(response), predictors.map(whitenCopy));
}

/** Returns the filter of the noise model under which `series` has the highest Gaussian likelihood. */
export function selectWhiteningFilter(series: TimeSeries, noiseModels: readonly NoiseModel[]): WhiteningFilter {
  const candidates = noiseModels.map((noiseModel) => {
    const filter = createWhiteningFilter(series.times, noiseModel);
    const { residualSumOfSquares } = fitGeneralizedLeastSquares(series, filter);
    return { filter, deviance: series.times.length * Math.log(residualSumOfSquares) + filter.logDeterminant };
  });
  return candidates.reduce((best, candidate) => (candidate.deviance < best.deviance ? candidate : best)).filter;
}
