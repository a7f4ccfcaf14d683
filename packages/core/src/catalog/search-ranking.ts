import { foldText } from '../diary';

export const NO_MATCH = Infinity;

/** Lower is better. */
const RANKS = { exact: 0, prefix: 2, wordPrefix: 4, substring: 6 };
/** Places a synonym or brand after a display name with the same kind of match. */
export const ALIAS_PENALTY = 1;
/** A shorter query word would match inside most names. */
const MIN_SUBSTRING_LENGTH = 3;

const searchTextCache = new Map<string, string>();

function toSearchText(text: string): string {
  return foldText(text.replace(/[-'’()/+,.]/g, ' '));
}

/** Catalogue terms are compared on every keystroke, so each is folded once. */
export function getSearchText(term: string): string {
  const searchText = searchTextCache.get(term) ?? toSearchText(term);
  searchTextCache.set(term, searchText);
  return searchText;
}

/** Returns a function that ranks a term against `query`. Every term matches an empty `query` equally. */
export function createTermRanker(query: string): (term: string) => number {
  const queryText = toSearchText(query);
  const queryWords = queryText.split(' ');

  return (term) => {
    const text = getSearchText(term);
    if (text.startsWith(queryText)) return text === queryText ? RANKS.exact : RANKS.prefix;
    let rank = RANKS.wordPrefix;
    for (const word of queryWords) {
      if (!text.includes(word)) return NO_MATCH;
      if (text.startsWith(word) || text.includes(` ${word}`)) continue;
      if (word.length < MIN_SUBSTRING_LENGTH) return NO_MATCH;
      rank = RANKS.substring;
    }
    return rank;
  };
}

/** Returns the best rank among a display name and the synonyms that follow it. */
export function rankTerms(terms: string[], rankTerm: (term: string) => number): number {
  return Math.min(...terms.map((term, index) => rankTerm(term) + (index === 0 ? 0 : ALIAS_PENALTY)));
}

interface RankedItem {
  rank: number;
  /** Search text of the display name. */
  sortKey: string;
}

export function compareRankedItems(first: RankedItem, second: RankedItem): number {
  if (first.rank !== second.rank) return first.rank - second.rank;
  if (first.sortKey === second.sortKey) return 0;
  return first.sortKey < second.sortKey ? -1 : 1;
}
