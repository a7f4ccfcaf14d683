import { addDays } from '@catkin/core';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useTextContext } from '../../hooks/use-text-context';
import { selectDate } from '../../store/day-store';
import { CalendarSheet } from './CalendarSheet';
import { getDayHeading } from './day-text';
import type { SelectedDay } from './use-selected-day';

export function DayHeader({ date, today }: SelectedDay): ReactElement {
  const textContext = useTextContext();
  const { t } = textContext;
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  return (
    <ScreenHeader {...getDayHeading(textContext, { date, today })}>
      <IconButton
        icon="chevron-back"
        label={t('day.previousDay')}
        onPress={() => selectDate(addDays(date, -1), today)}
      />
      <IconButton
        icon="chevron-forward"
        label={t('day.nextDay')}
        disabled={date === today}
        onPress={() => selectDate(addDays(date, 1), today)}
      />
      <IconButton icon="calendar-outline" label={t('day.calendar.title')} onPress={() => setIsCalendarOpen(true)} />
      {isCalendarOpen && <CalendarSheet date={date} today={today} onClose={() => setIsCalendarOpen(false)} />}
    </ScreenHeader>
  );
}
