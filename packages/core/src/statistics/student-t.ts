import { getIncompleteBeta } from './incomplete-beta';

/** Returns P(T > `tStatistic`). The tail is computed directly, so a tiny probability keeps its relative precision. */
export function getStudentTSurvival(tStatistic: number, degreesOfFreedom: number): number {
  const x = degreesOfFreedom / (degreesOfFreedom + tStatistic ** 2);
  const tailProbability = getIncompleteBeta(x, degreesOfFreedom / 2, 0.5) / 2;
  return tStatistic > 0 ? tailProbability : 1 - tailProbability;
}
