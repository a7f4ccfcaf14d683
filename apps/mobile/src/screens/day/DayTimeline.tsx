import type { TimelineItem } from '@catkin/core';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { ListCardCell } from '../../components/ListCardCell';
import { getItemKey } from '../../components/timeline/item-key';
import { SIZE, SPACING } from '../../constants/layout';
import { DayRow } from './DayRow';
import { ItemMenu } from './ItemMenu';
import { useItemActions } from './use-item-actions';
import type { SelectedDay } from './use-selected-day';

interface DayTimelineProps extends SelectedDay {
  items: TimelineItem[];
  header: ReactElement;
  /** Shown while there are no `items`. */
  placeholder: ReactElement;
}

export function DayTimeline({ date, today, items, header, placeholder }: DayTimelineProps): ReactElement {
  const listRef = useRef<FlatList<TimelineItem>>(null);
  const actions = useItemActions();
  const [menuItem, setMenuItem] = useState<TimelineItem>();

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [date]);

  return (
    <>
      <FlatList
        ref={listRef}
        data={items}
        keyExtractor={getItemKey}
        ListHeaderComponent={header}
        ListEmptyComponent={placeholder}
        contentContainerStyle={styles.content}
        renderItem={({ item, index }) => (
          <ListCardCell index={index} rowCount={items.length}>
            <DayRow item={item} today={today} onEdit={actions.edit} onOpenMenu={setMenuItem} />
          </ListCardCell>
        )}
      />
      {menuItem && <ItemMenu item={menuItem} actions={actions} onClose={() => setMenuItem(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingBottom: SIZE.addButton + 2 * SPACING.lg },
});
