import { correctPValues } from '../statistics/benjamini-hochberg';
import { selectAllergens, type AllergenTest, type SymptomSelection } from './allergen-selection';
import type { Evidence, TriggerPair } from './analysis-types';
import { isConfirmed } from './confirmation';
import { findConfoundingAllergenId } from './confounding-allergen';
import type { Design } from './design';
import { isPositiveFinding } from './effect-size';
import { findInseparableAllergenIds } from './inseparable-allergens';
import { mapYields } from './map-yields';
import type { TableRow } from './trigger-table';

const FALSE_DISCOVERY_RATE = 0.03;

/** Has no value for an insufficient pair. */
type CorrectedPValues = Map<AllergenTest, number>;

function correctTests(selections: SymptomSelection[]): CorrectedPValues {
  const tests = selections.flatMap((selection) => selection.tests).filter(({ row }) => row.comparison.isSufficient);
  const correctedPValues = correctPValues(tests.map(({ pValue }) => pValue));
  return new Map(tests.map((test, index) => [test, correctedPValues[index]]));
}

function getEvidence({ comparison }: TableRow, isRobust: boolean, isConfounded: boolean): Evidence {
  if (!comparison.isSufficient) return 'insufficient';
  if (isRobust) return 'robust';
  if (isConfounded) return 'confounded';
  return isPositiveFinding(comparison) ? 'tentative' : 'none';
}

function gradePairs(design: Design, selection: SymptomSelection, correctedPValues: CorrectedPValues): TriggerPair[] {
  const { ratings, model, tests } = selection;
  const robustTests = tests.filter(
    (test) => (correctedPValues.get(test) ?? 1) <= FALSE_DISCOVERY_RATE && isConfirmed(design, selection, test),
  );

  return tests.map((test) => {
    const isRobust = robustTests.includes(test);
    const confoundingAllergenId = isRobust ? null : findConfoundingAllergenId(ratings, test, robustTests);
    return {
      ...test.row,
      evidence: getEvidence(test.row, isRobust, confoundingAllergenId !== null),
      robustWindow: isRobust ? test.row.windowComparisons[test.windowIndex].window : null,
      correctedPValue: correctedPValues.get(test) ?? null,
      confoundingAllergenId,
      inseparableAllergenIds: isRobust ? findInseparableAllergenIds(design, model, test) : [],
    };
  });
}

/** Adds the evidence level to each row of `table`, which has one list of rows per field. Yields its completed share. */
export function* checkEvidence(design: Design, table: TableRow[][]): Generator<number, TriggerPair[]> {
  const selections: SymptomSelection[] = [];
  for (const [fieldIndex, rows] of table.entries()) {
    const rounds = selectAllergens(design, design.fields[fieldIndex].ratings, rows);
    selections.push(yield* mapYields(rounds, () => fieldIndex / table.length));
    yield (fieldIndex + 1) / table.length;
  }

  const correctedPValues = correctTests(selections);
  const triggers: TriggerPair[] = [];
  for (const selection of selections) {
    triggers.push(...gradePairs(design, selection, correctedPValues));
    yield 1;
  }
  return triggers;
}
