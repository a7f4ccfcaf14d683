import { listDates, type LocalDate } from '../diary';
import { getMean, type Moments } from '../statistics/moments';
import type { AnalysisInput, TriggerPair } from './analysis-types';
import { sumRatings } from './comparison';
import { listRows } from './design';
import { listDoseGroups } from './dose-groups';
import type { DailyRating, ExposedDay, FindingDetail } from './finding-types';
import { groupBy } from './group-by';
import { createTimeline, UNRATED, type EventSeries, type Timeline } from './timeline';
import { getFindingComparison } from './trigger-findings';
import { findRowsInWindow } from './windows';

function sumRatingsByDate(timeline: Timeline, ratings: Int8Array, rows: number[]): Map<LocalDate, Moments> {
  const ratedRows = rows.filter((row) => ratings[row] !== UNRATED);
  const rowsByDate = groupBy(ratedRows, (row) => timeline.entryDates[row]);
  return new Map(Array.from(rowsByDate, ([date, dateRows]) => [date, sumRatings(ratings, dateRows)]));
}

function listDailyRatings(timeline: Timeline, ratings: Int8Array, allergen: EventSeries): DailyRating[] {
  const momentsByDate = sumRatingsByDate(timeline, ratings, listRows(timeline));
  const exposureDates = new Set(allergen.eventsInRange.map(({ date }) => date));
  const loggedDates = [...momentsByDate.keys(), ...exposureDates].sort();
  if (loggedDates.length === 0) return [];
  return listDates({ startDate: loggedDates[0], endDate: loggedDates[loggedDates.length - 1] }).map((date) => {
    const moments = momentsByDate.get(date);
    return { date, meanRating: moments === undefined ? null : getMean(moments), hasExposure: exposureDates.has(date) };
  });
}

function listExposedDays(timeline: Timeline, ratings: Int8Array, exposedRows: number[]): ExposedDay[] {
  return Array.from(sumRatingsByDate(timeline, ratings, exposedRows))
    .map(([date, moments]) => ({ date, entryCount: moments.count, meanRating: getMean(moments) }))
    .sort((left, right) => (left.date < right.date ? 1 : -1));
}

/** Returns the charts of one pair. `pair` must come from the analysis of `input`. */
export function getFindingDetail(input: AnalysisInput, pair: TriggerPair): FindingDetail {
  const timeline = createTimeline({
    ...input,
    symptomFields: input.symptomFields.filter(({ id }) => id === pair.fieldId),
    allergens: input.allergens.filter(({ id }) => id === pair.allergenId),
  });
  if (timeline.fields.length === 0 || timeline.allergens.length === 0) {
    throw new RangeError(`input has no pair with allergenId "${pair.allergenId}" and fieldId "${pair.fieldId}"`);
  }
  const [{ ratings }] = timeline.fields;
  const [allergen] = timeline.allergens;
  const { window } = getFindingComparison(pair);
  return {
    window,
    doseGroups: listDoseGroups(timeline, ratings, allergen, window),
    dailyRatings: listDailyRatings(timeline, ratings, allergen),
    exposedDays: listExposedDays(timeline, ratings, findRowsInWindow(timeline.entryTimes, allergen.times, window)),
  };
}
