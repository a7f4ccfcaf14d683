import {
  getEpochMs,
  getLocalDate,
  TIMED_RECORD_TYPES,
  type DateRange,
  type FoodEntry,
  type LocalDate,
  type TimedRecords,
  type Timestamp,
} from '../diary';

/** A portion, in g or ml. */
const PORTION_SIZE = 100;

/** An exposure, a linked food or an intake. */
export interface DiaryEvent {
  /** The allergen or medication. */
  subjectId: string;
  epochMs: number;
  date: LocalDate;
  doseWeight: number;
}

/** An undefined `range` holds every date. */
export function isInRange(date: LocalDate, range: DateRange | undefined): boolean {
  return range === undefined || (date >= range.startDate && date <= range.endDate);
}

/** Returns the records in `range` and up to `nowMs`, by instant. The id breaks ties, so input order is irrelevant. */
export function selectRecords<Item extends { id: string; timestamp: Timestamp }>(
  records: Item[],
  range: DateRange | undefined,
  nowMs: number,
): { record: Item; epochMs: number }[] {
  return records
    .filter(({ timestamp }) => isInRange(getLocalDate(timestamp), range))
    .map((record) => ({ record, epochMs: getEpochMs(record.timestamp) }))
    .filter(({ epochMs }) => epochMs <= nowMs)
    .sort((left, right) => left.epochMs - right.epochMs || (left.record.id < right.record.id ? -1 : 1));
}

export function findFirstTimestamp(records: TimedRecords): Timestamp | null {
  let firstTimestamp: Timestamp | null = null;
  let firstMs = Infinity;
  for (const type of TIMED_RECORD_TYPES) {
    for (const { timestamp } of records[type]) {
      const epochMs = getEpochMs(timestamp);
      if (epochMs >= firstMs) continue;
      firstMs = epochMs;
      firstTimestamp = timestamp;
    }
  }
  return firstTimestamp;
}

function getDoseWeight({ amount, unit }: FoodEntry): number {
  return unit === 'g' || unit === 'ml' ? amount / PORTION_SIZE : amount;
}

/** Returns the exposures and the allergen links of foods, by instant. */
export function listExposureEvents(records: TimedRecords, range: DateRange | undefined, nowMs: number): DiaryEvent[] {
  const events = selectRecords(records.exposures, range, nowMs).map(({ record, epochMs }): DiaryEvent => {
    return {
      subjectId: record.allergenId,
      epochMs,
      date: getLocalDate(record.timestamp),
      doseWeight: record.intensity,
    };
  });
  for (const { record, epochMs } of selectRecords(records.foods, range, nowMs)) {
    for (const subjectId of record.allergenIds) {
      events.push({ subjectId, epochMs, date: getLocalDate(record.timestamp), doseWeight: getDoseWeight(record) });
    }
  }
  return events.sort((left, right) => left.epochMs - right.epochMs);
}

export function listIntakeEvents(records: TimedRecords, range: DateRange | undefined, nowMs: number): DiaryEvent[] {
  return selectRecords(records.intakes, range, nowMs).map(({ record, epochMs }) => {
    return { subjectId: record.medicationId, epochMs, date: getLocalDate(record.timestamp), doseWeight: 1 };
  });
}
