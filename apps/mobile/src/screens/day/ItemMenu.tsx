import type { TimelineItem } from '@catkin/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlay/Sheet';
import { useTextContext } from '../../hooks/use-text-context';
import { getRecordTitle } from '../../i18n/record-text';
import type { ItemActions } from './use-item-actions';

interface ItemMenuProps {
  item: TimelineItem;
  actions: ItemActions;
  onClose: () => void;
}

export function ItemMenu({ item, actions, onClose }: ItemMenuProps): ReactElement {
  const textContext = useTextContext();
  const { t } = textContext;
  const runAction = (name: keyof ItemActions): void => {
    onClose();
    actions[name](item);
  };
  return (
    <Sheet title={getRecordTitle(textContext, item)} onClose={onClose}>
      <View>
        <ListRow
          icon="create-outline"
          title={t('common.actions.edit')}
          trailing={null}
          onPress={() => runAction('edit')}
        />
        <ListRow
          icon="refresh-outline"
          title={t('day.logAgain.title')}
          detail={t(item.type === 'entries' ? 'day.menu.openCopy' : 'day.menu.saveCopy')}
          trailing={null}
          onPress={() => runAction('logAgain')}
        />
        <ListRow
          isDestructive
          icon="trash-outline"
          title={t('common.actions.delete')}
          trailing={null}
          onPress={() => runAction('remove')}
        />
      </View>
    </Sheet>
  );
}
