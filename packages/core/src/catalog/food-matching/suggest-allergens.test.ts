import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { LANGUAGES } from '../../diary';
import { suggestAllergenIds } from './suggest-allergens';

function createCustomAllergen(customName, keywords = []) {
  return { id: 'custom', customName, keywords };
}

describe('suggestAllergenIds', () => {
  it('lists allergens once, in order of mention, with those that they imply', () => {
    expect(suggestAllergenIds('Cheese sandwich with cheddar', 'en')).toEqual(['milk', 'lactose', 'wheat', 'gluten']);
  });

  it('leaves lactose out for a hard cheese', () => {
    expect(suggestAllergenIds('Bergkäse', 'de')).toEqual(['milk']);
  });

  it('understands English loan words in another language', () => {
    expect(suggestAllergenIds('peanut butter', 'fr')).toEqual(['peanut']);
  });

  it('prefers the meaning that a word has in the chosen language', () => {
    expect(suggestAllergenIds('prune', 'fr')).toEqual(['plum']);
  });

  it.each(['', '   ', '123', '🍽️', 'constructor __proto__', 'without', 'free', ', - ,'])(
    'suggests nothing for "%s"',
    (product) => {
      expect(suggestAllergenIds(product, 'en')).toEqual([]);
    },
  );

  it('ignores text past the product length limit', () => {
    expect(suggestAllergenIds(`egg ${'x'.repeat(100_000)} milk`, 'de')).toEqual(['egg']);
  });

  it('returns distinct ids for any sequence of food and grammar words', () => {
    const word = fc.constantFrom(
      'egg',
      'Milch',
      'lait',
      'de',
      'sans',
      'no',
      'ohne',
      'free',
      'and',
      'ni',
      'with',
      ',',
      '-',
      'vegan',
      'x',
    );
    fc.assert(
      fc.property(fc.array(word), fc.constantFrom(...LANGUAGES), (words, language) => {
        const allergenIds = suggestAllergenIds(words.join(' '), language);
        expect(allergenIds).toEqual([...new Set(allergenIds)]);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('negation', () => {
  it('keeps an allergen of another dish in the same meal', () => {
    expect(suggestAllergenIds('croissant and coffee without milk', 'en')).toContain('milk');
  });

  it('keeps an allergen when only a side is left out', () => {
    expect(suggestAllergenIds('Käsebrot ohne Butter', 'de')).toContain('milk');
  });

  it('applies a label after a comma to the dish before it', () => {
    expect(suggestAllergenIds('Nudeln, glutenfrei', 'de')).toEqual([]);
  });

  it('ends a negated list at the next dish', () => {
    expect(suggestAllergenIds('Kaffee ohne Zucker und Croissant', 'de')).toContain('wheat');
  });

  it('continues a negated list over commas', () => {
    expect(suggestAllergenIds('salade sans œuf, thon ni tomate', 'fr')).toEqual([]);
  });
});

describe('custom allergens', () => {
  it.each([
    ['a singular of its name', 'Blueberries', 'blueberry muffin', 'en'],
    ['a plural of its name', 'Dátil', 'dátiles', 'es'],
    ['a compound', 'Vanille', 'Vanillekipferl', 'de'],
    ['a name of several words', 'Pink pepper', 'steak with pink pepper', 'en'],
    ['a name with a number', 'E330', 'lemonade (E 330)', 'en'],
    ['one of the foods that a name lists', 'Lamb / mutton', 'lamb chops', 'en'],
    ['a name without its remark', 'Quinoa (white)', 'quinoa salad', 'en'],
    ['a name in another script', 'гречка', 'гречка with milk', 'en'],
  ])('matches %s', (_, name, product, language) => {
    expect(suggestAllergenIds(product, language, [createCustomAllergen(name)])).toContain('custom');
  });

  it('matches a keyword', () => {
    expect(suggestAllergenIds('dill sauce', 'en', [createCustomAllergen('Herbs', ['dill'])])).toEqual(['custom']);
  });

  it.each([
    ['a negated name', 'Dill', 'Salat ohne Dill', 'de'],
    ['a false friend', 'Lauch', 'Knoblauch', 'de'],
    ['a name without its number', 'Red 40', 'red pepper', 'en'],
    ['a short name inside a word', 'Rum', 'Rumpsteak', 'de'],
    ['a name without letters', '???', 'toast', 'en'],
  ])('does not match %s', (_, name, product, language) => {
    expect(suggestAllergenIds(product, language, [createCustomAllergen(name)])).not.toContain('custom');
  });

  it('keeps the catalogue allergens of a food that a custom allergen names', () => {
    expect(suggestAllergenIds('brie', 'en', [createCustomAllergen('Brie')])).toEqual(['milk', 'lactose', 'custom']);
  });
});
