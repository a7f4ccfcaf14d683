import type { LocalDate } from '@catkin/core';
import type { Formatter } from '../../i18n/formatter';
import { useToday } from '../../hooks/use-today';

/** `month` is a month number from 1 to 12. */
export function formatMonth(formatter: Formatter, month: number, style: 'month' | 'monthShort'): string {
  const firstDate: LocalDate = `2000-${String(month).padStart(2, '0')}-01`;
  return formatter.formatDate(firstDate, style);
}

/** Returns today's month number, from 1 to 12. */
export function useCurrentMonth(): number {
  return Number(useToday().slice(5, 7));
}
