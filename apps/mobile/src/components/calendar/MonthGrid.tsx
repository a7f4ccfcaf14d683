import { addDays, getMonthRange, type LocalDate } from '@catkin/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACING } from '../../constants/layout';
import { useTextContext } from '../../hooks/use-text-context';
import { AppText } from '../AppText';

const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];
/** Always six rows, so that the arrows stay under the thumb while months change. */
const WEEK_INDEXES = [0, 1, 2, 3, 4, 5];

interface MonthGridProps {
  monthStart: LocalDate;
  renderDay: (date: LocalDate) => ReactElement;
}

export function MonthGrid({ monthStart, renderDay }: MonthGridProps): ReactElement {
  const { formatter } = useTextContext();
  const { endDate } = getMonthRange(monthStart);
  const gridStart = formatter.getWeekStart(monthStart);

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.weekdays}>
        {WEEKDAY_INDEXES.map((weekdayIndex) => (
          <AppText
            key={weekdayIndex}
            variant="caption"
            color="onSurfaceVariant"
            isCentered
            isCompact
            style={styles.cell}
          >
            {formatter.formatDate(addDays(gridStart, weekdayIndex), 'weekdayShort')}
          </AppText>
        ))}
      </View>
      {WEEK_INDEXES.map((weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {WEEKDAY_INDEXES.map((weekdayIndex) => {
            const date = addDays(gridStart, 7 * weekIndex + weekdayIndex);
            return (
              <View key={date} style={styles.cell}>
                {date >= monthStart && date <= endDate && renderDay(date)}
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Reaches into the gutter, so that seven 44 pt targets fit a 320 pt screen.
  grid: { marginHorizontal: -14 },
  weekdays: { flexDirection: 'row', marginBottom: SPACING.xs },
  week: { flexDirection: 'row', minHeight: SIZE.button },
  cell: { flex: 1 },
});
