/** A 0/1 column, stored sparsely as the ascending rows in which it is 1. */
export type Indicator = readonly number[];

/** Returns the dot product of `column` and `indicator`. */
export function sumRows(column: Float64Array, indicator: Indicator): number {
  const rowCount = indicator.length;
  let sum = 0;
  for (let index = 0; index < rowCount; index++) sum += column[indicator[index]];
  return sum;
}

/** Adds `weight` times `indicator` to `column`, in place, and returns `column`. */
export function addIndicator(column: Float64Array, indicator: Indicator, weight: number): Float64Array {
  const rowCount = indicator.length;
  for (let index = 0; index < rowCount; index++) column[indicator[index]] += weight;
  return column;
}

/** Returns the rows in which both indicators are 1. */
export function intersectIndicators(left: Indicator, right: Indicator): Indicator {
  let rightIndex = 0;
  return left.filter((row) => {
    while (rightIndex < right.length && right[rightIndex] < row) rightIndex++;
    return right[rightIndex] === row;
  });
}

/** Returns the Pearson correlation of two indicators over `rowCount` rows, or 0 when either is constant. */
export function getPhiCoefficient(left: Indicator, right: Indicator, rowCount: number): number {
  const varianceProduct = left.length * (rowCount - left.length) * right.length * (rowCount - right.length);
  if (varianceProduct === 0) return 0;
  const sharedCount = intersectIndicators(left, right).length;
  return (rowCount * sharedCount - left.length * right.length) / Math.sqrt(varianceProduct);
}
