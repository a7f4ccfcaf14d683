import {
  getEpochMs,
  getLocalDate,
  getLocalTime,
  HOUR_MS,
  type DateRange,
  type LocalDate,
  type SymptomEntry,
  type SymptomField,
  type Timestamp,
} from '../diary';
import type { AnalysisInput, TimeWindow } from './analysis-types';
import { groupBy } from './group-by';
import { getAnalysisLoadRange } from './load-range';
import { RUN_IN_DAYS } from './thresholds';
import {
  findFirstTimestamp,
  isInRange,
  listExposureEvents,
  listIntakeEvents,
  selectRecords,
  type DiaryEvent,
} from './timeline-records';
import { findRowsInWindow, listWindows, MEDICATION_WINDOW } from './windows';

export const UNRATED = -1;

export interface RatingColumn {
  id: string;
  /** The rating in each row, or `UNRATED`. */
  ratings: Int8Array;
}

/** The events of one allergen or medication, ascending. They include the lookback before the range. */
export interface EventSeries {
  id: string;
  events: DiaryEvent[];
  times: Float64Array;
  /** The events whose own date is in the range. */
  eventsInRange: DiaryEvent[];
  /** The profile and shifted windows of an allergen, or the one window of a medication. */
  windows: TimeWindow[];
}

/** The diary in columns. A row is a symptom entry in the range; rows ascend by instant. */
export interface Timeline {
  entryTimes: Float64Array;
  entryDates: LocalDate[];
  /** The wall-clock hour of each row, from 0 to 23. */
  entryHours: number[];
  firstTimestamp: Timestamp | null;
  runInEndMs: number;
  /** The rows below this index are in the run-in period. */
  runInRowCount: number;
  fields: RatingColumn[];
  allergens: EventSeries[];
  medications: EventSeries[];
  intakeTimes: Float64Array;
}

export function getTimes(items: readonly { epochMs: number }[]): Float64Array {
  return new Float64Array(items.map(({ epochMs }) => epochMs));
}

function createRatingColumns(symptomFields: readonly SymptomField[], entries: SymptomEntry[]): RatingColumn[] {
  return [...symptomFields]
    .sort((left, right) => left.order - right.order)
    .flatMap(({ id, archived }) => {
      // An id such as `constructor` also names an inherited property.
      const values = entries.map(({ ratings }) => (typeof ratings[id] === 'number' ? ratings[id] : UNRATED));
      return archived && values.every((value) => value === UNRATED) ? [] : { id, ratings: new Int8Array(values) };
    });
}

function createSeries(id: string, events: DiaryEvent[], windows: TimeWindow[], range?: DateRange): EventSeries {
  const eventsInRange = events.filter(({ date }) => isInRange(date, range));
  return { id, events, times: getTimes(events), eventsInRange, windows };
}

export function createTimeline(input: AnalysisInput): Timeline {
  const { records, range, nowMs, alwaysIncluded = { allergenIds: [], medicationIds: [] } } = input;
  const loadRange = range && getAnalysisLoadRange(range, input.allergens);
  const rows = selectRecords(records.entries, range, nowMs);
  const entries = rows.map(({ record }) => record);
  const entryTimes = getTimes(rows);
  const intakeEvents = listIntakeEvents(records, loadRange, nowMs);
  const eventsByMedicationId = groupBy(intakeEvents, ({ subjectId }) => subjectId);
  const eventsByAllergenId = groupBy(listExposureEvents(records, loadRange, nowMs), ({ subjectId }) => subjectId);
  const firstTimestamp = input.firstTimestamp ?? findFirstTimestamp(records);
  const runInEndMs = firstTimestamp === null ? Infinity : getEpochMs(firstTimestamp) + RUN_IN_DAYS * 24 * HOUR_MS;
  const reachesRange = ({ eventsInRange, times, windows }: EventSeries): boolean =>
    eventsInRange.length > 0 || windows.some((window) => findRowsInWindow(entryTimes, times, window).length > 0);

  return {
    entryTimes,
    entryDates: entries.map(({ timestamp }) => getLocalDate(timestamp)),
    entryHours: entries.map(({ timestamp }) => parseInt(getLocalTime(timestamp), 10)),
    firstTimestamp,
    runInEndMs,
    runInRowCount: rows.filter(({ epochMs }) => epochMs < runInEndMs).length,
    fields: createRatingColumns(input.symptomFields, entries),
    allergens: input.allergens
      .map((allergen) =>
        createSeries(allergen.id, eventsByAllergenId.get(allergen.id) ?? [], listWindows(allergen), range),
      )
      .filter((series) => reachesRange(series) || alwaysIncluded.allergenIds.includes(series.id)),
    medications: [...new Set([...eventsByMedicationId.keys(), ...alwaysIncluded.medicationIds])]
      .map((id) => createSeries(id, eventsByMedicationId.get(id) ?? [], [MEDICATION_WINDOW], range))
      .filter((series) => reachesRange(series) || alwaysIncluded.medicationIds.includes(series.id))
      .sort((left, right) => (left.id < right.id ? -1 : 1)),
    intakeTimes: getTimes(intakeEvents),
  };
}
