/** Unit-variance noise: an Ornstein-Uhlenbeck process plus white noise. */
export interface NoiseModel {
  /** The half-life of the process, in the unit of the times. */
  halfLife: number;
  /** The process's share of the variance, from 0 to below 1. */
  correlatedShare: number;
}

/** The coefficients of a scalar Kalman filter, one per row. They depend on the times only. */
export interface WhiteningFilter {
  decays: Float64Array;
  gains: Float64Array;
  /** The reciprocal standard deviation of each innovation. */
  scales: Float64Array;
  /** The log determinant of the noise's correlation matrix. */
  logDeterminant: number;
}

/** `times` must be ascending. */
export function createWhiteningFilter(times: Float64Array, { halfLife, correlatedShare }: NoiseModel): WhiteningFilter {
  const rowCount = times.length;
  const decays = new Float64Array(rowCount);
  const gains = new Float64Array(rowCount);
  const scales = new Float64Array(rowCount);
  const decayRate = Math.LN2 / halfLife;
  let logDeterminant = 0;
  let stateVariance = 0;
  for (let row = 0; row < rowCount; row++) {
    const decay = row === 0 ? 0 : Math.exp(decayRate * (times[row - 1] - times[row]));
    const predictedVariance = correlatedShare + decay * decay * (stateVariance - correlatedShare);
    const innovationVariance = predictedVariance + 1 - correlatedShare;
    const gain = predictedVariance / innovationVariance;
    stateVariance = predictedVariance * (1 - gain);
    decays[row] = decay;
    gains[row] = gain;
    scales[row] = 1 / Math.sqrt(innovationVariance);
    logDeterminant += Math.log(innovationVariance);
  }
  return { decays, gains, scales, logDeterminant };
}

/** Replaces `column` with its standardised innovations, which turn the modelled noise into white noise. */
export function whitenColumn({ decays, gains, scales }: WhiteningFilter, column: Float64Array): Float64Array {
  const rowCount = column.length;
  let state = 0;
  for (let row = 0; row < rowCount; row++) {
    const prediction = decays[row] * state;
    const innovation = column[row] - prediction;
    state = prediction + gains[row] * innovation;
    column[row] = scales[row] * innovation;
  }
  return column;
}
