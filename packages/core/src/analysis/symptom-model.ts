import { HOUR_MS } from '../diary';
import { createAddedPredictorTest } from '../statistics/added-predictor-test';
import { fitGeneralizedLeastSquares } from '../statistics/generalized-least-squares';
import type { Indicator } from '../statistics/indicator';
import { createWhiteningFilter, selectWhiteningFilter, type NoiseModel } from '../statistics/whitening-filter';
import { listRows, type Design } from './design';
import { UNRATED } from './timeline';

const EVENING_HOUR = 18;
const INITIAL_NOISE_MODEL: NoiseModel = { halfLife: 72 * HOUR_MS, correlatedShare: 0.4 };
const NOISE_MODELS: NoiseModel[] = [
  { ...INITIAL_NOISE_MODEL, correlatedShare: 0 },
  ...[24, 72, 216].flatMap((halfLifeHours) =>
    [0.2, 0.4, 0.6, 0.8].map((correlatedShare) => ({ halfLife: halfLifeHours * HOUR_MS, correlatedShare })),
  ),
];

/** Returns the adjusted p: the one-sided p-value for higher ratings in `exposedRows`. */
export type ExposureTest = (exposedRows: Indicator) => number;

/** A linear model of one symptom on medication and time of day, with noise that comes in runs. */
export interface SymptomModel {
  /** Returns the test that also adjusts for `covariates`. */
  createTest: (covariates: Indicator[]) => ExposureTest;
}

export function fitSymptomModel(design: Design, ratings: Int8Array): SymptomModel {
  const rows = listRows(design);
  const series = {
    times: design.entryTimes,
    values: new Float64Array(ratings),
    isObserved: rows.map((row) => ratings[row] !== UNRATED),
  };
  // With pm alone, a food eaten only at dinner would take the credit for symptoms that peak every evening.
  const eveningRows = rows.filter((row) => design.entryHours[row] >= EVENING_HOUR);
  const basePredictors = [rows, design.medicatedRows, design.pmRows, eveningRows];

  const initialFilter = createWhiteningFilter(series, INITIAL_NOISE_MODEL);
  const { residuals } = fitGeneralizedLeastSquares(series.values, basePredictors, initialFilter);
  const filters = NOISE_MODELS.map((noiseModel) => createWhiteningFilter(series, noiseModel));
  const filter = selectWhiteningFilter(filters, residuals);
  const testAddedPredictor = createAddedPredictorTest(filter);
  return {
    createTest: (covariates) => {
      const fit = fitGeneralizedLeastSquares(series.values, [...basePredictors, ...covariates], filter);
      return (exposedRows) => testAddedPredictor(fit, exposedRows);
    },
  };
}
