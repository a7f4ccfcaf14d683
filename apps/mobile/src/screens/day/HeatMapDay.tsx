import { getRatingBand } from '@catkin/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RADIUS } from '../../constants/layout';
import { useTextContext } from '../../hooks/use-text-context';
import { createThemedStyles, useTheme } from '../../hooks/use-theme';
import { DayCell, type DayCellProps } from './DayCell';
import { DayMark } from './DayMark';

export function HeatMapDay(props: DayCellProps): ReactElement {
  const { date, today, summary, isSelected } = props;
  const styles = useStyles();
  const { ratingColors } = useTheme();
  const { formatter } = useTextContext();
  const band = summary?.highestRating === undefined ? undefined : getRatingBand(summary.highestRating);
  const tint = band && { backgroundColor: ratingColors[band].container };
  return (
    <DayCell {...props}>
      <View style={[styles.day, tint, date === today && styles.today, isSelected && styles.selected]}>
        <AppText variant="rowTitle" weight={isSelected ? 'bold' : 'medium'} isCompact>
          {formatter.formatDate(date, 'day')}
        </AppText>
        <DayMark isSolid={band === 'high'} summary={summary} />
      </View>
    </DayCell>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  day: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.primaryOutline },
  selected: { borderColor: colors.primary },
}));
