import { getMonthRange, type LocalDate } from '@catkin/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTextContext } from '../../hooks/use-text-context';
import { useToday } from '../../hooks/use-today';
import { CalendarHeader } from './CalendarHeader';
import { MonthChooser } from './MonthChooser';
import { MonthGrid } from './MonthGrid';

interface CalendarProps {
  /** The first date of the visible month. */
  monthStart: LocalDate;
  onChangeMonth: (monthStart: LocalDate) => void;
  /** Usually a `CalendarDay`. */
  renderDay: (date: LocalDate) => ReactElement;
}

/** A month grid with a jump to any month and year up to today's. */
export function Calendar({ monthStart, onChangeMonth, renderDay }: CalendarProps): ReactElement {
  const { t, formatter } = useTextContext();
  const today = useToday();
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);

  if (isChoosingMonth) {
    return (
      <MonthChooser
        monthStart={monthStart}
        onSelect={(selectedMonthStart) => {
          setIsChoosingMonth(false);
          onChangeMonth(selectedMonthStart);
        }}
      />
    );
  }

  const title = formatter.formatDate(monthStart, 'monthYear');
  const nextMonthStart = getMonthRange(monthStart, 1).startDate;
  return (
    <View>
      <CalendarHeader
        title={title}
        titleAction={{
          label: t('common.calendar.chooseMonth', { month: title }),
          onPress: () => setIsChoosingMonth(true),
        }}
        previous={{
          label: t('common.calendar.previousMonth'),
          onPress: () => onChangeMonth(getMonthRange(monthStart, -1).startDate),
        }}
        next={{
          label: t('common.calendar.nextMonth'),
          disabled: nextMonthStart > today,
          onPress: () => onChangeMonth(nextMonthStart),
        }}
      />
      <MonthGrid monthStart={monthStart} renderDay={renderDay} />
    </View>
  );
}
