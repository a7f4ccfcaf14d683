import { MIN_GROUP_SIZE, type Analysis, type MedicationPair, type TriggerPair } from '@catkin/core';
import type { ReactElement } from 'react';
import { getEvidenceRank, type ComparedPair } from '../../i18n/analysis-columns';
import type { TextContext } from '../../i18n/record-text';
import type { AnalysisResult } from '../../services/analysis-service';
import type { AnalysisFilter } from '../../store/analysis-store';

/** What every level needs to list its rows. */
export interface AnalysisView {
  context: TextContext;
  result: AnalysisResult;
  filter: AnalysisFilter;
}

/** The body of the screen's list. */
export interface ListContent {
  /** Each has a key. They are mounted only near the viewport. */
  rows: ReactElement[];
  /** Set when `rows` hold a table, which scrolls sideways under its sticky header row. */
  table?: { width: number; headerIndex: number };
}

/** Drops the ids that `analysis` lacks, as after a change of range or a deletion. */
export function getActiveFilter({ allergenId, medicationId }: AnalysisFilter, analysis: Analysis): AnalysisFilter {
  return {
    allergenId: analysis.allergenIds.find((id) => id === allergenId),
    medicationId: analysis.medicationIds.find((id) => id === medicationId),
  };
}

export function matchesFilter(id: string, filterId: string | undefined): boolean {
  return filterId === undefined || id === filterId;
}

/** Ids from a backup can hold any separator, so they are not simply joined. */
export function createKey(...parts: string[]): string {
  return JSON.stringify(parts);
}

function compareCohensD(left: ComparedPair, right: ComparedPair): number {
  return (left.comparison.effect?.cohensD ?? 0) - (right.comparison.effect?.cohensD ?? 0);
}

/** Returns the filtered pairs: the strongest evidence first, and within it the largest d. */
export function listTriggerPairs({ result, filter }: AnalysisView): TriggerPair[] {
  return result.analysis.triggers
    .filter(({ allergenId }) => matchesFilter(allergenId, filter.allergenId))
    .sort((left, right) => getEvidenceRank(right) - getEvidenceRank(left) || compareCohensD(right, left));
}

/** Returns the allergens with a consistent pattern first, since a medication matters most against those. */
export function listAllergyIds({ allergenIds, triggers }: Analysis): string[] {
  const robustIds = triggers.filter(({ evidence }) => evidence === 'robust').map(({ allergenId }) => allergenId);
  return [...new Set([...robustIds, ...allergenIds])];
}

/** Returns the filtered pairs: those with enough entries first, by allergy, and within it the lowest d. */
export function listMedicationPairs({ result, filter }: AnalysisView): MedicationPair[] {
  const allergyIds = listAllergyIds(result.analysis);
  return result.analysis.medications
    .filter(({ allergenId }) => matchesFilter(allergenId, filter.allergenId))
    .filter(({ medicationId }) => matchesFilter(medicationId, filter.medicationId))
    .sort(
      (left, right) =>
        Number(right.comparison.isSufficient) - Number(left.comparison.isSufficient) ||
        allergyIds.indexOf(left.allergenId) - allergyIds.indexOf(right.allergenId) ||
        compareCohensD(left, right),
    );
}

/** Whether an insufficient pair's progress refers to its test group, which `DataGap.limitingGroup` also puts first. */
export function lacksTestEntries({ comparison }: ComparedPair): boolean {
  return comparison.test.count < MIN_GROUP_SIZE;
}

/** Returns the 3 of "3 of 5" for an insufficient pair. */
export function getProgressCount(pair: ComparedPair): number {
  return (lacksTestEntries(pair) ? pair.comparison.test : pair.comparison.control).count;
}
