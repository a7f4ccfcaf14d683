import { ALLERGEN_CATEGORIES, type AllergenCategory } from '@catkin/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { CATEGORY_ICONS } from '../../components/icon-names';

interface CategoryPickerProps {
  selectedCategory: AllergenCategory;
  onSelect: (category: AllergenCategory) => void;
}

export function CategoryPicker({ selectedCategory, onSelect }: CategoryPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipGroup role="radiogroup" aria-label={t('allergens.form.category')}>
      {ALLERGEN_CATEGORIES.map((category) => (
        <Chip
          key={category}
          role="radio"
          icon={CATEGORY_ICONS[category]}
          label={t(`common.categories.${category}`)}
          isSelected={category === selectedCategory}
          onPress={() => onSelect(category)}
        />
      ))}
    </ChipGroup>
  );
}
