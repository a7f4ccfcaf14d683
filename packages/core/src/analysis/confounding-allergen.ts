import { intersectIndicators, type Indicator } from '../statistics/indicator';
import type { AllergenTest } from './allergen-selection';
import { sumRatings } from './comparison';
import { isPositiveFinding } from './effect-size';
import { SIGNIFICANCE_LEVEL } from './thresholds';

const MIN_OVERLAP = 0.5;

/**
 * Returns the robust allergen that may explain the finding of `test`: the one that shares the most of its exposed
 * entries, and at least half, in that allergen's profile or robust window.
 */
export function findConfoundingAllergenId(
  ratings: Int8Array,
  test: AllergenTest,
  robustTests: AllergenTest[],
): string | null {
  const { comparison } = test.row;
  if (!isPositiveFinding(comparison) || test.profilePValue < SIGNIFICANCE_LEVEL) return null;
  const countShared = (rows: Indicator): number =>
    sumRatings(ratings, intersectIndicators(test.exposedRows[0], rows)).count;
  const candidates = robustTests
    .map(({ row, exposedRows, windowIndex }) => ({
      allergenId: row.allergenId,
      sharedCount: Math.max(countShared(exposedRows[0]), countShared(exposedRows[windowIndex])),
    }))
    .filter(({ sharedCount }) => sharedCount >= MIN_OVERLAP * comparison.test.count)
    .sort((left, right) => right.sharedCount - left.sharedCount);
  return candidates.length === 0 ? null : candidates[0].allergenId;
}
