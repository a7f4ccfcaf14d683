import { describe, expect, it } from 'vitest';
import { LANGUAGES } from '../diary';
import { ALLERGENS, getAllergenName } from './allergens';
import { createCustomAllergen, getCatalogAllergen } from './fixtures/allergens';
import { searchAllergens } from './search-allergens';

function searchIds(query, language = 'en', allergens = ALLERGENS) {
  return searchAllergens(allergens, query, language).map(({ id }) => id);
}

describe('searchAllergens', () => {
  it.each([
    ['GRASER', 'de', 'grass'],
    ['beifuss', 'de', 'mugwort'],
    ['oeuf', 'fr', 'egg'],
    ['sesamo', 'es', 'sesame'],
    ["cow's", 'en', 'milk'],
  ])('ignores case, accents and punctuation in %s', (query, language, expectedId) => {
    expect(searchIds(query, language)[0]).toBe(expectedId);
  });

  it.each([
    ['shrimp', 'en', 'crustacean'],
    ['Möhre', 'de', 'carrot'],
    ['cacahuète', 'fr', 'peanut'],
    ['Nolotil', 'es', 'metamizole'],
  ])('finds the synonym %s', (query, language, expectedId) => {
    expect(searchIds(query, language)[0]).toBe(expectedId);
  });

  it.each([
    ['oranges', 'en', 'citrus'],
    ['Gurken', 'de', 'cucumber'],
    ['chats', 'fr', 'cat'],
    ['melocotones', 'es', 'peach'],
  ])('finds the singular of %s', (query, language, expectedId) => {
    expect(searchIds(query, language)[0]).toBe(expectedId);
  });

  it('reads a German digraph as an umlaut', () => {
    expect(searchIds('Graeser', 'de')[0]).toBe('grass');
  });

  it.each([
    ['allergic to peanuts', 'en', 'peanut'],
    ['Hausstauballergie', 'de', 'house-dust-mite'],
    ['Laktoseunverträglichkeit', 'de', 'lactose'],
    ['allergie aux chats', 'fr', 'cat'],
    ['alergia a los gatos', 'es', 'cat'],
  ])('finds the cause of the condition "%s"', (query, language, expectedId) => {
    expect(searchIds(query, language)[0]).toBe(expectedId);
  });

  it('does not list every allergen for a condition without a cause', () => {
    expect(searchIds('allergic')).toEqual([]);
  });

  it('lists equal matches in catalogue order', () => {
    expect(searchIds('hay fever').slice(0, 2)).toEqual(['birch', 'grass']);
  });

  it.each(LANGUAGES)('ranks every allergen first for its own name in %s', (language) => {
    const firstIds = ALLERGENS.map((allergen) => searchIds(getAllergenName(allergen, language), language)[0]);
    expect(firstIds).toEqual(ALLERGENS.map(({ id }) => id));
  });

  it('ranks a prefix above a match inside a word', () => {
    expect(searchIds('apple')).toEqual(['apple', 'pineapple']);
  });

  it('matches words in any order', () => {
    expect(searchIds('pollen birch')).toEqual(['birch']);
  });

  it('does not match two letters inside a word', () => {
    expect(searchIds('ei', 'de')).not.toContain('wheat');
  });

  it('finds a custom allergen in any language', () => {
    const allergen = createCustomAllergen({ customName: 'Omas Wollteppich' });
    expect(searchIds('woll', 'fr', [...ALLERGENS, allergen])).toEqual([allergen.id]);
  });

  it('sorts by translated name for an empty query', () => {
    expect(searchIds('  ', 'fr', ['apple', 'spinach', 'apricot'].map(getCatalogAllergen))).toEqual([
      'apricot',
      'spinach',
      'apple',
    ]);
  });

  it('returns nothing for an unknown name', () => {
    expect(searchIds('[zzz*')).toEqual([]);
  });
});
