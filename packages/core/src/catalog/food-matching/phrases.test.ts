import { describe, expect, it } from 'vitest';
import de from './fixtures/phrases-de.json';
import en from './fixtures/phrases-en.json';
import es from './fixtures/phrases-es.json';
import fr from './fixtures/phrases-fr.json';
import { suggestAllergenIds } from './suggest-allergens';

// The phrases are model-labelled. `expected` is a minimum, and `forbidden` must never be suggested.
describe.each([
  ['en', en],
  ['de', de],
  ['fr', fr],
  ['es', es],
])('phrases in %s', (language, phrases) => {
  it.each(phrases)('suggests $expected and not $forbidden for $phrase', ({ phrase, expected, forbidden }) => {
    const allergenIds = suggestAllergenIds(phrase, language);

    expect(allergenIds).toEqual(expect.arrayContaining(expected));
    expect(allergenIds.filter((id) => forbidden.includes(id))).toEqual([]);
  });
});
