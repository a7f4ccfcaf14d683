import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RADIUS } from '../../constants/layout';
import { useTextContext } from '../../hooks/use-text-context';
import { createThemedStyles } from '../../hooks/use-theme';
import { DayCell, type DayCellProps } from './DayCell';
import { DayMark } from './DayMark';

interface WeekDayProps extends DayCellProps {
  /** A day without a `summary` is marked as empty only once its records have been read. */
  isLoaded: boolean;
}

export function WeekDay({ isLoaded, ...props }: WeekDayProps): ReactElement {
  const { date, today, summary, isSelected } = props;
  const styles = useStyles();
  const { formatter } = useTextContext();
  const color = isSelected ? 'onPrimary' : 'onSurface';
  return (
    <DayCell {...props} tileStyle={[styles.tile, date === today && styles.today, isSelected && styles.selected]}>
      <AppText variant="caption" color={color} numberOfLines={1} isCompact>
        {formatter.formatDate(date, 'weekdayShort')}
      </AppText>
      <AppText variant="heading" color={color} isCompact>
        {formatter.formatDate(date, 'day')}
      </AppText>
      <DayMark
        placeholder={isLoaded && date <= today && <View style={[styles.dash, isSelected && styles.selectedDash]} />}
        summary={summary}
        dotColor={isSelected ? 'onPrimary' : 'primary'}
      />
    </DayCell>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { paddingVertical: 6, borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
  dash: { width: 10, height: 2, borderRadius: RADIUS.full, backgroundColor: colors.outline },
  selectedDash: { backgroundColor: colors.onPrimary },
  today: { borderColor: colors.primary },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
