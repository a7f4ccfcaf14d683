import { foldText, type Language } from '../diary';
import { LANGUAGE_DATA } from './food-matching/language-data';
import { listWordForms, normalizeSpelling } from './food-matching/words';

export type TermRanker = (term: string) => number;

export const NO_MATCH = Infinity;

/** Lower is better. */
export const RANKS = { exact: 0, prefix: 2, wordPrefix: 4, baseForm: 6, substring: 8, indirect: 10 };
/** Orders a synonym or brand after a display name with the same kind of match. */
export const ALIAS_PENALTY = 1;
/** A shorter query word would match inside most names. */
const MIN_SUBSTRING_LENGTH = 3;

const searchTextCache = new Map<string, string>();

export function toSearchText(text: string): string {
  return foldText(text.replace(/[-'’()/+,.]/g, ' '));
}

/** Catalogue terms are compared on every keystroke, so each is folded once. */
export function getSearchText(term: string): string {
  const searchText = searchTextCache.get(term) ?? toSearchText(term);
  searchTextCache.set(term, searchText);
  return searchText;
}

/** Returns a function that ranks one word of a query against a search text that is padded with spaces. */
function createWordRanker(word: string, language: Language): (paddedText: string) => number {
  const wordStart = ` ${word}`;
  const baseForms = listWordForms(normalizeSpelling(word, language), LANGUAGE_DATA[language].grammar);
  const paddedForms = baseForms.filter((form) => form !== word).map((form) => ` ${form} `);
  return (paddedText) => {
    if (paddedText.includes(wordStart)) return RANKS.wordPrefix;
    for (const form of paddedForms) if (paddedText.includes(form)) return RANKS.baseForm;
    return word.length >= MIN_SUBSTRING_LENGTH && paddedText.includes(word) ? RANKS.substring : NO_MATCH;
  };
}

/** Returns a function that ranks a term against `queryText`, which is a result of `toSearchText`. */
export function createTermRanker(queryText: string, language: Language): TermRanker {
  const wordRankers = queryText.split(' ').map((word) => createWordRanker(word, language));
  return (term) => {
    const text = getSearchText(term);
    if (text.startsWith(queryText)) return text === queryText ? RANKS.exact : RANKS.prefix;
    const paddedText = ` ${text} `;
    let rank = 0;
    for (const rankWord of wordRankers) {
      rank = Math.max(rank, rankWord(paddedText));
      if (rank === NO_MATCH) break;
    }
    return rank;
  };
}

/** Returns the best rank among a display name and the synonyms that follow it. */
export function rankTerms(terms: string[], rankTerm: TermRanker): number {
  return Math.min(...terms.map((term, index) => rankTerm(term) + (index === 0 ? 0 : ALIAS_PENALTY)));
}
