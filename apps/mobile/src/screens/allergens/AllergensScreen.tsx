import { LIMITS, type Allergen } from '@catkin/core';
import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useCurrentMonth } from '../../components/allergen/months';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ListCardCell } from '../../components/ListCardCell';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { SPACING } from '../../constants/layout';
import { useReferenceData } from '../../hooks/use-reference-data';
import { createHref } from '../../hooks/use-route-params';
import { useTextContext } from '../../hooks/use-text-context';
import { applyFilter, type AllergenFilter } from './allergen-filter';
import { AllergenListHeader } from './AllergenListHeader';
import { AllergenRow } from './AllergenRow';
import { CategoryTabs } from './CategoryTabs';
import { NoAllergens } from './NoAllergens';

export function AllergensScreen(): ReactElement {
  const { t, catalog, formatter } = useTextContext();
  const currentMonth = useCurrentMonth();
  const myIds = new Set(useReferenceData().userAllergens.map(({ allergenId }) => allergenId));
  const listRef = useRef<FlatList<Allergen>>(null);
  const [filter, setFilter] = useState<AllergenFilter>({ query: '', isMineOnly: false });
  const { allergens, emptyCause } = applyFilter(catalog.allergens, filter, myIds, formatter.language);

  function updateFilter(changes: Partial<AllergenFilter>): void {
    setFilter({ ...filter, ...changes });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function openCustomForm(): void {
    router.push(createHref('/custom-allergen', { name: filter.query.trim(), category: filter.category }));
  }

  const header = (
    <ScreenHeader title={t('common.tabs.allergens')}>
      <IconButton icon="add" label={t('allergens.form.createTitle')} onPress={openCustomForm} />
    </ScreenHeader>
  );

  return (
    <Screen isInTabs isScrollable={false} header={header}>
      <View style={styles.filters}>
        <SearchField
          label={t('allergens.list.search')}
          maxLength={LIMITS.customNameLength}
          value={filter.query}
          onChangeText={(query) => updateFilter({ query })}
        />
        <CategoryTabs selectedCategory={filter.category} onSelect={(category) => updateFilter({ category })} />
      </View>
      <FlatList
        ref={listRef}
        data={allergens}
        keyExtractor={({ id }) => id}
        windowSize={7}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          // Without the header, the offer of a custom allergen fits above the keyboard.
          emptyCause === 'query' ? null : (
            <AllergenListHeader
              rowCount={allergens.length}
              isMineOnly={filter.isMineOnly}
              onToggleMineOnly={(isMineOnly) => updateFilter({ isMineOnly })}
            />
          )
        }
        ListEmptyComponent={
          <NoAllergens
            query={filter.query}
            cause={emptyCause}
            onCreate={openCustomForm}
            onClearFilters={() => updateFilter({ category: undefined, isMineOnly: false })}
          />
        }
        ListFooterComponent={
          allergens.length > 0 ? (
            <Button
              variant="text"
              icon="add"
              label={t('allergens.list.create')}
              onPress={openCustomForm}
              style={styles.createButton}
            />
          ) : null
        }
        renderItem={({ item, index }) => (
          <ListCardCell index={index} rowCount={allergens.length}>
            <AllergenRow allergen={item} isMine={myIds.has(item.id)} currentMonth={currentMonth} />
          </ListCardCell>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACING.xs, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xs },
  list: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xl },
  createButton: { marginTop: SPACING.sm },
});
