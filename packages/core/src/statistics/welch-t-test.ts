import { getMean, getVariance, type Moments } from './moments';
import { getStudentTSurvival } from './student-t';

/** Returns the two-sided p-value. Each sample needs 2 values, and at least one sample must vary. */
export function getWelchPValue(test: Moments, control: Moments): number {
  const testMeanVariance = getVariance(test) / test.count;
  const controlMeanVariance = getVariance(control) / control.count;
  const differenceVariance = testMeanVariance + controlMeanVariance;
  const tStatistic = (getMean(test) - getMean(control)) / Math.sqrt(differenceVariance);
  const degreesOfFreedom =
    differenceVariance ** 2 /
    (testMeanVariance ** 2 / (test.count - 1) + controlMeanVariance ** 2 / (control.count - 1));
  return 2 * getStudentTSurvival(Math.abs(tStatistic), degreesOfFreedom);
}
