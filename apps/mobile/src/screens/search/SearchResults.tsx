import { getLocalDate, type LocalDate, type TimelineItem } from '@catkin/core';
import type { ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListCardCell } from '../../components/ListCardCell';
import { getItemKey } from '../../components/timeline/item-key';
import { TimelineRow } from '../../components/timeline/TimelineRow';
import { SPACING } from '../../constants/layout';
import { useOpenDay } from '../../hooks/use-open-day';
import { useTextContext } from '../../hooks/use-text-context';
import type { SearchResult } from '../../services/search-service';

interface SearchResultsProps extends SearchResult {
  /** Shown while there are no `items`. */
  placeholder: ReactElement;
  onEndReached: () => void;
}

function groupByDate(items: TimelineItem[]): { key: LocalDate; data: TimelineItem[] }[] {
  const itemsByDate: Record<LocalDate, TimelineItem[]> = {};
  for (const item of items) (itemsByDate[getLocalDate(item.record.timestamp)] ??= []).push(item);
  return Object.entries(itemsByDate).map(([key, data]) => ({ key, data }));
}

export function SearchResults({ items, hasMore, placeholder, onEndReached }: SearchResultsProps): ReactElement {
  const { t, formatter } = useTextContext();
  const openDay = useOpenDay();
  const countText = hasMore
    ? t('search.partialResultCount', { resultCount: items.length })
    : t('search.resultCount', { count: items.length });

  return (
    <SectionList
      sections={groupByDate(items)}
      keyExtractor={getItemKey}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={onEndReached}
      contentContainerStyle={styles.content}
      ListEmptyComponent={placeholder}
      ListHeaderComponent={
        items.length > 0 ? (
          <AppText aria-live="polite" variant="detail" color="onSurfaceVariant">
            {countText}
          </AppText>
        ) : null
      }
      renderSectionHeader={({ section }) => (
        <AppText role="heading" variant="label" color="onSurfaceVariant" style={styles.date}>
          {formatter.formatDate(section.key, 'full')}
        </AppText>
      )}
      renderItem={({ item, index, section }) => (
        <ListCardCell index={index} rowCount={section.data.length}>
          <TimelineRow item={item} hint={t('search.openDayHint')} onPress={() => openDay(section.key)} />
        </ListCardCell>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
  date: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
