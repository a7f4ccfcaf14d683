import { describe, expect, it } from 'vitest';
import { createCustomAllergen, getCatalogAllergen } from './fixtures/allergens';
import { groupUnlinkedMeals } from './unlinked-meals';

const egg = getCatalogAllergen('egg');

function groupProducts(products, allergen, allergenIds = []) {
  const foods = products.map((product) => ({ product, allergenIds }));
  return groupUnlinkedMeals(foods, allergen, 'en').map((group) => group.map(({ product }) => product));
}

describe('groupUnlinkedMeals', () => {
  it('groups the spellings of a product, newest first', () => {
    expect(groupProducts(['omelette', 'Boiled egg', 'Omelette'], egg)).toEqual([
      ['Omelette', 'omelette'],
      ['Boiled egg'],
    ]);
  });

  it('omits false friends and negations', () => {
    expect(groupProducts(['Grilled eggplant', 'Egg-free mayo'], egg)).toEqual([]);
  });

  it('omits meals that are already linked', () => {
    expect(groupProducts(['Omelette'], egg, ['egg'])).toEqual([]);
  });

  it('matches a custom allergen by its name', () => {
    expect(groupProducts(['Quince jelly', 'Toast'], createCustomAllergen({ customName: 'Quince' }))).toEqual([
      ['Quince jelly'],
    ]);
  });
});
