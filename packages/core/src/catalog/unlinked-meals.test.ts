import { describe, expect, it } from 'vitest';
import { createCustomAllergen, getCatalogAllergen } from './fixtures/allergens';
import { groupUnlinkedMeals, suggestsAllergen } from './unlinked-meals';

function groupProducts(products, allergenIds = []) {
  const foods = products.map((product) => ({ product, allergenIds }));
  return groupUnlinkedMeals(foods, 'egg').map((group) => group.map(({ product }) => product));
}

describe('groupUnlinkedMeals', () => {
  it('groups the spellings of a product, newest first', () => {
    expect(groupProducts(['omelette', 'Boiled egg', 'Omelette'])).toEqual([['Omelette', 'omelette'], ['Boiled egg']]);
  });

  it('omits meals that are already linked', () => {
    expect(groupProducts(['Omelette'], ['egg'])).toEqual([]);
  });
});

describe('suggestsAllergen', () => {
  it.each([
    ['Omelette', true],
    ['Grilled eggplant', false],
    ['Egg-free mayo', false],
  ])('for egg in "%s" is %s', (product, expected) => {
    expect(suggestsAllergen(product, getCatalogAllergen('egg'), 'en')).toBe(expected);
  });

  it('matches a custom allergen by its name', () => {
    expect(suggestsAllergen('Quince jelly', createCustomAllergen({ customName: 'Quince' }), 'en')).toBe(true);
  });
});
