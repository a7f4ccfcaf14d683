import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryResult } from '../../components/QueryResult';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { SPACING } from '../../constants/layout';
import type { SearchResult } from '../../services/search-service';
import { SearchResults } from './SearchResults';
import { TypeFilter } from './TypeFilter';
import { useDiarySearch } from './use-diary-search';

const EMPTY_RESULT: SearchResult = { items: [], hasMore: false };

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const { text, type, hasText, query, updateFilter, loadNextPage } = useDiarySearch();
  const result = hasText && query.isSuccess ? query.data : EMPTY_RESULT;

  const placeholder = hasText ? (
    <QueryResult query={query}>
      {() => (
        <EmptyState icon="search-outline" title={t('search.noResults.title')} message={t('search.noResults.message')}>
          {type && (
            <Button
              variant="secondary"
              label={t('search.noResults.clearFilter')}
              onPress={() => updateFilter({ type: undefined })}
            />
          )}
        </EmptyState>
      )}
    </QueryResult>
  ) : (
    <EmptyState icon="book-outline" title={t('search.initial.title')} message={t('search.initial.message')} />
  );

  return (
    <Screen isScrollable={false} header={<ScreenHeader navigation="back" title={t('search.title')} />}>
      <View style={styles.controls}>
        <SearchField
          autoFocus
          label={t('search.field')}
          value={text}
          onChangeText={(newText) => updateFilter({ text: newText })}
        />
        <TypeFilter value={type} onChange={(newType) => updateFilter({ type: newType })} />
      </View>
      {/* The key scrolls each new search to its top. */}
      <SearchResults key={`${type}:${text}`} {...result} placeholder={placeholder} onEndReached={loadNextPage} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xs },
});
