import type { Timeline } from './timeline';
import { findRowsInWindow, MEDICATION_WINDOW } from './windows';

const NOON_HOUR = 12;

/** The timeline with its indicators, each stored sparsely as the ascending rows in which it is 1. */
export interface Design extends Timeline {
  /** The exposed rows, by allergen index and window index. */
  exposedRows: number[][][];
  /** The rows within 24 h after any intake. */
  medicatedRows: number[];
  pmRows: number[];
  /** The regression predictors that are 1 in each row: allergen indexes, then `medicatedPredictor`, then pm. */
  rowPredictors: number[][];
  medicatedPredictor: number;
  predictorCount: number;
}

export function listRows({ entryHours }: Timeline): number[] {
  return entryHours.map((_, row) => row);
}

export function createDesign(timeline: Timeline): Design {
  const { entryTimes, entryHours, allergens, intakeTimes } = timeline;
  const exposedRows = allergens.map(({ times, windows }) =>
    windows.map((window) => findRowsInWindow(entryTimes, times, window)),
  );
  const medicatedRows = findRowsInWindow(entryTimes, intakeTimes, MEDICATION_WINDOW);
  const pmRows = listRows(timeline).filter((row) => entryHours[row] >= NOON_HOUR);

  const predictorRows = [...exposedRows.map(([profileRows]) => profileRows), medicatedRows, pmRows];
  const rowPredictors = entryHours.map((): number[] => []);
  predictorRows.forEach((rows, predictor) => rows.forEach((row) => rowPredictors[row].push(predictor)));
  return {
    ...timeline,
    exposedRows,
    medicatedRows,
    pmRows,
    rowPredictors,
    medicatedPredictor: allergens.length,
    predictorCount: predictorRows.length,
  };
}
