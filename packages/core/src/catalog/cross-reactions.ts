import type { Allergen, Language } from '../diary';
import { ALLERGENS } from './allergens';
import { getCrossReactionReasonIds } from './cross-reaction-pairs';
import { TRANSLATIONS } from './translations';

export interface CrossReactionGroup {
  /** Translated sentence that names the shared protein or substance class. */
  reason: string;
  allergens: Allergen[];
}

/** Returns the cross-reactions of `allergen`, grouped by reason and in the data's order. A custom allergen has none. */
export function getCrossReactions(allergen: Allergen, language: Language): CrossReactionGroup[] {
  const reasonIds = getCrossReactionReasonIds(allergen.id);
  const partners = [...reasonIds.keys()].flatMap((partnerId) => ALLERGENS.find(({ id }) => id === partnerId) ?? []);
  return [...new Set(reasonIds.values())].map((reasonId) => ({
    reason: TRANSLATIONS[language].crossReactionReasons[reasonId],
    allergens: partners.filter(({ id }) => reasonIds.get(id) === reasonId),
  }));
}
