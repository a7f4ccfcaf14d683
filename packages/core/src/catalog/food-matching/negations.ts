import rules from './lexicon/rules.json';
import type { Token } from './types';

/** A stretch of tokens that rules allergens out: "without egg or milk", "gluten-free", "vegan". */
export interface Negation {
  start: number;
  /** Exclusive. */
  end: number;
  excludedIds: string[];
  /** True if it may describe the dish before "with", as in "pasta with tomato, no cheese". */
  canReachMainDish: boolean;
}

const MEMBER_IDS_BY_GROUP = new Map(Object.entries(rules.memberIdsByGroup));

function hasRole(token: Token | undefined, ...roles: string[]): boolean {
  return roles.includes(token?.term.role ?? '');
}

/** Leaving out a side such as cream, or a whole dish, says nothing about the allergens of the rest. */
function listExcludedIds(negatedTokens: Token[]): string[] {
  return negatedTokens
    .filter(({ term }) => term.isIngredient && !term.tags.includes('side'))
    .flatMap(({ term }) => term.allergenIds)
    .flatMap((id) => [id, ...(MEMBER_IDS_BY_GROUP.get(id) ?? [])]);
}

/** Returns the index after the food at `start`, with its compound parts and its "de …" complement. */
function findFoodEnd(tokens: Token[], start: number): number {
  let index = start;
  while (hasRole(tokens[index], 'filler', 'of')) index++;
  if (index >= tokens.length || tokens[index].term.role !== undefined) return index;
  const { wordIndex } = tokens[index];
  while (tokens[index]?.wordIndex === wordIndex) index++;
  return hasRole(tokens[index], 'of') ? findFoodEnd(tokens, index) : index;
}

function isLabelWord({ term }: Token): boolean {
  return term.tags.includes('label');
}

/** Tells "ohne Ei und Käse", which continues the list, from "sans gluten et fromage" or "no sugar and a bun". */
function continuesList(tokens: Token[], separatorIndex: number): boolean {
  if (hasRole(tokens[separatorIndex], 'or')) return true;
  if (!hasRole(tokens[separatorIndex], 'and')) return false;
  const foodEnd = findFoodEnd(tokens, separatorIndex + 1);
  const food = tokens[foodEnd - 1];
  const endsListItem = foodEnd === tokens.length || hasRole(tokens[foodEnd], 'and', 'or');
  if (food.term.role !== undefined || !endsListItem) return false;
  const previousFood = tokens[separatorIndex - 1];
  if (previousFood.term.tags.includes('constituent')) return isLabelWord(food);
  return !food.term.tags.includes('bread') && (food.term.isIngredient || food.term.allergenIds.length === 0);
}

function parseWithout(tokens: Token[], start: number): Negation {
  let end = findFoodEnd(tokens, start + 1);
  while (continuesList(tokens, end)) end = findFoodEnd(tokens, end + 1);
  return { start, end, excludedIds: listExcludedIds(tokens.slice(start, end)), canReachMainDish: true };
}

/** Tells "egg and dairy free" and "ei- und milchfrei" from "eggs and dairy-free toast". */
function sharesFreeSuffix(tokens: Token[], separatorIndex: number): boolean {
  const food = tokens[separatorIndex - 1];
  if (!food) return false;
  if (hasRole(tokens[separatorIndex], 'suspendedHyphen')) return true;
  const isSingularLabel = food.isExact && isLabelWord(food) && food.term.language === 'en';
  return isSingularLabel && hasRole(tokens[separatorIndex], 'and', 'or');
}

function parseFree(tokens: Token[], freeIndex: number): Negation {
  let start = Math.max(0, freeIndex - 1);
  while (sharesFreeSuffix(tokens, start - 1)) start -= 2;
  const end = freeIndex + 1;
  return { start, end, excludedIds: listExcludedIds(tokens.slice(start, end)), canReachMainDish: true };
}

export function findNegations(tokens: Token[]): Negation[] {
  return tokens.flatMap(({ term }, index) => {
    if (term.role === 'without') return [parseWithout(tokens, index)];
    if (term.role === 'free') return [parseFree(tokens, index)];
    if (term.excludedIds)
      return [{ start: index, end: index + 1, excludedIds: term.excludedIds, canReachMainDish: false }];
    return [];
  });
}
