import type { SymptomEntry } from './records';

export const MAX_RATING = 10;

/** The colour bands of a rating: 0–3, 4–6 and 7–10. */
export type RatingBand = 'low' | 'medium' | 'high';

export function getRatingBand(rating: number): RatingBand {
  if (rating <= 3) return 'low';
  return rating <= 6 ? 'medium' : 'high';
}

/** Returns `undefined` for an unrated field, also when `fieldId` names an inherited property such as `constructor`. */
export function getRating({ ratings }: Pick<SymptomEntry, 'ratings'>, fieldId: string): number | undefined {
  return Object.hasOwn(ratings, fieldId) ? ratings[fieldId] : undefined;
}
