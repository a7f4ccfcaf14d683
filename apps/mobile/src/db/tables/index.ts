import type { RecordOf, RecordType } from '@catkin/core';
import {
  CUSTOM_ALLERGENS_TABLE,
  CUSTOM_MEDICATIONS_TABLE,
  SYMPTOM_FIELDS_TABLE,
  USER_ALLERGENS_TABLE,
} from './definition-tables';
import type { Table } from './table';
import { ENTRIES_TABLE, EXPOSURES_TABLE, FOODS_TABLE, INTAKES_TABLE } from './timed-tables';

export const TABLES: { [Type in RecordType]: Table<RecordOf<Type>> } = {
  symptomFields: SYMPTOM_FIELDS_TABLE,
  userAllergens: USER_ALLERGENS_TABLE,
  customAllergens: CUSTOM_ALLERGENS_TABLE,
  customMedications: CUSTOM_MEDICATIONS_TABLE,
  entries: ENTRIES_TABLE,
  exposures: EXPOSURES_TABLE,
  foods: FOODS_TABLE,
  intakes: INTAKES_TABLE,
};
