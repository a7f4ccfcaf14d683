import { getCohensD, getCohensDInterval } from '../statistics/cohens-d';
import { getMean, type Moments } from '../statistics/moments';
import { getWelchPValue } from '../statistics/welch-t-test';
import type { Comparison, Effect, GroupSummary } from './analysis-types';
import { MIN_GROUP_SIZE } from './thresholds';
import { UNRATED } from './timeline';

/** Returns the moments of the ratings in the ascending `rows` below `endRow`, leaving out unrated rows. */
export function sumRatings(ratings: Int8Array, rows: readonly number[], endRow = ratings.length): Moments {
  const rowCount = rows.length;
  let count = 0;
  let sum = 0;
  let sumOfSquares = 0;
  for (let index = 0; index < rowCount && rows[index] < endRow; index++) {
    const rating = ratings[rows[index]];
    if (rating === UNRATED) continue;
    count++;
    sum += rating;
    sumOfSquares += rating * rating;
  }
  return { count, sum, sumOfSquares };
}

function summarizeGroup(moments: Moments): GroupSummary {
  return { count: moments.count, mean: moments.count === 0 ? null : getMean(moments) };
}

function getEffect(test: Moments, control: Moments): Effect | null {
  const cohensD = getCohensD(test, control);
  if (cohensD === null) return null;
  const interval = getCohensDInterval(cohensD, test.count, control.count);
  return { cohensD, interval, pValue: getWelchPValue(test, control) };
}

export function compareGroups(test: Moments, control: Moments): Comparison {
  const isSufficient = Math.min(test.count, control.count) >= MIN_GROUP_SIZE;
  return {
    test: summarizeGroup(test),
    control: summarizeGroup(control),
    isSufficient,
    effect: isSufficient ? getEffect(test, control) : null,
  };
}
