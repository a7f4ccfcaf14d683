import type { MedicationPair } from '@catkin/core';
import type { TextContext } from '../../i18n/record-text';
import { getSymptomName } from '../../services/analysis-service';
import { createKey, type AnalysisView } from './analysis-view';

/** A treatment is one medication against one allergy: "Cetirizine · Cat". */
export function formatTreatment({ catalog }: TextContext, { medicationId, allergenId }: MedicationPair): string {
  return `${catalog.getMedicationName(medicationId)} · ${catalog.getAllergenName(allergenId)}`;
}

/** Returns the key and the pairs of each treatment, in order of first appearance. */
export function groupByTreatment(pairs: MedicationPair[]): [string, MedicationPair[]][] {
  const pairsByKey = new Map<string, MedicationPair[]>();
  for (const pair of pairs) {
    const key = createKey(pair.medicationId, pair.allergenId);
    pairsByKey.set(key, [...(pairsByKey.get(key) ?? []), pair]);
  }
  return [...pairsByKey];
}

export function formatSymptomNames({ result }: AnalysisView, fieldIds: string[]): string {
  return fieldIds.map((fieldId) => getSymptomName(result, fieldId)).join(', ');
}
