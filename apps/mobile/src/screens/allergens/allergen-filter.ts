import { searchAllergens, type Allergen, type AllergenCategory, type Language } from '@catkin/core';

export interface AllergenFilter {
  query: string;
  /** `undefined` shows every category. */
  category?: AllergenCategory;
  isMineOnly: boolean;
}

export type EmptyCause = 'query' | 'noneMine' | 'filters';

interface FilterResult {
  allergens: Allergen[];
  /** Why `allergens` is empty, when it is. */
  emptyCause: EmptyCause;
}

export function applyFilter(
  allergens: Allergen[],
  filter: AllergenFilter,
  myIds: Set<string>,
  language: Language,
): FilterResult {
  const queryMatches = searchAllergens(allergens, filter.query, language);
  if (queryMatches.length === 0) return { allergens: [], emptyCause: 'query' };
  return {
    allergens: queryMatches
      .filter(({ category }) => !filter.category || category === filter.category)
      .filter(({ id }) => !filter.isMineOnly || myIds.has(id)),
    emptyCause: filter.isMineOnly && myIds.size === 0 ? 'noneMine' : 'filters',
  };
}
