import type { LocalDate } from '@catkin/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { RADIUS } from '../../constants/layout';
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

interface TileProps {
  tileStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A date in the week strip or the calendar: a tile inside its touch target. Dates after `today` are disabled. */
export function DayCell(props: DayCellProps & TileProps): ReactElement {
  const { date, today, summary, isSelected, onPress, tileStyle, children } = props;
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
      <View style={[styles.tile, tileStyle]}>{children}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1, padding: 2 },
  tile: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});
