import type { Allergen } from '../diary';

export type SeasonStatus = 'inSeason' | 'outOfSeason' | 'yearRound';

export const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

/** `month` is a month number from 1 to 12. */
export function getSeasonStatus({ seasonMonths }: Allergen, month: number): SeasonStatus {
  const isYearRound = seasonMonths.length === 0 || MONTHS.every((candidate) => seasonMonths.includes(candidate));
  if (isYearRound) return 'yearRound';
  return seasonMonths.includes(month) ? 'inSeason' : 'outOfSeason';
}
