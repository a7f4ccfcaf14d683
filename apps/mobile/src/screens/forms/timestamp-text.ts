import { addDays, getLocalDate, getLocalTime, type LocalDate, type Timestamp } from '@catkin/core';
import type { TextContext } from '../../i18n/record-text';

export function formatShortDate({ t, formatter }: TextContext, date: LocalDate, today: LocalDate): string {
  if (date === today) return t('common.today');
  if (date === addDays(today, -1)) return t('common.yesterday');
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return formatter.formatDate(date, isCurrentYear ? 'dayMonth' : 'dayMonthYear');
}

export function formatShortTimestamp(context: TextContext, timestamp: Timestamp, today: LocalDate): string {
  const timeText = context.formatter.formatTime(getLocalTime(timestamp));
  return `${formatShortDate(context, getLocalDate(timestamp), today)}, ${timeText}`;
}
