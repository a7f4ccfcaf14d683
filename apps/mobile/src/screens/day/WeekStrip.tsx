import { addDays, listDates } from '@catkin/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE } from '../../constants/layout';
import { useTextContext } from '../../hooks/use-text-context';
import { selectDate } from '../../store/day-store';
import { useDaySummaries } from './use-day-summaries';
import type { SelectedDay } from './use-selected-day';
import { WeekDay } from './WeekDay';

const DAYS_PER_WEEK = 7;

export function WeekStrip({ date: selectedDate, today }: SelectedDay): ReactElement {
  const { t, formatter } = useTextContext();
  const startDate = formatter.getWeekStart(selectedDate);
  const week = { startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) };
  const summaries = useDaySummaries(week).data;
  return (
    <View role="radiogroup" aria-label={t('day.week')} style={styles.strip}>
      {listDates(week).map((date) => (
        <View key={date} style={styles.column}>
          <WeekDay
            date={date}
            today={today}
            summary={summaries?.[date]}
            isSelected={date === selectedDate}
            onPress={() => selectDate(date, today)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // On a 320 pt screen, seven full touch targets overflow into both gutters.
  strip: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -2 },
  column: { flex: 1, minWidth: SIZE.touchTarget },
});
