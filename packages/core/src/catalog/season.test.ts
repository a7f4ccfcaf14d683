import { describe, expect, it } from 'vitest';
import { createCustomAllergen, getCatalogAllergen } from './fixtures/allergens';
import { getSeasonStatus, MONTHS } from './season';

describe('getSeasonStatus', () => {
  it.each([
    [2, 'outOfSeason'],
    [3, 'inSeason'],
    [5, 'inSeason'],
    [6, 'outOfSeason'],
  ])('reports birch pollen in month %i as %s', (month, expected) => {
    expect(getSeasonStatus(getCatalogAllergen('birch'), month)).toBe(expected);
  });

  it('reports an allergen without season months as year-round', () => {
    expect(getSeasonStatus(getCatalogAllergen('cat'), 1)).toBe('yearRound');
  });

  it('reports an allergen with all twelve months as year-round', () => {
    expect(getSeasonStatus(createCustomAllergen({ seasonMonths: MONTHS }), 1)).toBe('yearRound');
  });
});
