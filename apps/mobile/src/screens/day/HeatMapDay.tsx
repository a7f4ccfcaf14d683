import { getRatingBand } from '@catkin/core';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { useTextContext } from '../../hooks/use-text-context';
import { useTheme } from '../../hooks/use-theme';
import { DayCell, type DayCellProps } from './DayCell';
import { DayMark } from './DayMark';

export function HeatMapDay(props: DayCellProps): ReactElement {
  const { date, today, summary, isSelected } = props;
  const { colors, ratingColors } = useTheme();
  const { formatter } = useTextContext();
  const band = summary?.highestRating === undefined ? undefined : getRatingBand(summary.highestRating);
  const unselectedBorderColor = date === today ? colors.primaryOutline : 'transparent';
  const tileStyle = {
    borderWidth: 2,
    borderColor: isSelected ? colors.primary : unselectedBorderColor,
    backgroundColor: band && ratingColors[band].container,
  };
  return (
    <DayCell {...props} tileStyle={tileStyle}>
      <AppText variant="rowTitle" weight={isSelected ? 'bold' : 'medium'} isCompact>
        {formatter.formatDate(date, 'day')}
      </AppText>
      <DayMark isSolid={band === 'high'} summary={summary} />
    </DayCell>
  );
}
