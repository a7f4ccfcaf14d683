import { getLogGamma } from './log-gamma';

const MAX_TERM_COUNT = 1000;
const TOLERANCE = 1e-14;

/** Returns the numerator of term `index` in the continued fraction of DLMF 8.17.22. */
function getPartialNumerator(index: number, x: number, a: number, b: number): number {
  const m = Math.floor(index / 2);
  const factor = index % 2 === 0 ? m * (b - m) : -(a + m) * (a + b + m);
  return (factor * x) / ((a + index - 1) * (a + index));
}

/** Evaluates 1 + d₁ / (1 + d₂ / (1 + …)) by Lentz's method. */
function evaluateContinuedFraction(x: number, a: number, b: number): number {
  let value = 1;
  let numeratorRatio = 1;
  let denominatorRatio = 0;
  for (let index = 1; index <= MAX_TERM_COUNT; index++) {
    const partialNumerator = getPartialNumerator(index, x, a, b);
    numeratorRatio = 1 + partialNumerator / numeratorRatio;
    denominatorRatio = 1 / (1 + partialNumerator * denominatorRatio);
    const change = numeratorRatio * denominatorRatio;
    value *= change;
    if (Math.abs(change - 1) < TOLERANCE) break;
  }
  return value;
}

function evaluateLowerTail(x: number, a: number, b: number): number {
  const logBeta = getLogGamma(a) + getLogGamma(b) - getLogGamma(a + b);
  return Math.exp(a * Math.log(x) + b * Math.log1p(-x) - logBeta) / (a * evaluateContinuedFraction(x, a, b));
}

/** Returns the regularised incomplete beta function Iₓ(a, b) for `x` from 0 to 1. */
export function getIncompleteBeta(x: number, a: number, b: number): number {
  // The continued fraction converges quickly only below this bound; above it, symmetry applies.
  return x < (a + 1) / (a + b + 2) ? evaluateLowerTail(x, a, b) : 1 - evaluateLowerTail(1 - x, b, a);
}
