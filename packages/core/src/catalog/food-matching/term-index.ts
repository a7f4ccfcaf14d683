import type { Language } from '../../diary';
import { LANGUAGE_DATA } from './language-data';
import type { Grammar, Term } from './types';
import { listWordForms, normalizeSpelling, splitWords } from './words';

export type TermProperties = Partial<Omit<Term, 'words' | 'language'>>;

export interface TermMatch {
  term: Term;
  isExact: boolean;
}

export function createTerm(words: string[], language: Language): Term {
  return { words, language, allergenIds: [], tags: [], isIngredient: false };
}

/** Terms of one language, indexed by their first word. */
export class TermIndex {
  readonly grammar: Grammar;
  private readonly termsByFirstWord = new Map<string, Term[]>();

  /** `language` defines the terms. `inputLanguage` is that of the product names, and decides the spelling. */
  constructor(
    readonly language: Language,
    private readonly inputLanguage: Language,
  ) {
    this.grammar = LANGUAGE_DATA[language].grammar;
  }

  /** Adds each of `texts`. A term that is added again accumulates its allergens and tags. */
  addTerms(texts: string[], { allergenIds = [], tags = [], ...otherProperties }: TermProperties): void {
    // One call for the whole list is several times faster than one call per term.
    for (const text of normalizeSpelling(texts.join('|'), this.inputLanguage).split('|')) {
      const words = splitWords(text);
      if (words.length === 0) continue;
      const term = this.getOrCreateTerm(words);
      term.allergenIds.push(...allergenIds);
      term.tags.push(...tags);
      Object.assign(term, otherProperties);
    }
  }

  /** Returns the single-word term that is spelled exactly like `word`. */
  findWord(word: string): Term | undefined {
    return this.termsByFirstWord.get(word)?.find((term) => term.words.length === 1);
  }

  /** Returns every term that `words` starts with, allowing for inflection. */
  listMatches(words: string[]): TermMatch[] {
    return listWordForms(words[0], this.grammar)
      .flatMap((form) => this.termsByFirstWord.get(form) ?? [])
      .filter((term) => term.words.every((word, index) => this.isFormOf(words[index], word)))
      .map((term) => ({ term, isExact: term.words.every((word, index) => words[index] === word) }));
  }

  private isFormOf(word: string | undefined, baseForm: string): boolean {
    return word !== undefined && listWordForms(word, this.grammar).includes(baseForm);
  }

  private getOrCreateTerm(words: string[]): Term {
    const terms = this.termsByFirstWord.get(words[0]) ?? [];
    const existingTerm = terms.find(
      (term) => term.words.length === words.length && term.words.every((word, index) => word === words[index]),
    );
    if (existingTerm) return existingTerm;
    const term = createTerm(words, this.language);
    this.termsByFirstWord.set(words[0], [...terms, term]);
    return term;
  }
}
