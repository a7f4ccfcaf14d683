import { HOUR_MS } from '../diary';
import { fitGeneralizedLeastSquares, selectWhiteningFilter } from '../statistics/generalized-least-squares';
import { testAddedPredictor } from '../statistics/least-squares';
import { whitenColumn, type NoiseModel } from '../statistics/whitening-filter';
import { listRows, NOON_HOUR, type Design } from './design';
import { UNRATED } from './timeline';

const EVENING_HOUR = 18;
const HALF_LIFE_HOURS = [24, 72, 216];
const CORRELATED_SHARES = [0.2, 0.4, 0.6, 0.8];
const NOISE_MODELS: NoiseModel[] = [
  { halfLife: HOUR_MS, correlatedShare: 0 },
  ...HALF_LIFE_HOURS.flatMap((hours) =>
    CORRELATED_SHARES.map((correlatedShare) => ({ halfLife: hours * HOUR_MS, correlatedShare })),
  ),
];

/** A 0/1 predictor, as the timeline rows in which it is 1. */
export type Indicator = readonly number[];

/** Returns the adjusted p: the one-sided p-value for higher ratings under `indicator`. */
export type IndicatorTest = (indicator: Indicator) => number;

/** A linear model of one symptom on medication and time of day, with noise that comes in runs. */
export interface SymptomModel {
  /** Returns the test that also adjusts for `covariates`. */
  createTest: (covariates: Indicator[]) => IndicatorTest;
}

export function fitSymptomModel(design: Design, ratings: Int8Array): SymptomModel {
  const ratedRows = listRows(design).filter((row) => ratings[row] !== UNRATED);
  const positionsByRow = new Int32Array(ratings.length).fill(-1);
  ratedRows.forEach((row, position) => (positionsByRow[row] = position));

  const writeIndicator = (indicator: Indicator, column: Float64Array): Float64Array => {
    column.fill(0);
    for (let index = 0; index < indicator.length; index++) {
      const position = positionsByRow[indicator[index]];
      if (position >= 0) column[position] = 1;
    }
    return column;
  };
  const createColumn = (indicator: Indicator): Float64Array =>
    writeIndicator(indicator, new Float64Array(ratedRows.length));
  const listRowsFromHour = (hour: number): Indicator => ratedRows.filter((row) => design.entryHours[row] >= hour);

  const series = {
    times: new Float64Array(ratedRows.map((row) => design.entryTimes[row])),
    response: new Float64Array(ratedRows.map((row) => ratings[row])),
    predictors: [ratedRows, design.medicatedRows, listRowsFromHour(NOON_HOUR), listRowsFromHour(EVENING_HOUR)].map(
      createColumn,
    ),
  };
  const filter = selectWhiteningFilter(series, NOISE_MODELS);
  const scratchColumn = new Float64Array(ratedRows.length);
  return {
    createTest: (covariates) => {
      const predictors = [...series.predictors, ...covariates.map(createColumn)];
      const fit = fitGeneralizedLeastSquares({ ...series, predictors }, filter);
      return (indicator) => testAddedPredictor(fit, whitenColumn(filter, writeIndicator(indicator, scratchColumn)));
    },
  };
}
