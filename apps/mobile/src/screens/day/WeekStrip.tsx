import { listDates, type DateRange } from '@catkin/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZE } from '../../constants/layout';
import type { DaySummaries } from '../../services/day-service';
import { selectDate } from '../../store/day-store';
import type { SelectedDay } from './use-selected-day';
import { WeekDay } from './WeekDay';

interface WeekStripProps extends SelectedDay {
  week: DateRange;
  summaries?: DaySummaries;
}

export function WeekStrip({ date: selectedDate, today, week, summaries }: WeekStripProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('day.week')} style={styles.strip}>
      {listDates(week).map((date) => (
        <View key={date} style={styles.column}>
          <WeekDay
            date={date}
            today={today}
            summary={summaries?.[date]}
            isLoaded={summaries !== undefined}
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
