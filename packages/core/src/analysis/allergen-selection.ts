import type { Design } from './design';
import type { Indicator, IndicatorTest, SymptomModel } from './symptom-model';
import type { TableRow } from './trigger-table';

/** Weighted Bonferroni factors: the profile window gets half of the error rate, and each shifted window a sixth. */
const WINDOW_MULTIPLIERS = [2, 6, 6, 6];
const SELECTION_LEVEL = 0.01;

/** The test of one allergen for one symptom, given the other selected allergens. */
export interface AllergenTest {
  allergenIndex: number;
  /** The window with the smallest multiplied p. */
  windowIndex: number;
  /** That multiplied p, at most 1. */
  pValue: number;
  /** The adjusted p of the profile window, not multiplied. */
  profilePValue: number;
  /** The indicators of the other selected allergens. */
  covariates: Indicator[];
}

function testWindows(
  test: IndicatorTest,
  row: TableRow,
  exposedRows: Indicator[],
): Omit<AllergenTest, 'allergenIndex' | 'covariates'> {
  const adjustedPValues = row.windowComparisons.map(({ isSufficient }, index) =>
    isSufficient ? test(exposedRows[index]) : 1,
  );
  const multipliedPValues = adjustedPValues.map((pValue, index) => pValue * WINDOW_MULTIPLIERS[index]);
  const smallestPValue = Math.min(...multipliedPValues);
  return {
    windowIndex: multipliedPValues.indexOf(smallestPValue),
    pValue: Math.min(1, smallestPValue),
    profilePValue: adjustedPValues[0],
  };
}

/** Tests every allergen once, each given the `selected` allergens other than itself. */
function testAllergens(
  design: Design,
  model: SymptomModel,
  rows: TableRow[],
  selected: AllergenTest[],
): AllergenTest[] {
  const listCovariates = (tests: AllergenTest[]): Indicator[] =>
    tests.flatMap(({ allergenIndex }) => design.exposedRows[allergenIndex]);
  const sharedTest = model.createTest(listCovariates(selected));
  return rows.map((row, allergenIndex) => {
    const others = selected.filter((test) => test.allergenIndex !== allergenIndex);
    const covariates = listCovariates(others);
    const test = others.length === selected.length ? sharedTest : model.createTest(covariates);
    return { allergenIndex, covariates, ...testWindows(test, row, design.exposedRows[allergenIndex]) };
  });
}

/** Runs forward selection for one symptom, yielding after each round. Returns the last round, by allergen index. */
export function* selectAllergens(
  design: Design,
  model: SymptomModel,
  rows: TableRow[],
): Generator<void, AllergenTest[]> {
  const selected: AllergenTest[] = [];
  while (true) {
    const tests = testAllergens(design, model, rows, selected);
    yield;
    const candidates = tests
      .filter(({ pValue }) => pValue < SELECTION_LEVEL)
      .filter(({ allergenIndex }) => selected.every((test) => test.allergenIndex !== allergenIndex));
    if (candidates.length === 0) return tests;
    selected.push(candidates.reduce((best, test) => (test.pValue < best.pValue ? test : best)));
  }
}
