import { describe, expect, it } from 'vitest';
import { ALLERGEN_CATEGORIES } from '../diary';
import { ALLERGENS, getAllergenName, getSeasonRegion } from './allergens';
import { createCustomAllergen, getCatalogAllergen } from './fixtures/allergens';
import { MONTHS } from './season';

const EU_14_IDS = [
  'gluten',
  'crustacean',
  'egg',
  'fish',
  'peanut',
  'soy',
  'milk',
  'tree-nut',
  'celery',
  'mustard',
  'sesame',
  'sulphite',
  'lupin',
  'mollusc',
];
const EU_14_MEMBER_IDS = [
  'wheat',
  'rye',
  'barley',
  'oat',
  'almond',
  'hazelnut',
  'walnut',
  'cashew',
  'pecan',
  'brazil-nut',
  'pistachio',
  'macadamia',
];

const ids = ALLERGENS.map(({ id }) => id);
const foods = ALLERGENS.filter(({ category }) => category === 'food');
const foodIds = foods.map(({ id }) => id);

describe('ALLERGENS', () => {
  it('holds at least 160 allergens', () => {
    expect(ALLERGENS.length).toBeGreaterThanOrEqual(160);
  });

  it('has unique ids', () => {
    expect(new Set(ids).size).toBe(ids.length);
  });

  it('has kebab-case ids', () => {
    expect(ids.filter((id) => !/^[a-z]+(-[a-z]+)*$/.test(id))).toEqual([]);
  });

  it('covers every category', () => {
    expect(new Set(ALLERGENS.map(({ category }) => category))).toEqual(new Set(ALLERGEN_CATEGORIES));
  });

  it('holds the EU-14 and the common intolerances', () => {
    expect(foodIds).toEqual(
      expect.arrayContaining([...EU_14_IDS, ...EU_14_MEMBER_IDS, 'lactose', 'fructose', 'histamine']),
    );
  });

  it('holds at least 60 foods beyond the EU-14', () => {
    const otherIds = foodIds.filter((id) => !EU_14_IDS.includes(id) && !EU_14_MEMBER_IDS.includes(id));
    expect(otherIds.length).toBeGreaterThanOrEqual(60);
  });

  it('has every peak inside the reaction window', () => {
    const isValid = ({ onsetH, peakH, durationH }) => onsetH >= 0 && onsetH < peakH && peakH < onsetH + durationH;
    expect(ALLERGENS.filter((allergen) => !isValid(allergen))).toEqual([]);
  });

  it.each([
    ['peanut', 0, 0.5, 6],
    ['apple', 0, 0.25, 1],
    ['lactose', 0.5, 3, 24],
    ['alpha-gal', 2, 4, 10],
    ['birch', 0, 0.5, 24],
    ['nickel', 12, 72, 168],
  ])('gives %s the hours of its mechanism', (id, onsetH, peakH, durationH) => {
    expect(getCatalogAllergen(id)).toMatchObject({ onsetH, peakH, durationH });
  });

  it('has only month numbers as season months', () => {
    expect(ALLERGENS.flatMap(({ seasonMonths }) => seasonMonths).filter((month) => !MONTHS.includes(month))).toEqual(
      [],
    );
  });

  it('has a season for every pollen', () => {
    expect(ALLERGENS.filter(({ category, seasonMonths }) => category === 'pollen' && !seasonMonths.length)).toEqual([]);
  });

  it('suggests at least three symptoms for every allergen', () => {
    expect(ALLERGENS.filter(({ suggestedSymptoms }) => suggestedSymptoms.length < 3)).toEqual([]);
  });

  it('has keywords for every food', () => {
    expect(foods.filter(({ keywords }) => keywords.length === 0)).toEqual([]);
  });
});

describe('getAllergenName', () => {
  it('translates a catalogue name', () => {
    expect(getAllergenName(getCatalogAllergen('birch'), 'fr')).toBe('Pollen de bouleau');
  });

  it('returns a custom name as entered, even when it equals a translation key', () => {
    expect(getAllergenName(createCustomAllergen({ customName: 'birch' }), 'fr')).toBe('birch');
  });
});

describe('getSeasonRegion', () => {
  it.each([
    ['birch', 'centralEurope'],
    ['olive', 'mediterranean'],
    ['cat', undefined],
  ])('returns the region of %s', (id, expected) => {
    expect(getSeasonRegion(getCatalogAllergen(id))).toBe(expected);
  });

  it('returns no region for a custom allergen', () => {
    expect(getSeasonRegion(createCustomAllergen({ seasonMonths: [4] }))).toBeUndefined();
  });
});
