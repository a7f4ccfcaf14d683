import {
  getDeviceDate,
  getLocalDate,
  listTimelineItems,
  type DateRange,
  type LocalDate,
  type TimelineItem,
} from '@catkin/core';
import type { AppDependencies } from './dependencies';

export interface DaySummary {
  /** Absent when the day holds records but no rating. */
  highestRating?: number;
}

/** A date without records has no key. */
export type DaySummaries = Partial<Record<LocalDate, DaySummary>>;

const MAX_DATE = '9999-12-31';

/**
 * Returns the records whose wall-clock date is `date`, ordered by instant. Today also gets the records of later
 * dates, which cannot be opened: they were logged in a time zone further east, or imported.
 */
export async function loadTimeline({ repository, clock }: AppDependencies, date: LocalDate): Promise<TimelineItem[]> {
  const endDate = date === getDeviceDate(clock.getNowMs()) ? MAX_DATE : date;
  return listTimelineItems(await repository.listInRange({ startDate: date, endDate }));
}

export async function loadDaySummaries({ repository }: AppDependencies, range: DateRange): Promise<DaySummaries> {
  const summaries: DaySummaries = {};
  for (const { type, record } of listTimelineItems(await repository.listInRange(range))) {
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
