import { addDays, type Allergen, type DateRange } from '../diary';
import { listWindows, MEDICATION_WINDOW } from './windows';

/** UTC offsets span 26 h, so the wall-clock dates of one instant differ by at most 2 days. */
const OFFSET_MARGIN_DAYS = 2;

/** Returns the dates of every record that can affect the analysis of `range`. */
export function getAnalysisLoadRange(range: DateRange, allergens: readonly Allergen[]): DateRange {
  const windows = [MEDICATION_WINDOW, ...allergens.flatMap(listWindows)];
  const lookbackHours = windows.reduce((maximum, { endHours }) => Math.max(maximum, endHours), 0);
  return {
    startDate: addDays(range.startDate, -Math.ceil(lookbackHours / 24) - OFFSET_MARGIN_DAYS),
    endDate: addDays(range.endDate, OFFSET_MARGIN_DAYS),
  };
}
