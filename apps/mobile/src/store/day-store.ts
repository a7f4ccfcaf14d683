import type { LocalDate } from '@catkin/core';
import { createUiStore } from './create-ui-store';

/** Without a `pastDate` the Day screen shows today, and so moves on at midnight. */
export const useDayStore = createUiStore<{ pastDate?: LocalDate }>({});

export function selectDate(date: LocalDate, today: LocalDate): void {
  useDayStore.setState({ pastDate: date < today ? date : undefined });
}

export function selectToday(): void {
  useDayStore.setState({ pastDate: undefined });
}
