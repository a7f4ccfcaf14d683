import type { Lexicon } from './lexicon';
import type { Term } from './types';

interface Part {
  term: Term;
  start: number;
  end: number;
}

interface Segmentation {
  parts: Part[];
  score: number;
}

const MAX_PART_LENGTH = 24;
/** A part up to this long occurs inside many words by chance, as "ei" does in "Brei". */
const SHORT_PART_LENGTH = 3;
const MIN_LOAN_WORD_LENGTH = 5;
/** Less than one letter, so that fewer parts win only among segmentations that cover as many letters. */
const PART_PENALTY = 0.4;

function findPartTerm(text: string, lexicon: Lexicon): Term | undefined {
  for (const index of lexicon) {
    if (index.language !== lexicon[0].language && text.length < MIN_LOAN_WORD_LENGTH) continue;
    const term = index.findWord(text);
    if (term && (term.role === undefined || term.role === 'free')) return term;
  }
  return undefined;
}

/** Returns the non-overlapping terms that cover the most letters of `word`, by dynamic programming. */
function segmentWord(word: string, lexicon: Lexicon): Part[] {
  const bestByEnd: Segmentation[] = [{ parts: [], score: 0 }];
  for (let end = 1; end <= word.length; end++) {
    bestByEnd[end] = bestByEnd[end - 1];
    for (let start = Math.max(0, end - MAX_PART_LENGTH); start < end - 1; start++) {
      const term = findPartTerm(word.slice(start, end), lexicon);
      const score = bestByEnd[start].score + (end - start) - PART_PENALTY;
      if (term && score > bestByEnd[end].score) {
        bestByEnd[end] = { parts: [...bestByEnd[start].parts, { term, start, end }], score };
      }
    }
  }
  return bestByEnd[word.length].parts;
}

/** Returns the terms that `word` is a compound of, in order. */
export function splitCompound(word: string, lexicon: Lexicon): Term[] {
  const { linkingElements } = lexicon[0].grammar;
  const parts = segmentWord(word, lexicon);
  const getGapBefore = (index: number): string => word.slice(parts[index - 1]?.end ?? 0, parts[index]?.start);

  // Without free compounding, a word is split only if nothing but a plural "s" is left over.
  if (linkingElements.length === 0) {
    const isCovered = parts.every((_, index) => getGapBefore(index) === '') && /^s?$/.test(getGapBefore(parts.length));
    return isCovered ? parts.map((part) => part.term) : [];
  }

  const isBoundary = (gap: string): boolean => gap === '' || linkingElements.includes(gap);
  return parts
    .filter(({ start, end }, index) => {
      const startsAtBoundary = start === 0 || (index > 0 && isBoundary(getGapBefore(index)));
      const gapAfter = getGapBefore(index + 1);
      return end - start <= SHORT_PART_LENGTH
        ? startsAtBoundary && gapAfter === ''
        : startsAtBoundary || isBoundary(gapAfter);
    })
    .map((part) => part.term);
}
