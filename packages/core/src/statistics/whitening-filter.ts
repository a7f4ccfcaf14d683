/** Unit-variance noise: an Ornstein-Uhlenbeck process plus white noise. */
export interface NoiseModel {
  /** The half-life of the process, in the unit of the times. */
  halfLife: number;
  /** The process's share of the variance, from 0 to below 1. */
  correlatedShare: number;
}

export interface TimeSeries {
  /** Ascending. */
  times: Float64Array;
  values: Float64Array;
  /** The value of an unobserved row is ignored, in the series and in every predictor. */
  isObserved: readonly boolean[];
}

/** A scalar Kalman filter. It is a linear map W that turns the modelled noise into white noise. */
export interface WhiteningFilter {
  decays: Float64Array;
  gains: Float64Array;
  /** The reciprocal standard deviation of each innovation, or 0 in an unobserved row. */
  scales: Float64Array;
  /** The log determinant of the noise's correlation matrix. */
  logDeterminant: number;
  observedCount: number;
}

export function createWhiteningFilter({ times, isObserved }: TimeSeries, noiseModel: NoiseModel): WhiteningFilter {
  const { halfLife, correlatedShare } = noiseModel;
  const rowCount = times.length;
  const decays = new Float64Array(rowCount);
  const gains = new Float64Array(rowCount);
  const scales = new Float64Array(rowCount);
  const decayRate = Math.LN2 / halfLife;
  let logDeterminant = 0;
  let observedCount = 0;
  let stateVariance = 0;
  for (let row = 0; row < rowCount; row++) {
    const decay = row === 0 ? 0 : Math.exp(decayRate * (times[row - 1] - times[row]));
    decays[row] = decay;
    stateVariance = correlatedShare + decay * decay * (stateVariance - correlatedShare);
    if (!isObserved[row]) continue;
    const innovationVariance = stateVariance + 1 - correlatedShare;
    const gain = stateVariance / innovationVariance;
    stateVariance *= 1 - gain;
    gains[row] = gain;
    scales[row] = 1 / Math.sqrt(innovationVariance);
    logDeterminant += Math.log(innovationVariance);
    observedCount++;
  }
  return { decays, gains, scales, logDeterminant, observedCount };
}

/** Replaces `column` with W·`column`, its standardised innovations. Returns their sum of squares. */
export function whitenColumn({ decays, gains, scales }: WhiteningFilter, column: Float64Array): number {
  const rowCount = column.length;
  let state = 0;
  let sumOfSquares = 0;
  for (let row = 0; row < rowCount; row++) {
    state *= decays[row];
    const innovation = column[row] - state;
    const whitened = scales[row] * innovation;
    state += gains[row] * innovation;
    column[row] = whitened;
    sumOfSquares += whitened * whitened;
  }
  return sumOfSquares;
}

/** Returns Wᵀ·W·`column`: the product with the inverse of the noise's correlation matrix. */
export function multiplyByPrecision(filter: WhiteningFilter, column: Float64Array): Float64Array {
  const { decays, gains, scales } = filter;
  const product = column.slice();
  whitenColumn(filter, product);
  // The transpose of `whitenColumn` is the same recursion run backwards.
  let state = 0;
  for (let row = product.length - 1; row >= 0; row--) {
    const value = scales[row] * product[row] + gains[row] * state;
    product[row] = value;
    state = decays[row] * (state - value);
  }
  return product;
}

/** Returns the one of `filters` under which `residuals` have the highest Gaussian likelihood. */
export function selectWhiteningFilter(filters: WhiteningFilter[], residuals: Float64Array): WhiteningFilter {
  const deviances = filters.map(
    (filter) => filter.observedCount * Math.log(whitenColumn(filter, residuals.slice())) + filter.logDeterminant,
  );
  return filters[deviances.reduce((best, deviance, index) => (deviance < deviances[best] ? index : best), 0)];
}
