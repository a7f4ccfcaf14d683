import { getWaldInterval, type Interval } from './interval';
import { getMean, getVariance, type Moments } from './moments';

/** Returns the difference of means in pooled standard deviations, or null when neither sample varies. */
export function getCohensD(test: Moments, control: Moments): number | null {
  const squaredDeviations = (test.count - 1) * getVariance(test) + (control.count - 1) * getVariance(control);
  if (squaredDeviations === 0) return null;
  return (getMean(test) - getMean(control)) / Math.sqrt(squaredDeviations / (test.count + control.count - 2));
}

/** Returns the 95% interval from the large-sample variance of Hedges and Olkin. */
export function getCohensDInterval(cohensD: number, testCount: number, controlCount: number): Interval {
  const variance = 1 / testCount + 1 / controlCount + cohensD ** 2 / (2 * (testCount + controlCount));
  return getWaldInterval(cohensD, Math.sqrt(variance));
}
