import type { LocalDate } from '@catkin/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { useTextContext } from '../../hooks/use-text-context';
import type { DaySummary } from '../../services/day-service';
import { describeDay } from './day-text';

export interface DayCellProps {
  date: LocalDate;
  today: LocalDate;
  summary?: DaySummary;
  isSelected: boolean;
  onPress: () => void;
}

/** The touch target of a date in the week strip or the calendar. Dates after `today` are disabled. */
export function DayCell({
  date,
  today,
  summary,
  isSelected,
  onPress,
  children,
}: DayCellProps & { children: ReactNode }): ReactElement {
  const textContext = useTextContext();
  return (
    <Touchable
      role="radio"
      aria-label={describeDay(textContext, date, summary)}
      aria-checked={isSelected}
      disabled={date > today}
      onPress={onPress}
      style={styles.target}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { flexGrow: 1, padding: 2 } });
