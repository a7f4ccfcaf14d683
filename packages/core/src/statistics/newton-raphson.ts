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

export interface Maximum {
  parameters: number[];
  /** Infinite when the likelihood is flat along parameter `index`. */
  getStandardError: (index: number) => number;
}

/** Takes `step`, halved until the likelihood does not fall. Returns null when no such step exists. */
function takeStep(evaluate: LikelihoodFunction, current: Likelihood, step: number[]): Likelihood | null {
  const minLogLikelihood = current.logLikelihood - ROUNDING_TOLERANCE * (1 + Math.abs(current.logLikelihood));
  for (let halvingCount = 0; halvingCount <= MAX_HALVING_COUNT; halvingCount++) {
    const stepSize = 0.5 ** halvingCount;
    const next = evaluate(current.parameters.map((parameter, index) => parameter + stepSize * step[index]));
    if (next.logLikelihood >= minLogLikelihood) return next;
  }
  return null;
}

function getStandardError(informationFactor: TriangularMatrix, index: number): number {
  const unitVector = informationFactor.map((_, row) => (row === index ? 1 : 0));
  const variance = solveCholesky(informationFactor, unitVector)[index];
  return variance > 0 ? Math.sqrt(variance) : Infinity;
}

/** Returns the maximum of a concave log-likelihood, or null when 50 iterations from `start` do not converge. */
export function maximizeLikelihood(evaluate: LikelihoodFunction, start: Likelihood): Maximum | null {
  let current: Likelihood | null = start;
  for (let iteration = 0; iteration <= MAX_ITERATION_COUNT && current !== null; iteration++) {
    const factor = decomposeCholesky(current.information, PIVOT_TOLERANCE);
    if (current.gradient.every((slope) => Math.abs(slope) < GRADIENT_TOLERANCE)) {
      return { parameters: current.parameters, getStandardError: (index) => getStandardError(factor, index) };
    }
    current = takeStep(evaluate, current, solveCholesky(factor, current.gradient));
  }
  return null;
}
