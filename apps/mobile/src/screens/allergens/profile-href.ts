import type { Href } from 'expo-router';

/** With `isAdding`, the profile opens with the dialog that adds it to the user's allergens. */
export function getProfileHref(allergenId: string, isAdding = false): Href {
  return { pathname: '/allergen/[id]', params: isAdding ? { id: allergenId, add: '1' } : { id: allergenId } };
}
