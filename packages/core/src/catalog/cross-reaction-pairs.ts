import crossReactions from './data/cross-reactions.json';

interface CrossReactionDefinition {
  reason: string;
  allergens: string[];
  /** Each of `allergens` pairs with each of `partners`. Without `partners`, they pair with each other. */
  partners?: string[];
}

const DEFINITIONS: CrossReactionDefinition[] = crossReactions;

/** Maps both ids of every pair to a reason id. A pair listed twice keeps its first reason. */
function indexPairs(): Map<string, Map<string, string>> {
  const pairs = new Map<string, Map<string, string>>();

  function addPartner(allergenId: string, partnerId: string, reasonId: string): void {
    const reasonIds = pairs.get(allergenId) ?? new Map<string, string>();
    if (!reasonIds.has(partnerId)) reasonIds.set(partnerId, reasonId);
    pairs.set(allergenId, reasonIds);
  }

  for (const { reason, allergens, partners = allergens } of DEFINITIONS) {
    for (const allergenId of allergens) {
      for (const partnerId of partners) {
        if (partnerId === allergenId) continue;
        addPartner(allergenId, partnerId, reason);
        addPartner(partnerId, allergenId, reason);
      }
    }
  }
  return pairs;
}

const PAIRS = indexPairs();

/** Returns the reason id for each allergen id that cross-reacts with `allergenId`. */
export function getCrossReactionReasonIds(allergenId: string): ReadonlyMap<string, string> {
  return PAIRS.get(allergenId) ?? new Map();
}
