import { getLocalDate, getLocalTime, type LocalDate, type TimelineItem } from '@catkin/core';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { TimelineRow } from '../../components/timeline/TimelineRow';
import { useTextContext } from '../../hooks/use-text-context';
import { getRecordTitle } from '../../i18n/record-text';

const MAX_DETAIL_LINES = 3;

interface DayRowProps {
  item: TimelineItem;
  today: LocalDate;
  onEdit: (item: TimelineItem) => void;
  onOpenMenu: (item: TimelineItem) => void;
}

export function DayRow({ item, today, onEdit, onOpenMenu }: DayRowProps): ReactElement {
  const textContext = useTextContext();
  const { t, formatter } = textContext;
  const date = getLocalDate(item.record.timestamp);
  const menuLabel = t('day.menu.open', {
    name: getRecordTitle(textContext, item),
    time: formatter.formatTime(getLocalTime(item.record.timestamp)),
  });
  return (
    <TimelineRow
      item={item}
      caption={date > today ? t('day.laterDate', { date: formatter.formatDate(date, 'dayMonthYear') }) : undefined}
      hint={t('day.menu.editHint')}
      onPress={() => onEdit(item)}
      maxDetailLines={MAX_DETAIL_LINES}
      action={<IconButton isPlain icon="ellipsis-vertical" label={menuLabel} onPress={() => onOpenMenu(item)} />}
    />
  );
}
