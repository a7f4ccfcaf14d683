import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RADIUS } from '../../constants/layout';
import { useTextContext } from '../../hooks/use-text-context';
import { createThemedStyles } from '../../hooks/use-theme';
import { DayCell, type DayCellProps } from './DayCell';
import { DayMark } from './DayMark';

export function WeekDay(props: DayCellProps): ReactElement {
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
        placeholder={date <= today && <View style={styles.dash} />}
        summary={summary}
        dotColor={isSelected ? 'onPrimary' : 'primary'}
      />
    </DayCell>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { paddingVertical: 6, borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
  dash: { width: 10, height: 2, borderRadius: RADIUS.full, backgroundColor: colors.outline },
  today: { borderColor: colors.primary },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
