import { correctPValues } from '../statistics/benjamini-hochberg';
import { selectAllergens, type AllergenTest } from './allergen-selection';
import type { Evidence, TriggerPair } from './analysis-types';
import { sumRatings } from './comparison';
import type { Design } from './design';
import { isPositiveFinding } from './effect-size';
import { fitSymptomModel, type SymptomModel } from './symptom-model';
import { SIGNIFICANCE_LEVEL } from './thresholds';
import type { TableRow } from './trigger-table';
import { findRowsInWindow } from './windows';

const FALSE_DISCOVERY_RATE = 0.03;
const MIN_CONFOUNDING_SHARE = 0.5;

interface CheckedPair {
  row: TableRow;
  test: AllergenTest;
  correctedPValue: number | null;
}

interface CheckedSymptom {
  ratings: Int8Array;
  model: SymptomModel;
  pairs: CheckedPair[];
}

function isRobust({ row, test, correctedPValue }: CheckedPair): boolean {
  if (correctedPValue === null || correctedPValue > FALSE_DISCOVERY_RATE) return false;
  return isPositiveFinding(row.windowComparisons[test.windowIndex]);
}

/** Returns the allergens that, placed in the same window, leave the robust pair without a significant effect. */
function findInseparableAllergenIds(design: Design, model: SymptomModel, { row, test }: CheckedPair): string[] {
  const { window } = row.windowComparisons[test.windowIndex];
  const exposedRows = design.exposedRows[test.allergenIndex][test.windowIndex];
  return design.allergens
    .filter(({ id }) => id !== row.allergenId)
    .filter(({ times }) => {
      const otherRows = findRowsInWindow(design.entryTimes, times, window);
      return model.createTest([...test.covariates, otherRows])(exposedRows) >= SIGNIFICANCE_LEVEL;
    })
    .map(({ id }) => id);
}

/** Returns the robust allergen that shares the most exposed entries with the pair, if it may explain the pair. */
function findConfoundingAllergenId(design: Design, symptom: CheckedSymptom, { row, test }: CheckedPair): string | null {
  if (!isPositiveFinding(row.comparison) || test.profilePValue < SIGNIFICANCE_LEVEL) return null;
  const exposedRows = new Set(design.exposedRows[test.allergenIndex][0]);
  const countSharedEntries = (otherRows: number[]): number =>
    sumRatings(
      symptom.ratings,
      otherRows.filter((otherRow) => exposedRows.has(otherRow)),
    ).count;
  const candidates = symptom.pairs
    .filter(isRobust)
    .map((other) => {
      const otherRows = design.exposedRows[other.test.allergenIndex];
      const sharedCount = Math.max(
        countSharedEntries(otherRows[0]),
        countSharedEntries(otherRows[other.test.windowIndex]),
      );
      return { allergenId: other.row.allergenId, sharedCount };
    })
    .filter(({ sharedCount }) => sharedCount >= MIN_CONFOUNDING_SHARE * row.comparison.test.count)
    .sort((left, right) => right.sharedCount - left.sharedCount);
  return candidates.length === 0 ? null : candidates[0].allergenId;
}

function getEvidence(pair: CheckedPair, confoundingAllergenId: string | null): Evidence {
  if (!pair.row.comparison.isSufficient) return 'insufficient';
  if (isRobust(pair)) return 'robust';
  if (confoundingAllergenId !== null) return 'confounded';
  return isPositiveFinding(pair.row.comparison) ? 'tentative' : 'none';
}

function gradePair(design: Design, symptom: CheckedSymptom, pair: CheckedPair): TriggerPair {
  const { row, test, correctedPValue } = pair;
  const isRobustPair = isRobust(pair);
  const confoundingAllergenId = isRobustPair ? null : findConfoundingAllergenId(design, symptom, pair);
  return {
    ...row,
    evidence: getEvidence(pair, confoundingAllergenId),
    robustWindow: isRobustPair ? row.windowComparisons[test.windowIndex].window : null,
    correctedPValue,
    confoundingAllergenId,
    inseparableAllergenIds: isRobustPair ? findInseparableAllergenIds(design, symptom.model, pair) : [],
  };
}

/** Adds the evidence level to each row of `table`, which has one list of rows per field. Yields its completed share. */
export function* checkEvidence(design: Design, table: TableRow[][]): Generator<number, TriggerPair[]> {
  const symptoms: CheckedSymptom[] = [];
  for (const [fieldIndex, rows] of table.entries()) {
    const { ratings } = design.fields[fieldIndex];
    const model = fitSymptomModel(design, ratings);
    const selection = selectAllergens(design, model, rows);
    let round = selection.next();
    for (; !round.done; round = selection.next()) yield fieldIndex / table.length;
    symptoms.push({
      ratings,
      model,
      pairs: round.value.map((test, index) => ({ row: rows[index], test, correctedPValue: null })),
    });
  }

  const testedPairs = symptoms.flatMap(({ pairs }) => pairs).filter(({ row }) => row.comparison.isSufficient);
  correctPValues(testedPairs.map(({ test }) => test.pValue)).forEach((correctedPValue, index) => {
    testedPairs[index].correctedPValue = correctedPValue;
  });

  const triggers: TriggerPair[] = [];
  for (const symptom of symptoms) {
    triggers.push(...symptom.pairs.map((pair) => gradePair(design, symptom, pair)));
    yield 1;
  }
  return triggers;
}
