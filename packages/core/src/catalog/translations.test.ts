import { describe, expect, it } from 'vitest';
import { countCharacters, foldText, LANGUAGES, LIMITS } from '../diary';
import { ALLERGENS } from './allergens';
import crossReactions from './data/cross-reactions.json';
import { MEDICATIONS } from './medications';
import { TRANSLATIONS } from './translations';

const EXPECTED_KEYS = {
  allergens: ALLERGENS.map(({ nameKey }) => nameKey),
  medications: MEDICATIONS.map(({ id }) => id),
  symptoms: ALLERGENS.flatMap(({ suggestedSymptoms }) => suggestedSymptoms),
  crossReactionReasons: crossReactions.map(({ reason }) => reason),
};

describe.each(LANGUAGES)('catalogue translation %s', (language) => {
  const translation = TRANSLATIONS[language];

  it.each(Object.keys(EXPECTED_KEYS))('has exactly the keys of %s that the data uses', (section) => {
    expect(new Set(Object.keys(translation[section]))).toEqual(new Set(EXPECTED_KEYS[section]));
  });

  it('has no empty text', () => {
    const texts = Object.values(translation).flatMap((section) => Object.values(section).flat());
    expect(texts.filter((text) => !text.trim())).toEqual([]);
  });

  it.each(['allergens', 'medications'])('has distinct display names for %s', (section) => {
    const names = Object.values(translation[section]).map(([name]) => foldText(name));
    expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
  });

  it('has a search synonym for every allergen', () => {
    expect(Object.values(translation.allergens).filter((terms) => terms.length < 2)).toEqual([]);
  });

  it('has symptom names within the length limit of a field name', () => {
    expect(
      Object.values(translation.symptoms).filter((name) => countCharacters(name) > LIMITS.fieldNameLength),
    ).toEqual([]);
  });
});
