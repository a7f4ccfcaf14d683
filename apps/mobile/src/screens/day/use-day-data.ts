import { addDays, type DateRange, type TimelineItem } from '@catkin/core';
import { keepPreviousData } from '@tanstack/react-query';
import { useDiaryQuery } from '../../hooks/use-diary-query';
import { useTextContext } from '../../hooks/use-text-context';
import { loadTimeline, type DaySummaries } from '../../services/day-service';
import { loadSuggestions, type RepeatableItem } from '../../services/log-again-service';
import { useDaySummaries } from './use-day-summaries';
import type { SelectedDay } from './use-selected-day';

const DAYS_PER_WEEK = 7;
/** A local read takes a few frames, so a skeleton between two days would flash. */
const QUERY_OPTIONS = { placeholderData: keepPreviousData };

interface DayData {
  items: TimelineItem[];
  week: DateRange;
  /** Absent until the week has been read. */
  summaries?: DaySummaries;
  suggestions: RepeatableItem[];
  isPending: boolean;
  /** Set when any of the three reads failed. */
  isError: boolean;
  retry: () => void;
}

export function useDayData({ date, today }: SelectedDay): DayData {
  const startDate = useTextContext().formatter.getWeekStart(date);
  const week = { startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) };
  const timeline = useDiaryQuery(
    ['timeline', date, today],
    (dependencies) => loadTimeline(dependencies, date),
    QUERY_OPTIONS,
  );
  const summaries = useDaySummaries(week);
  const suggestions = useDiaryQuery(
    ['logAgainSuggestions', today],
    (dependencies) => loadSuggestions(dependencies, today),
    QUERY_OPTIONS,
  );
  const failedQueries = [timeline, summaries, suggestions].filter(({ isError }) => isError);
  const isError = failedQueries.length > 0;

  return {
    items: isError ? [] : (timeline.data ?? []),
    week,
    summaries: summaries.data,
    suggestions: suggestions.data ?? [],
    isPending: timeline.isPending,
    isError,
    retry: () => failedQueries.forEach(({ refetch }) => refetch()),
  };
}
