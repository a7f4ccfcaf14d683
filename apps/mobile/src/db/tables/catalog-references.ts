import { ALLERGENS, MEDICATIONS } from '@catkin/core';
import type { Row } from './table';

const CATALOG_ALLERGEN_IDS = new Set(ALLERGENS.map(({ id }) => id));
const CATALOG_MEDICATION_IDS = new Set(MEDICATIONS.map(({ id }) => id));

export function createAllergenColumns(id: string): Row {
  return { allergen_id: id, custom_allergen_id: CATALOG_ALLERGEN_IDS.has(id) ? null : id };
}

export function createMedicationColumns(id: string): Row {
  return { medication_id: id, custom_medication_id: CATALOG_MEDICATION_IDS.has(id) ? null : id };
}
