import { getPhiCoefficient } from '../statistics/indicator';
import type { AllergenTest } from './allergen-selection';
import type { Design } from './design';
import type { SymptomModel } from './symptom-model';
import { SIGNIFICANCE_LEVEL } from './thresholds';
import { findRowsInWindow } from './windows';

/** An allergen that does not tend to come with the tested one cannot be the cause in its stead. */
const MIN_CORRELATION = 0.2;

/** Returns the allergens that, added in the same window, leave the allergen of `test` without a significant effect. */
export function findInseparableAllergenIds(design: Design, model: SymptomModel, test: AllergenTest): string[] {
  const { window } = test.row.windowComparisons[test.windowIndex];
  const exposedRows = test.exposedRows[test.windowIndex];
  return design.allergens
    .filter(({ id }) => id !== test.row.allergenId)
    .filter(({ times }) => {
      const otherRows = findRowsInWindow(design.entryTimes, times, window);
      if (getPhiCoefficient(exposedRows, otherRows, design.entryTimes.length) < MIN_CORRELATION) return false;
      return model.createTest([...test.covariates, otherRows])(exposedRows) >= SIGNIFICANCE_LEVEL;
    })
    .map(({ id }) => id);
}
