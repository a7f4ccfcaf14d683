/** Sums of integer ratings are exact, so moments can be subtracted and a constant sample has a variance of exactly 0. */
export interface Moments {
  count: number;
  sum: number;
  sumOfSquares: number;
}

export function subtractMoments(total: Moments, part: Moments): Moments {
  return {
    count: total.count - part.count,
    sum: total.sum - part.sum,
    sumOfSquares: total.sumOfSquares - part.sumOfSquares,
  };
}

export function getMean({ count, sum }: Moments): number {
  return sum / count;
}

/** Returns the sample variance. `count` must be at least 2. */
export function getVariance({ count, sum, sumOfSquares }: Moments): number {
  return (count * sumOfSquares - sum * sum) / (count * (count - 1));
}
