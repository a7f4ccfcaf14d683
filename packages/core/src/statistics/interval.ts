export interface Interval {
  lower: number;
  upper: number;
}

const NORMAL_QUANTILE_975 = 1.959963984540054;

/** Returns the 95% confidence interval of a normally distributed `estimate`. */
export function getWaldInterval(estimate: number, standardError: number): Interval {
  const margin = NORMAL_QUANTILE_975 * standardError;
  return { lower: estimate - margin, upper: estimate + margin };
}
