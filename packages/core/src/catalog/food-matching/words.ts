import { foldText, type Language } from '../../diary';
import type { Grammar } from './types';

/** A word, a number, a list separator, or the hyphen that ends a word in "gluten- und laktosefrei". */
const WORD_PATTERN = /[a-z\u00f8\u0100-\u1fff\u3040-\ud7af]+|\d+(?:[.,]\d+)?|[,;&+/()]|-(?=[ ,/])/g;
const POSSESSIVE_PATTERN = /'s\b/g;
/** "ae", "oe" and "ue" stand for umlauts, except where a compound continues with "ei" (Soja-eis). */
const UMLAUT_DIGRAPH_PATTERN = /([aou])e(?!i)/g;
/** Without the accent, "pâté" (meat) would be "pâte" (dough), and "glacé" (iced) would be "glace" (ice cream). */
const FRENCH_HOMOGRAPH_PATTERN = /\b(p[aâ]t|glac)é(?!e)/gi;
const MIN_BASE_FORM_LENGTH = 3;

/** Returns `text` in the spelling that the lexicon of `language` is indexed by. */
export function normalizeSpelling(text: string, language: Language): string {
  const distinctText = language === 'fr' ? text.replace(FRENCH_HOMOGRAPH_PATTERN, '$1ee') : text;
  const foldedText = foldText(distinctText).replace(POSSESSIVE_PATTERN, '').replace(/ -/g, ' ');
  return language === 'de' ? foldedText.replace(UMLAUT_DIGRAPH_PATTERN, '$1') : foldedText;
}

export function splitWords(normalizedText: string): string[] {
  return normalizedText.match(WORD_PATTERN) ?? [];
}

/** Returns `word`, followed by each base form that it could be an inflection of. */
export function listWordForms(word: string, grammar: Grammar): string[] {
  const baseForms = grammar.inflections
    .filter(([ending]) => word.endsWith(ending))
    .map(([ending, baseEnding]) => word.slice(0, -ending.length) + baseEnding);
  return [word, ...baseForms.filter((form) => form.length >= MIN_BASE_FORM_LENGTH)];
}
