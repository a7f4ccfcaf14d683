import { searchAllergens, type Allergen, type AllergenCategory, type Language } from '@catkin/core';

export interface AllergenFilter {
  query: string;
  /** `undefined` shows every category. */
  category?: AllergenCategory;
  isMineOnly: boolean;
}

export const EMPTY_FILTER: AllergenFilter = { query: '', isMineOnly: false };

interface FilterResult {
  allergens: Allergen[];
  /** Whether the query alone, without the category and the toggle, matches anything. */
  hasQueryMatches: boolean;
}

export function applyFilter(
  allergens: Allergen[],
  filter: AllergenFilter,
  myIds: Set<string>,
  language: Language,
): FilterResult {
  const queryMatches = searchAllergens(allergens, filter.query, language);
  return {
    allergens: queryMatches
      .filter(({ category }) => !filter.category || category === filter.category)
      .filter(({ id }) => !filter.isMineOnly || myIds.has(id)),
    hasQueryMatches: queryMatches.length > 0,
  };
}
