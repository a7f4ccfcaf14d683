import { findNegations, type Negation } from './negations';
import type { Exclusions, Token } from './types';

function isSeparator({ term }: Token): boolean {
  return term.role === 'and' || term.role === 'or' || term.role === 'with';
}

function hasAllergens({ term }: Token): boolean {
  return term.allergenIds.length > 0;
}

/** Returns the tokens before the first separator. */
function takeClause(tokens: Token[]): Token[] {
  const separatorIndex = tokens.findIndex(isSeparator);
  return separatorIndex === -1 ? tokens : tokens.slice(0, separatorIndex);
}

/** Returns the tokens that a negation describes. Both lists run outwards from the negation. */
function findScope(negation: Negation, tokensBefore: Token[], tokensAfter: Token[]): Token[] {
  const clauseBefore = takeClause(tokensBefore);
  const clauseAfter = takeClause(tokensAfter);
  // "Toast with gluten-free sausages": an attribute describes only its own clause.
  if (clauseAfter.some(hasAllergens)) return [...clauseBefore, ...clauseAfter];
  // "Pizza, gluten-free": a clause without a food of its own describes all that precedes it.
  if (clauseBefore.length === 0) return clauseAfter.length === 0 ? tokensBefore : [];
  // "Pasta con tomate sin gluten": a final negation also describes the dish before "with".
  const withIndex = tokensBefore.findIndex(({ term }) => term.role === 'with');
  const reachesMainDish = negation.canReachMainDish && withIndex !== -1;
  return reachesMainDish ? [...clauseBefore, ...takeClause(tokensBefore.slice(withIndex + 1))] : clauseBefore;
}

/** Returns the tokens that are not negated themselves, and the allergens that negations rule out for them. */
export function applyNegations(tokens: Token[]): { affirmedTokens: Token[]; exclusions: Exclusions } {
  const negations = findNegations(tokens);
  const negatedTokens = new Set(negations.flatMap(({ start, end }) => tokens.slice(start, end)));
  const isAffirmed = (token: Token): boolean => !negatedTokens.has(token);
  const exclusions: Exclusions = new Map();
  for (const negation of negations) {
    const tokensBefore = tokens.slice(0, negation.start).filter(isAffirmed).reverse();
    const tokensAfter = tokens.slice(negation.end).filter(isAffirmed);
    for (const token of findScope(negation, tokensBefore, tokensAfter)) {
      exclusions.set(token, [...(exclusions.get(token) ?? []), ...negation.excludedIds]);
    }
  }
  return { affirmedTokens: tokens.filter(isAffirmed), exclusions };
}
