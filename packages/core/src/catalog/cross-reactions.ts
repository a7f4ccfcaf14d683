import type { Allergen, Language } from '../diary';
import { ALLERGENS } from './allergens';
import { getCrossReactionReasonIds } from './cross-reaction-pairs';
import { TRANSLATIONS } from './translations';

export interface CrossReactionGroup {
  /** Translated sentence that names the shared protein or substance class. */
  reason: string;
  allergens: Allergen[];
}

/** Returns the catalogue's cross-reactions of `allergen`, grouped by reason. A custom allergen has none. */
export function getCrossReactions(allergen: Allergen, language: Language): CrossReactionGroup[] {
  const reasonIds = getCrossReactionReasonIds(allergen.id);
  return [...new Set(reasonIds.values())].map((reasonId) => ({
    reason: TRANSLATIONS[language].crossReactionReasons[reasonId],
    allergens: ALLERGENS.filter((partner) => reasonIds.get(partner.id) === reasonId),
  }));
}
