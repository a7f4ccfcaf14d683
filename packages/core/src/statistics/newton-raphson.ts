import { decomposeCholesky, solveCholesky, type TriangularMatrix } from './cholesky';

const MAX_ITERATION_COUNT = 50;
const MAX_HALVING_COUNT = 20;
const GRADIENT_TOLERANCE = 1e-8;
const PIVOT_TOLERANCE = 1e-14;
/** Near the maximum, a step gains less than the rounding error of the log-likelihood. */
const ROUNDING_TOLERANCE = 1e-11;

export interface Likelihood {
  parameters: number[];
  /** NaN or −∞ when `parameters` are invalid. */
  logLikelihood: number;
  gradient: number[];
  /** The negated Hessian. */
  information: TriangularMatrix;
}

type LikelihoodFunction = (parameters: number[]) => Likelihood;

/** Takes one Newton step, halved until the likelihood does not fall. Returns null when no such step exists. */
function takeStep(evaluate: LikelihoodFunction, current: Likelihood): Likelihood | null {
  const step = solveCholesky(decomposeCholesky(current.information, PIVOT_TOLERANCE), current.gradient);
  const minLogLikelihood = current.logLikelihood - ROUNDING_TOLERANCE * (1 + Math.abs(current.logLikelihood));
  for (let halvingCount = 0; halvingCount <= MAX_HALVING_COUNT; halvingCount++) {
    const stepSize = 0.5 ** halvingCount;
    const next = evaluate(current.parameters.map((parameter, index) => parameter + stepSize * step[index]));
    if (next.logLikelihood >= minLogLikelihood) return next;
  }
  return null;
}

/** Returns the maximum of a concave log-likelihood, or null when 50 iterations from `start` do not converge. */
export function maximizeLikelihood(evaluate: LikelihoodFunction, start: Likelihood): Likelihood | null {
  let current: Likelihood | null = start;
  for (let iteration = 0; current !== null; iteration++) {
    if (current.gradient.every((slope) => Math.abs(slope) < GRADIENT_TOLERANCE)) return current;
    current = iteration < MAX_ITERATION_COUNT ? takeStep(evaluate, current) : null;
  }
  return null;
}

/** Returns the standard error of parameter `index` at `maximum`: infinite when the likelihood is flat along it. */
export function getStandardError({ information }: Likelihood, index: number): number {
  const unitVector = information.map((_, row) => (row === index ? 1 : 0));
  const variance = solveCholesky(decomposeCholesky(information, PIVOT_TOLERANCE), unitVector)[index];
  return variance > 0 ? Math.sqrt(variance) : Infinity;
}
