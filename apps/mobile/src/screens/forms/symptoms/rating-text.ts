import { getRatingBand } from '@catkin/core';
import type { TFunction } from 'i18next';

export function getRatingWord(t: TFunction, rating: number): string {
  return t(`common.ratings.${rating === 0 ? 'none' : getRatingBand(rating)}`);
}
