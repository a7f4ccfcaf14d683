import { LANGUAGE_DATA } from './language-data';

/** Returns the ingredient names of a food allergen in all languages. Other allergens have none. */
export function getFoodKeywords(allergenId: string): string[] {
  const keywords = Object.values(LANGUAGE_DATA).flatMap((data) => data.keywords[allergenId] ?? []);
  return [...new Set(keywords)];
}
