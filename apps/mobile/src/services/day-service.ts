import {
  getEpochMs,
  getLocalDate,
  TIMED_RECORD_TYPES,
  type DateRange,
  type LocalDate,
  type TimedRecords,
  type TimelineItem,
} from '@catkin/core';
import type { AppDependencies } from './dependencies';

export interface DaySummary {
  /** Absent when the day holds records but no rating. */
  highestRating?: number;
}

/** A date without records has no key. */
export type DaySummaries = Partial<Record<LocalDate, DaySummary>>;

function listItems(records: TimedRecords): TimelineItem[] {
  return TIMED_RECORD_TYPES.flatMap((type) => records[type].map((record) => ({ type, record }) as TimelineItem));
}

/** Returns the records whose wall-clock date is `date`, ordered by instant. */
export async function loadTimeline({ repository }: AppDependencies, date: LocalDate): Promise<TimelineItem[]> {
  const items = listItems(await repository.listInRange({ startDate: date, endDate: date }));
  return items.sort((first, second) => getEpochMs(first.record.timestamp) - getEpochMs(second.record.timestamp));
}

export async function loadDaySummaries({ repository }: AppDependencies, range: DateRange): Promise<DaySummaries> {
  const summaries: DaySummaries = {};
  for (const { type, record } of listItems(await repository.listInRange(range))) {
    const summary = (summaries[getLocalDate(record.timestamp)] ??= {});
    const ratings = type === 'entries' ? Object.values(record.ratings) : [];
    if (ratings.length > 0) summary.highestRating = Math.max(summary.highestRating ?? 0, ...ratings);
  }
  return summaries;
}

export function putItem({ repository }: AppDependencies, { type, record }: TimelineItem): Promise<void> {
  return repository.put(type, record);
}

export function deleteItem({ repository }: AppDependencies, { type, record }: TimelineItem): Promise<void> {
  return repository.delete(type, record.id);
}
