import type { LocalDate } from '@catkin/core';
import { createUiStore } from './create-ui-store';

/** Without a `pastDate` the Day screen shows today, and so moves on at midnight. */
const useDayStore = createUiStore<{ pastDate?: LocalDate }>({});

export function useSelectedDate(today: LocalDate): LocalDate {
  // After a move to a western time zone, `pastDate` can be today or later.
  return useDayStore(({ pastDate }) => (pastDate && pastDate < today ? pastDate : today));
}

export function selectDate(date: LocalDate, today: LocalDate): void {
  useDayStore.setState({ pastDate: date < today ? date : undefined });
}

export function selectToday(): void {
  useDayStore.setState({ pastDate: undefined });
}
