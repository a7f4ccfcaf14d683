import { searchAllergens, type Allergen, type AllergenCategory } from '@catkin/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { CATEGORY_ICONS } from '../../components/icon-names';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SearchField } from '../../components/SearchField';
import { Section } from '../../components/Section';
import { useDependencies } from '../../hooks/use-dependencies';
import { useReferenceData } from '../../hooks/use-reference-data';
import { createHref } from '../../hooks/use-route-params';
import { useTextContext } from '../../hooks/use-text-context';

const MAX_RESULT_COUNT = 12;

interface AllergenSearchProps {
  title: string;
  /** Listed after the user's own allergens, ahead of other results. */
  recentIds: string[];
  /** Fills the list before the user has typed anything. */
  commonIds: string[];
  /** Restricts that list to one category. A search still covers all of them. */
  suggestedCategory?: AllergenCategory;
  error?: string;
  /** For a new custom allergen, `allergenId` is not in the catalogue until the user has saved it. */
  onSelect: (allergenId: string) => void;
}

export function AllergenSearch(props: AllergenSearchProps): ReactElement {
  const { title, recentIds, commonIds, suggestedCategory, error, onSelect } = props;
  const { t, catalog, formatter } = useTextContext();
  const { crypto } = useDependencies();
  const myIds = useReferenceData().userAllergens.map(({ allergenId }) => allergenId);
  const [query, setQuery] = useState('');
  const name = query.trim();

  const preferredIds = new Set([...myIds, ...recentIds]);
  const suggestions = [...new Set([...preferredIds, ...commonIds])]
    .flatMap((id) => catalog.findAllergen(id) ?? [])
    .filter(({ category }) => !suggestedCategory || category === suggestedCategory);
  const matches = name ? searchAllergens(catalog.allergens, name, formatter.language) : suggestions;
  const results = [
    ...matches.filter(({ id }) => preferredIds.has(id)),
    ...matches.filter(({ id }) => !preferredIds.has(id)),
  ].slice(0, MAX_RESULT_COUNT);

  const getDetail = ({ id, category }: Allergen): string => {
    const categoryName = t(`common.categories.${category}`);
    if (myIds.includes(id)) return `${categoryName} · ${t('forms.allergenSearch.mine')}`;
    return recentIds.includes(id) ? `${categoryName} · ${t('forms.recent')}` : categoryName;
  };
  const createAllergen = (): void => {
    const newId = crypto.createUuid();
    onSelect(newId);
    router.push(createHref('/custom-allergen', { name, newId }));
  };

  return (
    <Section title={title}>
      <SearchField label={t('forms.allergenSearch.label')} value={query} error={error} onChangeText={setQuery} />
      {results.length === 0 && <AppText color="onSurfaceVariant">{t('forms.allergenSearch.noResults')}</AppText>}
      <ListCard>
        {results.map((allergen) => (
          <ListRow
            key={allergen.id}
            icon={CATEGORY_ICONS[allergen.category]}
            title={catalog.getAllergenName(allergen.id)}
            detail={getDetail(allergen)}
            trailing={null}
            onPress={() => onSelect(allergen.id)}
          />
        ))}
        {name !== '' && (
          <ListRow icon="add" title={t('forms.allergenSearch.create')} detail={name} onPress={createAllergen} />
        )}
      </ListCard>
    </Section>
  );
}
