import { isInRange } from '../analysis/timeline-records';
import { getEpochMs, getLocalDate, TIMED_RECORD_TYPES } from '../diary';
import type { DateRange, TimedRecords, TimelineItem, Timestamp } from '../diary';

/** Merges the four record types into one list, ordered by instant. */
export function listTimelineItems(records: TimedRecords): TimelineItem[] {
  return TIMED_RECORD_TYPES.flatMap((type) =>
    records[type].map((record) => ({ item: { type, record } as TimelineItem, epochMs: getEpochMs(record.timestamp) })),
  )
    .sort((left, right) => left.epochMs - right.epochMs)
    .map(({ item }) => item);
}

export function getNote({ record }: TimelineItem): string | undefined {
  return 'note' in record ? record.note : undefined;
}

/** Returns the records whose wall-clock date is in `range`. */
export function selectRecordsInRange(records: TimedRecords, range: DateRange): TimedRecords {
  const isSelected = ({ timestamp }: { timestamp: Timestamp }): boolean => isInRange(getLocalDate(timestamp), range);
  return {
    entries: records.entries.filter(isSelected),
    exposures: records.exposures.filter(isSelected),
    foods: records.foods.filter(isSelected),
    intakes: records.intakes.filter(isSelected),
  };
}

export function removeNotes(records: TimedRecords): TimedRecords {
  return {
    ...records,
    entries: records.entries.map((entry) => ({ ...entry, note: undefined })),
    exposures: records.exposures.map((exposure) => ({ ...exposure, note: undefined })),
  };
}
