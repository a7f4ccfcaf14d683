/** Returns the p-values corrected for the false discovery rate, in the order of `pValues`. */
export function correctPValues(pValues: readonly number[]): number[] {
  const ascendingIndexes = pValues.map((_, index) => index).sort((left, right) => pValues[left] - pValues[right]);
  const correctedPValues = [...pValues];
  let runningMinimum = 1;
  for (let rank = pValues.length; rank >= 1; rank--) {
    const index = ascendingIndexes[rank - 1];
    runningMinimum = Math.min(runningMinimum, (pValues[index] * pValues.length) / rank);
    correctedPValues[index] = runningMinimum;
  }
  return correctedPValues;
}
