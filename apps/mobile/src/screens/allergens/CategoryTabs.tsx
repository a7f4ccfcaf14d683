import { ALLERGEN_CATEGORIES, type AllergenCategory } from '@catkin/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { CATEGORY_ICONS } from '../../components/icon-names';

interface CategoryTabsProps {
  /** `undefined` selects the first tab, which holds every category. */
  selectedCategory?: AllergenCategory;
  onSelect: (category?: AllergenCategory) => void;
}

export function CategoryTabs({ selectedCategory, onSelect }: CategoryTabsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipGroup isScrollable role="tablist" aria-label={t('allergens.list.categories')}>
      {[undefined, ...ALLERGEN_CATEGORIES].map((category) => (
        <Chip
          key={category ?? 'all'}
          role="tab"
          aria-selected={category === selectedCategory}
          isSelected={category === selectedCategory}
          icon={category && CATEGORY_ICONS[category]}
          label={category ? t(`common.categories.${category}`) : t('allergens.list.all')}
          onPress={() => onSelect(category)}
        />
      ))}
    </ChipGroup>
  );
}
