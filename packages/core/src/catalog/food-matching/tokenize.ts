import { splitCompound } from './compounds';
import type { Lexicon } from './lexicon';
import { createTerm, type TermMatch } from './term-index';
import type { Token } from './types';
import { normalizeSpelling, splitWords } from './words';

/** Prefers more words, then the input's own language, then the exact spelling. */
function findBestMatch(words: string[], lexicon: Lexicon): TermMatch | undefined {
  let bestMatch: TermMatch | undefined;
  for (const match of lexicon.flatMap((index) => index.listMatches(words))) {
    if (match.term.role !== undefined && !match.isExact) continue;
    if (!bestMatch || match.term.words.length > bestMatch.term.words.length) bestMatch = match;
  }
  return bestMatch;
}

/** Splits `product` into its longest known terms. An unknown word becomes a token without allergens. */
export function tokenizeProduct(product: string, lexicon: Lexicon): Token[] {
  const { language } = lexicon[0];
  const words = splitWords(normalizeSpelling(product, language));
  const tokens: Token[] = [];
  let wordIndex = 0;
  while (wordIndex < words.length) {
    const match = findBestMatch(words.slice(wordIndex), lexicon);
    if (match) {
      tokens.push({ ...match, wordIndex });
    } else {
      const parts = splitCompound(words[wordIndex], lexicon);
      const terms = parts.length > 0 ? parts : [createTerm([words[wordIndex]], language)];
      for (const term of terms) tokens.push({ term, wordIndex, isExact: true });
    }
    wordIndex += match?.term.words.length ?? 1;
  }
  return tokens;
}
