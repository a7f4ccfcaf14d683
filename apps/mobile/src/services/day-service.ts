import { getLocalDate, listTimelineItems, type DateRange, type LocalDate, type TimelineItem } from '@catkin/core';
import type { AppDependencies } from './dependencies';

export interface DaySummary {
  /** Absent when the day holds records but no rating. */
  highestRating?: number;
}

/** A date without records has no key. */
export type DaySummaries = Partial<Record<LocalDate, DaySummary>>;

/** Returns the records whose wall-clock date is `date`, ordered by instant. */
export async function loadTimeline({ repository }: AppDependencies, date: LocalDate): Promise<TimelineItem[]> {
  return listTimelineItems(await repository.listInRange({ startDate: date, endDate: date }));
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
