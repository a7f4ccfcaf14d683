import type { LocalDate } from '@catkin/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE } from '../../constants/layout';
import { useTextContext } from '../../hooks/use-text-context';
import { createThemedStyles } from '../../hooks/use-theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface CalendarDayProps {
  date: LocalDate;
  today: LocalDate;
  isSelected: boolean;
  isInRange?: boolean;
  onSelect: (date: LocalDate) => void;
}

/** A date in a picker. Dates after `today` are disabled. */
export function CalendarDay({ date, today, isSelected, isInRange, onSelect }: CalendarDayProps): ReactElement {
  const styles = useStyles();
  const { formatter } = useTextContext();
  return (
    <Touchable
      role="radio"
      aria-label={formatter.formatDate(date, 'full')}
      aria-checked={isSelected}
      disabled={date > today}
      onPress={() => onSelect(date)}
      style={styles.target}
    >
      <View
        style={[styles.day, date === today && styles.today, isInRange && styles.inRange, isSelected && styles.selected]}
      >
        <AppText variant="rowTitle" weight="medium" color={isSelected ? 'onPrimary' : 'onSurface'} isCompact>
          {formatter.formatDate(date, 'day')}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { height: SIZE.button, padding: 2 },
  day: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
  today: { borderWidth: 1, borderColor: colors.primary },
  inRange: { backgroundColor: colors.primaryContainer },
  selected: { backgroundColor: colors.primary },
}));
