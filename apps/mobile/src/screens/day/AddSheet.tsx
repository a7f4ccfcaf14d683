import { TIMED_RECORD_TYPES } from '@catkin/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RECORD_ICONS } from '../../components/icon-names';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlay/Sheet';
import { useTextContext } from '../../hooks/use-text-context';
import { getFormHref } from '../forms/form-href';
import type { SelectedDay } from './use-selected-day';

interface AddSheetProps extends SelectedDay {
  onClose: () => void;
}

export function AddSheet({ date, today, onClose }: AddSheetProps): ReactElement {
  const { t, formatter } = useTextContext();
  const title =
    date === today ? t('day.add.title') : t('day.add.pastTitle', { date: formatter.formatDate(date, 'dayMonthYear') });
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {TIMED_RECORD_TYPES.map((type) => (
          <ListRow
            key={type}
            icon={RECORD_ICONS[type]}
            title={type === 'entries' ? t('day.add.symptomEntry') : t(`common.recordTypes.${type}`)}
            detail={t(`day.add.hints.${type}`)}
            onPress={() => {
              onClose();
              router.navigate(getFormHref(type));
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
