import type { Language, Medication } from '../diary';
import { getBrands, getMedicationTerms, type Brand } from './medications';
import {
  ALIAS_PENALTY,
  createTermRanker,
  getSearchText,
  NO_MATCH,
  RANKS,
  rankTerms,
  toSearchText,
  type TermRanker,
} from './search-ranking';
import { TRANSLATIONS } from './translations';

export interface MedicationMatch {
  medication: Medication;
  /** Set when a brand name matches the query better than the generic name does. */
  brand?: Brand;
}

interface RankedMatch extends MedicationMatch {
  rank: number;
}

/** Also matches a name that `queryText` continues with a strength or a maker, as in "Cetirizin Hexal 10 mg". */
function createNameRanker(queryText: string, language: Language): TermRanker {
  const rankTerm = createTermRanker(queryText, language);
  return (name) => (queryText.startsWith(`${getSearchText(name)} `) ? RANKS.indirect : rankTerm(name));
}

function rankMedication(medication: Medication, rankName: TermRanker, language: Language): RankedMatch {
  let best: RankedMatch = { medication, rank: rankTerms(getMedicationTerms(medication, language), rankName) };
  for (const brand of getBrands(medication)) {
    const rank = rankName(brand.name) + ALIAS_PENALTY;
    if (rank < best.rank) best = { medication, brand, rank };
  }
  if (best.rank !== NO_MATCH) return best;
  const classTerms = TRANSLATIONS[language].medicationClasses[medication.class];
  return { medication, rank: RANKS.indirect + rankTerms(classTerms, rankName) };
}

/**
 * Returns one match for each medication whose generic name, brand name or class matches `query`.
 * Those in `recentIds` come first, in that order. The others follow best first, then in the order of `medications`.
 */
export function searchMedications(
  medications: readonly Medication[],
  query: string,
  language: Language,
  recentIds: readonly string[] = [],
): MedicationMatch[] {
  const rankName = createNameRanker(toSearchText(query), language);
  const getRecencyIndex = ({ medication }: MedicationMatch): number => {
    const index = recentIds.indexOf(medication.id);
    return index === -1 ? recentIds.length : index;
  };
  return medications
    .map((medication) => rankMedication(medication, rankName, language))
    .filter(({ rank }) => rank !== NO_MATCH)
    .sort((first, second) => getRecencyIndex(first) - getRecencyIndex(second) || first.rank - second.rank)
    .map(({ medication, brand }) => ({ medication, brand }));
}
