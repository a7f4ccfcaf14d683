import { describe, expect, it } from 'vitest';
import { MEDICATION_CLASSES } from '../diary';
import referenceBrands from './fixtures/brands.json';
import { getBrands, getMedicationName, MEDICATIONS } from './medications';

describe('MEDICATIONS', () => {
  it('holds at least 75 distinct generics', () => {
    expect(new Set(MEDICATIONS.map(({ generic }) => generic)).size).toBeGreaterThanOrEqual(75);
  });

  it('has unique ids', () => {
    expect(new Set(MEDICATIONS.map(({ id }) => id)).size).toBe(MEDICATIONS.length);
  });

  it('covers every class', () => {
    expect(new Set(MEDICATIONS.map((medication) => medication.class))).toEqual(new Set(MEDICATION_CLASSES));
  });

  it('has brands of exactly the five supported countries', () => {
    const countries = MEDICATIONS.flatMap(getBrands).flatMap((brand) => brand.countries);
    expect(new Set(countries)).toEqual(new Set(['DE', 'FR', 'ES', 'UK', 'US']));
  });

  it.each(referenceBrands)('lists $brand as $generic in $countries', ({ brand, generic, countries }) => {
    const brands = MEDICATIONS.filter((medication) => medication.generic === generic).flatMap(getBrands);
    expect(brands).toContainEqual({ name: brand, countries });
  });
});

describe('getMedicationName', () => {
  it('translates a catalogue name', () => {
    const cetirizine = MEDICATIONS.find(({ id }) => id === 'cetirizine')!;
    expect(getMedicationName(cetirizine, 'es')).toBe('Cetirizina');
  });

  it('returns a custom name as entered', () => {
    const medication = { id: 'custom', generic: 'my DROPS', brandNames: [], class: 'other', isCustom: true };
    expect(getMedicationName(medication, 'es')).toBe('my DROPS');
  });
});
