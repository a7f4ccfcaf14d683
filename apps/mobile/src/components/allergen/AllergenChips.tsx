import type { Allergen } from '@catkin/core';
import type { ReactElement } from 'react';
import { useTextContext } from '../../hooks/use-text-context';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';

interface AllergenChipsProps {
  allergens: Allergen[];
  isScrollable?: boolean;
  onSelect: (allergen: Allergen) => void;
}

export function AllergenChips({ allergens, isScrollable, onSelect }: AllergenChipsProps): ReactElement {
  const { catalog } = useTextContext();
  return (
    <ChipGroup isScrollable={isScrollable}>
      {allergens.map((allergen) => (
        <Chip
          key={allergen.id}
          label={catalog.getAllergenName(allergen.id)}
          trailingIcon="chevron-forward"
          onPress={() => onSelect(allergen)}
        />
      ))}
    </ChipGroup>
  );
}
