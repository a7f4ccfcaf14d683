import type { Indicator } from '../statistics/indicator';
import type { Design } from './design';
import { fitSymptomModel, type ExposureTest, type SymptomModel } from './symptom-model';
import type { EventSeries } from './timeline';
import type { TableRow } from './trigger-table';

/** Weighted Bonferroni factors: the profile window gets half of the error rate, and each shifted window a sixth. */
const WINDOW_MULTIPLIERS = [2, 6, 6, 6];
const SELECTION_LEVEL = 0.01;

interface WindowTest {
  /** The window with the smallest multiplied p. */
  windowIndex: number;
  /** That multiplied p, at most 1. */
  pValue: number;
  /** The adjusted p of the profile window, not multiplied. */
  profilePValue: number;
}

/** The test of one allergen for one symptom, given the other selected allergens. */
export interface AllergenTest extends WindowTest {
  row: TableRow;
  allergen: EventSeries;
  /** The allergen's exposed rows, by window index. */
  exposedRows: Indicator[];
  /** The indicators of the other selected allergens. */
  covariates: Indicator[];
}

export interface SymptomSelection {
  ratings: Int8Array;
  model: SymptomModel;
  /** The last round, by allergen index. */
  tests: AllergenTest[];
}

function testWindows(testExposure: ExposureTest, row: TableRow, exposedRows: Indicator[]): WindowTest {
  const adjustedPValues = row.windowComparisons.map(({ isSufficient }, index) =>
    isSufficient ? testExposure(exposedRows[index]) : 1,
  );
  const multipliedPValues = adjustedPValues.map((pValue, index) => pValue * WINDOW_MULTIPLIERS[index]);
  const smallestPValue = Math.min(...multipliedPValues);
  return {
    windowIndex: multipliedPValues.indexOf(smallestPValue),
    pValue: Math.min(1, smallestPValue),
    profilePValue: adjustedPValues[0],
  };
}

/**
 * Tests every allergen, given the selected allergens other than itself. Those enter with all of their windows: a real
 * reaction rarely fits one window, and the rest of it would be credited to whatever is eaten alongside.
 */
function testAllergens(
  design: Design,
  model: SymptomModel,
  rows: TableRow[],
  selected: AllergenTest[],
): AllergenTest[] {
  const testUnselected = model.createTest(selected.flatMap((test) => test.exposedRows));
  return rows.map((row, allergenIndex) => {
    const exposedRows = design.exposedRows[allergenIndex];
    const others = selected.filter((test) => test.row !== row);
    const covariates = others.flatMap((test) => test.exposedRows);
    const testExposure = others.length === selected.length ? testUnselected : model.createTest(covariates);
    const allergen = design.allergens[allergenIndex];
    return { row, allergen, exposedRows, covariates, ...testWindows(testExposure, row, exposedRows) };
  });
}

/** Runs forward selection on the table `rows` of one symptom, and yields before each round. */
export function* selectAllergens(
  design: Design,
  ratings: Int8Array,
  rows: TableRow[],
): Generator<void, SymptomSelection> {
  const model = fitSymptomModel(design, ratings);
  const selected: AllergenTest[] = [];
  while (true) {
    yield;
    const tests = testAllergens(design, model, rows, selected);
    const candidates = tests.filter(
      ({ row, pValue }) => pValue < SELECTION_LEVEL && selected.every((test) => test.row !== row),
    );
    if (candidates.length === 0) return { ratings, model, tests };
    selected.push(candidates.reduce((best, test) => (test.pValue < best.pValue ? test : best)));
  }
}
