import { addDays, type LocalDate } from '@catkin/core';
import type { TextContext } from '../../i18n/record-text';
import type { DaySummary } from '../../services/day-service';
import type { SelectedDay } from './use-selected-day';

export function getDayHeading(
  { t, formatter }: TextContext,
  { date, today }: SelectedDay,
): { title: string; subtitle: string } {
  if (date >= addDays(today, -1)) {
    const title = t(date === today ? 'common.today' : 'common.yesterday');
    return { title, subtitle: formatter.formatDate(date, 'weekdayDayMonth') };
  }
  const subtitle = `${formatter.formatDate(date, 'weekday')} · ${date.slice(0, 4)}`;
  return { title: formatter.formatDate(date, 'dayMonth'), subtitle };
}

/** Returns what a screen reader says for a date in the week strip or the calendar. */
export function describeDay({ t, formatter }: TextContext, date: LocalDate, summary?: DaySummary): string {
  const dateText = formatter.formatDate(date, 'full');
  if (!summary) return dateText;
  if (summary.highestRating === undefined) return t('day.summary.unrated', { date: dateText });
  return t('day.summary.rated', { date: dateText, rating: summary.highestRating });
}
