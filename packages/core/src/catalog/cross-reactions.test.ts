import { describe, expect, it } from 'vitest';
import { ALLERGENS } from './allergens';
import { getCrossReactions } from './cross-reactions';
import crossReactions from './data/cross-reactions.json';
import { createCustomAllergen, getCatalogAllergen } from './fixtures/allergens';

const directedPairs = ALLERGENS.flatMap(({ id, crossReactIds }) => crossReactIds.map((partnerId) => [id, partnerId]));

function getReason(allergenId: string, partnerId: string) {
  const groups = getCrossReactions(getCatalogAllergen(allergenId), 'en');
  return groups.find(({ allergens }) => allergens.some(({ id }) => id === partnerId))?.reason;
}

describe('cross-reaction data', () => {
  it('holds at least 150 pairs', () => {
    expect(directedPairs.length / 2).toBeGreaterThanOrEqual(150);
  });

  it('names only catalogue ids', () => {
    const ids = crossReactions.flatMap(({ allergens, partners = [] }) => [...allergens, ...partners]);
    expect(ALLERGENS.map(({ id }) => id)).toEqual(expect.arrayContaining(ids));
  });

  it('is symmetric', () => {
    expect(
      directedPairs.filter(([id, partnerId]) => !getCatalogAllergen(partnerId).crossReactIds.includes(id)),
    ).toEqual([]);
  });

  it('pairs no allergen with itself', () => {
    expect(directedPairs.filter(([id, partnerId]) => id === partnerId)).toEqual([]);
  });

  it.each([
    ['lactose', 'milk'],
    ['sulphite', 'sulfonamide'],
    ['penicillium', 'penicillin'],
    ['crustacean', 'contrast-medium'],
    ['mollusc', 'contrast-medium'],
    ['fish', 'crustacean'],
    ['honeybee', 'wasp'],
  ])('does not pair %s with %s', (id, partnerId) => {
    expect(getCatalogAllergen(id).crossReactIds).not.toContain(getCatalogAllergen(partnerId).id);
  });
});

describe('getCrossReactions', () => {
  it.each([
    ['birch', 'apple', 'PR-10'],
    ['house-dust-mite', 'crustacean', 'tropomyosin'],
    ['cat', 'pork', 'albumin'],
    ['milk', 'goat-milk', 'casein'],
    ['aspirin', 'ibuprofen', 'COX-1'],
  ])('explains %s and %s by %s', (id, partnerId, expectedTerm) => {
    expect(getReason(id, partnerId)).toContain(expectedTerm);
  });

  it('gives every pair the same reason from both sides', () => {
    for (const [id, partnerId] of directedPairs) {
      expect(getReason(id, partnerId)).toBe(getReason(partnerId, id) ?? 'missing reason');
    }
  });

  it('returns no group for a custom allergen', () => {
    expect(getCrossReactions(createCustomAllergen({ id: '__proto__' }), 'en')).toEqual([]);
  });
});
