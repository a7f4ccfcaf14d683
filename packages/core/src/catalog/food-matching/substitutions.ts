import type { Language } from '../../diary';
import { LANGUAGE_DATA } from './language-data';
import rules from './lexicon/rules.json';
import type { Exclusions, Term, Token } from './types';

/** A class of foods whose usual base can be replaced by naming another, as in "oat milk" or "rice noodles". */
interface Substitution {
  tag: string;
  replacedIds: string[];
  /** The allergen ids and tags of the modifiers that replace the base. */
  substitutes: string[];
  /** The classes that are made from this one: a latte "with oat milk" has no cow's milk either. */
  dependentTags?: string[];
}

const SUBSTITUTIONS: Substitution[] = rules.substitutions;

function listModifiers(tokens: Token[], index: number, language: Language): Token[] {
  const modifiers: (Token | undefined)[] = [];
  if (!LANGUAGE_DATA[tokens[index].term.language].grammar.hasTrailingModifiers) modifiers.push(tokens[index - 1]);
  if (tokens[index + 1]?.term.role === 'of') modifiers.push(tokens[index + 2]);
  else if (LANGUAGE_DATA[language].grammar.hasTrailingModifiers) modifiers.push(tokens[index + 1]);
  return modifiers.filter((token) => token !== undefined);
}

function isSubstitute(term: Term, { substitutes }: Substitution): boolean {
  const classes = term.isIngredient ? [...term.allergenIds, ...term.tags] : term.tags;
  return classes.some((name) => substitutes.includes(name));
}

/** Returns `negatedIds` extended by the allergens that a substitute replaces. */
export function applySubstitutions(tokens: Token[], negatedIds: Exclusions, language: Language): Exclusions {
  const exclusions = new Map(negatedIds);
  for (const substitution of SUBSTITUTIONS) {
    const { tag, replacedIds, dependentTags = [] } = substitution;
    const replacedTokens = tokens.filter(
      (token, index) =>
        token.term.tags.includes(tag) &&
        (negatedIds.get(token)?.includes(replacedIds[0]) ||
          listModifiers(tokens, index, language).some(({ term }) => isSubstitute(term, substitution))),
    );
    if (replacedTokens.length === 0) continue;
    const dependentTokens = tokens.filter(({ term }) => term.tags.some((name) => dependentTags.includes(name)));
    for (const token of [...replacedTokens, ...dependentTokens]) {
      exclusions.set(token, [...(exclusions.get(token) ?? []), ...replacedIds]);
    }
  }
  return exclusions;
}
