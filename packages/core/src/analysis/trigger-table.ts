import { subtractMoments } from '../statistics/moments';
import type { TimeWindow, TriggerPair, WindowComparison } from './analysis-types';
import { compareGroups, sumRatings } from './comparison';
import { listRows, type Design } from './design';
import { getEffectSize } from './effect-size';
import { fitOddsRatios } from './odds-ratios';
import { UNRATED, type RatingColumn, type Timeline } from './timeline';

/** A trigger pair before the evidence check. */
export type TableRow = Pick<
  TriggerPair,
  'allergenId' | 'fieldId' | 'comparison' | 'windowComparisons' | 'bestWindow' | 'oddsRatio'
>;

export function listRatedRowsAfterRunIn(timeline: Timeline, ratings: Int8Array): number[] {
  return listRows(timeline).filter((row) => row >= timeline.runInRowCount && ratings[row] !== UNRATED);
}

/** A tie goes to the earlier window. */
function findBestWindow(comparisons: WindowComparison[]): TimeWindow | null {
  const candidates = comparisons.filter(({ effect }) => effect !== null);
  if (candidates.length === 0) return null;
  return candidates.reduce((best, candidate) => (getEffectSize(candidate) > getEffectSize(best) ? candidate : best))
    .window;
}

/** Returns one row per allergen of `design`, for one symptom. */
export function createTableRows(design: Design, { id: fieldId, ratings }: RatingColumn): TableRow[] {
  const rowsAfterRunIn = listRatedRowsAfterRunIn(design, ratings);
  const totalAfterRunIn = sumRatings(ratings, rowsAfterRunIn);
  const getOddsRatio = fitOddsRatios(design, ratings, rowsAfterRunIn);

  // The unexposed group is the total less the exposed rows, so only the exposed rows are visited.
  const compareWindow = (window: TimeWindow, exposedRows: number[]): WindowComparison => {
    const exposed = sumRatings(ratings, exposedRows);
    const exposedAfterRunIn = subtractMoments(exposed, sumRatings(ratings, exposedRows, design.runInRowCount));
    return { window, ...compareGroups(exposed, subtractMoments(totalAfterRunIn, exposedAfterRunIn)) };
  };

  return design.allergens.map(({ id: allergenId, windows }, allergenIndex) => {
    const exposedRows = design.exposedRows[allergenIndex];
    const windowComparisons = windows.map((window, windowIndex) => compareWindow(window, exposedRows[windowIndex]));
    return {
      allergenId,
      fieldId,
      comparison: windowComparisons[0],
      windowComparisons,
      bestWindow: findBestWindow(windowComparisons),
      oddsRatio: getOddsRatio(allergenIndex),
    };
  });
}
