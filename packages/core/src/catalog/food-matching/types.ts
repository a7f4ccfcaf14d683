import type { Language } from '../../diary';

/** The grammatical function of a word that names no food. */
export type WordRole =
  /** Negates the food after it: "without", "ohne". */
  | 'without'
  /** Negates the food before it: "-free", "-frei". */
  | 'free'
  /** Starts another dish, or continues a list of negated ingredients. */
  | 'and'
  /** Always continues a list of negated ingredients: "or", "ni". */
  | 'or'
  | 'with'
  /** Links a food to the ingredient that it is made from: "lait de coco". */
  | 'of'
  /** Stands between a negation and its food: "no added". */
  | 'filler'
  /** Joins words that share one "-free": "gluten- und laktosefrei". */
  | 'suspendedHyphen';

/** A word or a fixed phrase of the lexicon. */
export interface Term {
  words: string[];
  /** The language whose lexicon defines the term. */
  language: Language;
  allergenIds: string[];
  /** Classes that the rules refer to, such as `bread` or `plant`. */
  tags: string[];
  /** True for an allergen's keyword, false for a dish that usually contains the allergen. */
  isIngredient: boolean;
  role?: WordRole;
  /** The allergens that a diet word such as "vegan" rules out. */
  excludedIds?: string[];
}

/** One occurrence of a term, or of an unknown word, in a product name. */
export interface Token {
  term: Term;
  /** Shared by the parts of a compound. */
  wordIndex: number;
  /** False if the term was found by removing a plural ending. */
  isExact: boolean;
}

/** The allergens that negations and substitutions have ruled out, by token. */
export type Exclusions = Map<Token, string[]>;

export interface Grammar {
  /** Pairs of an inflected ending and the ending of its base form. */
  inflections: string[][];
  /** The letters that may follow a part of a compound. Empty unless the language compounds freely. */
  linkingElements: string[];
  /** True where the modifier follows its noun ("lait de soja"), false where it precedes it ("soy milk"). */
  hasTrailingModifiers: boolean;
  roles: Partial<Record<WordRole, string[]>>;
  /** Words by diet. `rules.json` lists the allergens that each diet excludes. */
  diets: Record<string, string[]>;
}

export interface FoodGroup {
  allergenIds?: string[];
  tags?: string[];
  terms: string[];
}

export interface LanguageData {
  grammar: Grammar;
  keywords: Record<string, string[]>;
  dishes: FoodGroup[];
  /** Terms that contain the name of a food without containing that food. */
  falseFriends: string[];
}
