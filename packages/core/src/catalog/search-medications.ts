import type { Language, Medication } from '../diary';
import { getBrands, getMedicationTerms, type Brand } from './medications';
import {
  ALIAS_PENALTY,
  compareRankedItems,
  createTermRanker,
  getSearchText,
  NO_MATCH,
  rankTerms,
} from './search-ranking';

export interface MedicationMatch {
  medication: Medication;
  /** Set when a brand name matches the query better than the generic name does. */
  brand?: Brand;
}

interface RankedMatch extends MedicationMatch {
  rank: number;
  sortKey: string;
}

function rankMedication(medication: Medication, rankTerm: (term: string) => number, language: Language): RankedMatch {
  const terms = getMedicationTerms(medication, language);
  let best: RankedMatch = { medication, rank: rankTerms(terms, rankTerm), sortKey: getSearchText(terms[0]) };
  for (const brand of getBrands(medication)) {
    const rank = rankTerm(brand.name) + ALIAS_PENALTY;
    if (rank < best.rank) best = { ...best, brand, rank };
  }
  return best;
}

/**
 * Returns one match for each medication whose generic or brand name matches `query`.
 * Those in `recentIds` come first, in that order, and the others follow best first.
 */
export function searchMedications(
  medications: readonly Medication[],
  query: string,
  language: Language,
  recentIds: readonly string[] = [],
): MedicationMatch[] {
  const rankTerm = createTermRanker(query);
  const getRecencyIndex = ({ medication }: MedicationMatch): number => {
    const index = recentIds.indexOf(medication.id);
    return index === -1 ? recentIds.length : index;
  };
  return medications
    .map((medication) => rankMedication(medication, rankTerm, language))
    .filter(({ rank }) => rank !== NO_MATCH)
    .sort((first, second) => getRecencyIndex(first) - getRecencyIndex(second) || compareRankedItems(first, second))
    .map(({ medication, brand }) => ({ medication, brand }));
}
