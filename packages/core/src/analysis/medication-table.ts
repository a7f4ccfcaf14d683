import type { MedicationPair, OddsRatio } from './analysis-types';
import { compareGroups, sumRatings } from './comparison';
import type { Design } from './design';
import { fitOddsRatios } from './odds-ratios';
import { UNRATED, type EventSeries, type RatingColumn } from './timeline';
import { findRowsInWindow, MEDICATION_WINDOW } from './windows';

/** The rows that are exposed to one allergen. Those medicated with other medications only are in neither group. */
interface TreatmentGroups {
  allergenId: string;
  treatedRows: number[];
  untreatedRows: number[];
}

function listTreatmentGroups(design: Design, medication: EventSeries): TreatmentGroups[] {
  const treatedRows = new Set(findRowsInWindow(design.entryTimes, medication.times, MEDICATION_WINDOW));
  const medicatedRows = new Set(design.medicatedRows);
  return design.exposedRows.map(([profileRows], allergenIndex) => ({
    allergenId: design.allergens[allergenIndex].id,
    treatedRows: profileRows.filter((row) => treatedRows.has(row)),
    untreatedRows: profileRows.filter((row) => !medicatedRows.has(row)),
  }));
}

/** In these rows the allergen is constant, and the predictor for any medication equals the treatment. */
function fitTreatmentOddsRatio(design: Design, ratings: Int8Array, groups: TreatmentGroups): OddsRatio {
  const ratedRows = groups.treatedRows.concat(groups.untreatedRows).filter((row) => ratings[row] !== UNRATED);
  return fitOddsRatios(design, ratings, ratedRows)(design.medicatedPredictor);
}

function compareTreatment(
  design: Design,
  field: RatingColumn,
  groups: TreatmentGroups,
): Omit<MedicationPair, 'medicationId'> {
  const { id: fieldId, ratings } = field;
  const comparison = compareGroups(sumRatings(ratings, groups.treatedRows), sumRatings(ratings, groups.untreatedRows));
  return {
    allergenId: groups.allergenId,
    fieldId,
    comparison,
    oddsRatio: comparison.isSufficient ? fitTreatmentOddsRatio(design, ratings, groups) : { status: 'insufficient' },
  };
}

/** Compares every medication, field and allergen. Yields its completed share after each regression. */
export function* createMedicationPairs(design: Design): Generator<number, MedicationPair[]> {
  const pairCount = design.medications.length * design.fields.length * design.allergens.length;
  const pairs: MedicationPair[] = [];
  for (const medication of design.medications) {
    const groupsByAllergen = listTreatmentGroups(design, medication);
    for (const field of design.fields) {
      for (const groups of groupsByAllergen) {
        const pair = { medicationId: medication.id, ...compareTreatment(design, field, groups) };
        pairs.push(pair);
        if (pair.comparison.isSufficient) yield pairs.length / pairCount;
      }
    }
  }
  return pairs;
}
