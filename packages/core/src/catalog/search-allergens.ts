import type { Allergen, Language } from '../diary';
import { getAllergenName, getAllergenTerms } from './allergens';
import { createTermRanker, getSearchText, NO_MATCH, rankTerms, toSearchText } from './search-ranking';

/** "Allergy" or "intolerance" in any of the languages, with the preposition and article after it. */
const CONDITION_PATTERN =
  /(?:all?erg(?:y|ie|ia|ic|ique)|intoleran(?:ce|z|cia)|unvertraglichkeit)(?: (?:to|gegen|aux?|al?|l[aeo]?s?)\b)*/;

function sortByName(allergens: readonly Allergen[], language: Language): Allergen[] {
  return allergens
    .map((allergen) => ({ allergen, sortKey: getSearchText(getAllergenName(allergen, language)) }))
    .sort((first, second) => Number(first.sortKey > second.sortKey) - Number(first.sortKey < second.sortKey))
    .map(({ allergen }) => allergen);
}

function listMatches(allergens: readonly Allergen[], queryText: string, language: Language): Allergen[] {
  const rankTerm = createTermRanker(queryText, language);
  return allergens
    .map((allergen) => ({ allergen, rank: rankTerms(getAllergenTerms(allergen, language), rankTerm) }))
    .filter(({ rank }) => rank !== NO_MATCH)
    .sort((first, second) => first.rank - second.rank)
    .map(({ allergen }) => allergen);
}

/**
 * Returns the allergens whose name or synonym matches `query`, best first and otherwise in the order of `allergens`.
 * An empty `query` lists all by name.
 */
export function searchAllergens(allergens: readonly Allergen[], query: string, language: Language): Allergen[] {
  const queryText = toSearchText(query);
  if (queryText === '') return sortByName(allergens, language);
  const matches = listMatches(allergens, queryText, language);
  const subject = queryText.replace(CONDITION_PATTERN, '').trim();
  const hasCondition = subject !== '' && subject !== queryText;
  return matches.length === 0 && hasCondition ? listMatches(allergens, subject, language) : matches;
}
