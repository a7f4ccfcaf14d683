import { describe, expect, it } from 'vitest';
import { maximizeLikelihood } from './newton-raphson';

function maximize(getTerms, start) {
  const evaluate = ([x]) => {
    const [logLikelihood, slope, curvature] = getTerms(x);
    return { parameters: [x], logLikelihood, gradient: [slope], information: [[curvature]] };
  };
  return maximizeLikelihood(evaluate, evaluate([start]));
}

describe('maximizeLikelihood', () => {
  it('derives the standard error from the curvature at the maximum', () => {
    expect(maximize((x) => [-2 * x * x, -4 * x, 4], 3)?.getStandardError(0)).toBe(0.5);
  });

  it('halves a step that overshoots', () => {
    const maximum = maximize((x) => [-Math.hypot(1, x), -x / Math.hypot(1, x), Math.hypot(1, x) ** -3], 5);
    expect(maximum?.parameters[0]).toBeCloseTo(0, 7);
  });

  it('has no result when 50 iterations do not converge', () => {
    expect(maximize((x) => [-Math.exp(x), -Math.exp(x), Math.exp(x)], 60)).toBeNull();
  });
});
