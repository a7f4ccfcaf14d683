import { LIMITS, type Allergen, type Language } from '../../diary';
import { buildCustomLexicon, getCatalogLexicon, type Lexicon } from './lexicon';
import rules from './lexicon/rules.json';
import { applyNegations } from './negation-scope';
import { applySubstitutions } from './substitutions';
import { tokenizeProduct } from './tokenize';
import type { Term } from './types';

const IMPLIED_IDS = new Map(Object.entries(rules.impliedIds));

function listAllergenIds(term: Term, excludedIds: string[] = []): string[] {
  const isPresent = (id: string): boolean => !excludedIds.includes(id);
  return term.allergenIds
    .filter(isPresent)
    .flatMap((id) => [id, ...(IMPLIED_IDS.get(id) ?? [])])
    .filter((id) => isPresent(id) && !(id === 'lactose' && term.tags.includes('low-lactose')));
}

function matchAllergenIds(product: string, lexicon: Lexicon): string[] {
  const { affirmedTokens, exclusions: negatedIds } = applyNegations(tokenizeProduct(product, lexicon));
  const exclusions = applySubstitutions(affirmedTokens, negatedIds, lexicon[0].language);
  return affirmedTokens.flatMap((token) => listAllergenIds(token.term, exclusions.get(token)));
}

/**
 * Returns the ids of the allergens that a food named `product` usually contains, in order of mention, followed by
 * the matching `customAllergens`. Text past the product length limit is ignored.
 */
export function suggestAllergenIds(product: string, language: Language, customAllergens: Allergen[] = []): string[] {
  const text = Array.from(product).slice(0, LIMITS.productLength).join('');
  const lexicons = [getCatalogLexicon(language)];
  if (customAllergens.length > 0) lexicons.push(buildCustomLexicon(language, customAllergens));
  return [...new Set(lexicons.flatMap((lexicon) => matchAllergenIds(text, lexicon)))];
}
