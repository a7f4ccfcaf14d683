import type { Href } from 'expo-router';
import { createHref } from '../../hooks/use-route-params';

/** With `isAdding`, the profile opens with the dialog that adds it to the user's allergens. */
export function getProfileHref(allergenId: string, isAdding = false): Href {
  return createHref('/allergen/[id]', { id: allergenId, add: isAdding ? '1' : undefined });
}
