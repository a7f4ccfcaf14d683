import { describe, expect, it } from 'vitest';
import { LANGUAGES } from '../../diary';
import { ALLERGENS } from '../allergens';
import { getFoodKeywords } from './keywords';
import { LANGUAGE_DATA } from './language-data';
import { suggestAllergenIds } from './suggest-allergens';

const FOOD_IDS = ALLERGENS.filter(({ category }) => category === 'food').map(({ id }) => id);

describe.each(LANGUAGES)('lexicon in %s', (language) => {
  const { keywords, dishes } = LANGUAGE_DATA[language];

  it('has keywords for every food allergen', () => {
    expect(FOOD_IDS.filter((id) => !keywords[id]?.length)).toEqual([]);
  });

  it('refers to food allergens of the catalogue only', () => {
    const usedIds = [...Object.keys(keywords), ...dishes.flatMap(({ allergenIds = [] }) => allergenIds)];

    expect(usedIds.filter((id) => !FOOD_IDS.includes(id))).toEqual([]);
  });

  it('suggests each allergen for each of its keywords', () => {
    const unmatchedKeywords = Object.entries(keywords).flatMap(([id, words]) =>
      words.filter((word) => !suggestAllergenIds(word, language).includes(id)),
    );

    expect(unmatchedKeywords).toEqual([]);
  });
});

describe('getFoodKeywords', () => {
  it('joins the keywords of all languages', () => {
    expect(getFoodKeywords('pear')).toEqual(['pear', 'Birne', 'poire', 'pera']);
  });

  it('returns no keywords for an allergen that is not a food', () => {
    expect(getFoodKeywords('birch')).toEqual([]);
  });
});
