import type { DataGap, DataGapCause } from './analysis-types';
import { sumRatings } from './comparison';
import { listRows, type Design } from './design';
import { MIN_GROUP_SIZE } from './thresholds';
import type { EventSeries } from './timeline';
import type { TableRow } from './trigger-table';
import { findRowsInWindow } from './windows';

/** With at most this share of unexposed entries, an allergen counts as logged daily. */
const MAX_DAILY_UNEXPOSED_SHARE = 0.2;

interface InsufficientPair {
  row: TableRow;
  ratings: Int8Array;
}

function countMissingEntries({ row: { comparison } }: InsufficientPair): number {
  return Math.max(0, MIN_GROUP_SIZE - comparison.test.count) + Math.max(0, MIN_GROUP_SIZE - comparison.control.count);
}

/** The window is the cause when most exposure days have no entry in it, although entries follow within a day. */
function explainExposedGap(design: Design, allergen: EventSeries, { row, ratings }: InsufficientPair): DataGapCause {
  const { window, test } = row.comparison;
  const exposureDayCount = new Set(allergen.eventsInRange.map(({ date }) => date)).size;
  if (exposureDayCount < MIN_GROUP_SIZE || test.count > exposureDayCount / 2) return 'fewEntries';
  const dayWindow = { startHours: 0, endHours: window.startHours + 24 };
  const followingCount = sumRatings(ratings, findRowsInWindow(design.entryTimes, allergen.times, dayWindow)).count;
  return window.endHours < dayWindow.endHours && followingCount >= MIN_GROUP_SIZE
    ? 'windowBetweenEntries'
    : 'fewEntries';
}

function explainUnexposedGap(design: Design, { row, ratings }: InsufficientPair): DataGapCause {
  const { test, control } = row.comparison;
  const ratedCount = sumRatings(ratings, listRows(design)).count;
  const countAfterRunIn = ratedCount - sumRatings(ratings, listRows(design), design.runInRowCount).count;
  if (countAfterRunIn >= MIN_GROUP_SIZE && control.count <= MAX_DAILY_UNEXPOSED_SHARE * countAfterRunIn) {
    return 'loggedDaily';
  }
  if (ratedCount > test.count + control.count) return 'runIn';
  return control.count === 0 && new Set(design.entryDates).size >= MIN_GROUP_SIZE ? 'loggedDaily' : 'fewEntries';
}

/** Describes the one of `pairs` that is closest to sufficient. */
function describeGap(design: Design, allergen: EventSeries, pairs: InsufficientPair[]): DataGap {
  const closestPair = pairs.reduce((best, pair) =>
    countMissingEntries(pair) < countMissingEntries(best) ? pair : best,
  );
  const { window, test, control } = closestPair.row.comparison;
  const lacksExposed = test.count < MIN_GROUP_SIZE;
  return {
    allergenId: allergen.id,
    fieldIds: pairs.map(({ row }) => row.fieldId),
    cause: lacksExposed ? explainExposedGap(design, allergen, closestPair) : explainUnexposedGap(design, closestPair),
    limitingGroup: lacksExposed ? 'exposed' : 'unexposed',
    entryCount: lacksExposed ? test.count : control.count,
    window,
  };
}

/** Returns one gap per allergen with an insufficient pair. `table` has one list of rows per field. */
export function listDataGaps(design: Design, table: TableRow[][]): DataGap[] {
  return design.allergens
    .flatMap((allergen, allergenIndex) => {
      const pairs = design.fields
        .map(({ ratings }, fieldIndex) => ({ row: table[fieldIndex][allergenIndex], ratings }))
        .filter(({ row }) => !row.comparison.isSufficient);
      return pairs.length === 0 ? [] : describeGap(design, allergen, pairs);
    })
    .sort((left, right) => right.entryCount - left.entryCount);
}
