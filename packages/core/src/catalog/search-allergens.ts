import type { Allergen, Language } from '../diary';
import { getAllergenTerms } from './allergens';
import { compareRankedItems, createTermRanker, getSearchText, NO_MATCH, rankTerms } from './search-ranking';

/** Returns the allergens whose name or synonym matches `query`, best first. An empty `query` lists all by name. */
export function searchAllergens(allergens: readonly Allergen[], query: string, language: Language): Allergen[] {
  const rankTerm = createTermRanker(query);
  return allergens
    .map((allergen) => {
      const terms = getAllergenTerms(allergen, language);
      return { allergen, rank: rankTerms(terms, rankTerm), sortKey: getSearchText(terms[0]) };
    })
    .filter(({ rank }) => rank !== NO_MATCH)
    .sort(compareRankedItems)
    .map(({ allergen }) => allergen);
}
