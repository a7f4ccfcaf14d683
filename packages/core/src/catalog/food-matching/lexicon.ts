import type { Allergen, Language } from '../../diary';
import { LANGUAGE_DATA } from './language-data';
import rules from './lexicon/rules.json';
import { TermIndex } from './term-index';
import type { WordRole } from './types';
import { listWordForms, normalizeSpelling, splitWords } from './words';

/** The indexes that a product name is looked up in. The first has priority, and its language is the input's. */
export type Lexicon = TermIndex[];

const EXCLUDED_IDS_BY_DIET: Record<string, string[]> = rules.excludedIdsByDiet;

// Built on first use, so that the app's start does not pay for them.
const catalogLexicons = new Map<Language, Lexicon>();
const grammarLexicons = new Map<Language, Lexicon>();

/** English doubles as the international lexicon: it holds the loan words that all four languages share. */
function listSourceLanguages(language: Language): Language[] {
  return language === 'en' ? ['en'] : [language, 'en'];
}

function buildGrammarIndex(language: Language, inputLanguage: Language): TermIndex {
  const { grammar, falseFriends } = LANGUAGE_DATA[language];
  const index = new TermIndex(language, inputLanguage);
  for (const [role, words] of Object.entries(grammar.roles)) index.addTerms(words, { role: role as WordRole });
  index.addTerms(falseFriends, {});
  return index;
}

function buildCatalogIndex(language: Language, inputLanguage: Language): TermIndex {
  const { grammar, keywords, dishes } = LANGUAGE_DATA[language];
  const index = buildGrammarIndex(language, inputLanguage);
  for (const [diet, words] of Object.entries(grammar.diets)) {
    index.addTerms(words, { excludedIds: EXCLUDED_IDS_BY_DIET[diet] });
  }
  for (const [allergenId, words] of Object.entries(keywords)) {
    index.addTerms(words, { allergenIds: [allergenId], isIngredient: true });
  }
  for (const { terms, ...properties } of dishes) index.addTerms(terms, properties);
  return index;
}

function getCachedLexicon(
  cache: Map<Language, Lexicon>,
  language: Language,
  buildIndex: (language: Language, inputLanguage: Language) => TermIndex,
): Lexicon {
  const lexicon = cache.get(language) ?? listSourceLanguages(language).map((source) => buildIndex(source, language));
  cache.set(language, lexicon);
  return lexicon;
}

export function getCatalogLexicon(language: Language): Lexicon {
  return getCachedLexicon(catalogLexicons, language, buildCatalogIndex);
}

/** Returns the foods that `name` lists, without remarks: "Lamb / mutton (roast)" names lamb and mutton. */
function splitName(name: string): string[] {
  return name.replace(/\(.*?\)/g, '').split(/[,;/]/);
}

/** Returns `name` and its singular forms, since people name an allergen "Blueberries" and a meal "blueberry pie". */
function listNameForms(name: string, language: Language): string[] {
  const words = splitWords(normalizeSpelling(name, language));
  const { grammar } = LANGUAGE_DATA[language];
  return words.flatMap((word, wordIndex) =>
    listWordForms(word, grammar).map((form) =>
      words.map((other, index) => (index === wordIndex ? form : other)).join(' '),
    ),
  );
}

/** Leaves the catalogue's foods out, so that a custom "vanilla" is also found within "vanilla slice". */
export function buildCustomLexicon(language: Language, customAllergens: Allergen[]): Lexicon {
  const index = new TermIndex(language, language);
  for (const { id, customName = '', keywords } of customAllergens) {
    const forms = [...splitName(customName), ...keywords].flatMap((name) => listNameForms(name, language));
    index.addTerms(forms, { allergenIds: [id], isIngredient: true });
  }
  return [index, ...getCachedLexicon(grammarLexicons, language, buildGrammarIndex)];
}
