import { getRatingBand, type ExposedDay } from '@catkin/core';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useTextContext } from '../../hooks/use-text-context';
import { formatMean } from '../../i18n/statistics-text';

export function ExposedDayRow({ day, onPress }: { day: ExposedDay; onPress: () => void }): ReactElement {
  const context = useTextContext();
  const { t, formatter } = context;
  const mean = formatMean(context, day.meanRating);
  const entries = t('analysis.finding.days.entries', { count: day.entryCount });
  return (
    <ListRow
      title={formatter.formatDate(day.date, 'dayMonthYear')}
      detail={entries}
      onPress={onPress}
      trailing={
        <>
          <Badge
            role="img"
            aria-label={t('analysis.finding.days.spokenMean', { mean })}
            label={mean}
            band={getRatingBand(Math.round(day.meanRating))}
          />
          <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
        </>
      }
    />
  );
}
