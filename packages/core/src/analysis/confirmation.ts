import type { AllergenTest, SymptomSelection } from './allergen-selection';
import { isNegativeFinding, isPositiveFinding } from './effect-size';
import type { SymptomModel } from './symptom-model';
import { SIGNIFICANCE_LEVEL } from './thresholds';
import { UNRATED, type Timeline } from './timeline';
import { findRowsInWindow } from './windows';

const MIN_EXPOSURE_DAY_COUNT = 3;

/** One exposure with a long window fills a group alone, and may coincide with something else, such as a cold. */
function isRepeated({ entryTimes }: Timeline, ratings: Int8Array, test: AllergenTest): boolean {
  const { events, times, windows } = test.allergen;
  const { startHours, endHours } = windows[test.windowIndex];
  const ratedTimes = entryTimes.filter((_, row) => ratings[row] !== UNRATED);
  // The reversed window finds the events that a rating follows.
  const eventIndexes = findRowsInWindow(times, ratedTimes, { startHours: -endHours, endHours: -startHours });
  return new Set(eventIndexes.map((index) => events[index].date)).size >= MIN_EXPOSURE_DAY_COUNT;
}

/**
 * When ratings are lower in one window, their return to normal makes a shifted window look higher. The profile window
 * is exempt: with exposures on a regular schedule, a real reaction there makes the later windows look lower.
 */
function isReturnToNormal(model: SymptomModel, { row, exposedRows, windowIndex, covariates }: AllergenTest): boolean {
  const lowerWindows = exposedRows.filter((_, index) => isNegativeFinding(row.windowComparisons[index]));
  if (windowIndex === 0 || lowerWindows.length === 0) return false;
  return model.createTest([...covariates, ...lowerWindows])(exposedRows[windowIndex]) >= SIGNIFICANCE_LEVEL;
}

/** Whether the window of `test` meets the conditions for `robust` other than a small corrected p. */
export function isConfirmed(timeline: Timeline, { ratings, model }: SymptomSelection, test: AllergenTest): boolean {
  return (
    isPositiveFinding(test.row.windowComparisons[test.windowIndex]) &&
    isRepeated(timeline, ratings, test) &&
    !isReturnToNormal(model, test)
  );
}
