import { describe, expect, it } from 'vitest';
import { MEDICATIONS } from './medications';
import { searchMedications } from './search-medications';

function searchIds(query, language = 'en', recentIds = []) {
  return searchMedications(MEDICATIONS, query, language, recentIds).map(({ medication }) => medication.id);
}

function searchBrands(query) {
  return searchMedications(MEDICATIONS, query, 'en').map(({ medication, brand }) => [medication.id, brand]);
}

describe('searchMedications', () => {
  it('ranks a generic name above the names that contain it', () => {
    expect(searchIds('cetiri', 'fr')).toEqual(['cetirizine', 'cetirizine-pseudoephedrine', 'levocetirizine']);
  });

  it('reports no brand when the generic name matches', () => {
    expect(searchBrands('cetirizine')[0]).toEqual(['cetirizine', undefined]);
  });

  it('finds a synonym of the generic name', () => {
    expect(searchIds('albuterol')[0]).toBe('salbutamol');
  });

  it.each(['Cetirizin Hexal', 'Zyrtec 10 mg'])('finds the name that "%s" starts with', (query) => {
    expect(searchIds(query, 'de')).toEqual(['cetirizine']);
  });

  it('ranks a variant of a brand above the brand that it starts with', () => {
    expect(searchIds('Lorano Pro', 'de')).toEqual(['desloratadine', 'loratadine']);
  });

  it('finds every medication of a class', () => {
    const antihistamines = MEDICATIONS.filter((medication) => medication.class === 'antihistamine');
    expect(searchIds('antihistamínico', 'es')).toEqual(antihistamines.map(({ id }) => id));
  });

  it('offers Allegra once per ingredient, with its country', () => {
    expect(searchBrands('allegra')).toEqual([
      ['fexofenadine', { name: 'Allegra', countries: ['US'] }],
      ['bilastine', { name: 'Allegra', countries: ['DE'] }],
      ['fexofenadine-pseudoephedrine', { name: 'Allegra-D', countries: ['US'] }],
    ]);
  });

  it('offers Benadryl once per ingredient, with its country', () => {
    expect(searchBrands('Benadryl')).toEqual([
      ['diphenhydramine', { name: 'Benadryl', countries: ['US'] }],
      ['cetirizine', { name: 'Benadryl One a Day', countries: ['UK'] }],
      ['acrivastine', { name: 'Benadryl Allergy Relief', countries: ['UK'] }],
    ]);
  });

  it('lists recent matches first, in the order of recentIds', () => {
    expect(searchIds('benadryl', 'en', ['salbutamol', 'cetirizine', 'acrivastine'])).toEqual([
      'cetirizine',
      'acrivastine',
      'diphenhydramine',
    ]);
  });

  it('lists recent medications first for an empty query', () => {
    expect(searchIds('', 'en', ['salbutamol']).slice(0, 2)).toEqual(['salbutamol', 'cetirizine']);
  });

  it('finds a custom medication', () => {
    const medication = { id: 'custom', generic: 'Nettle tea', brandNames: [], class: 'other', isCustom: true };
    expect(searchMedications([...MEDICATIONS, medication], 'nettle', 'de')).toEqual([{ medication }]);
  });
});
