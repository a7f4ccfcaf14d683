import type { Exposure, FoodEntry, MedicationIntake, SymptomEntry } from '@catkin/core';
import { createAllergenColumns, createMedicationColumns } from './catalog-references';
import { createTimedColumns, OLDEST_FIRST, type Table } from './table';

type EntryRow = Pick<SymptomEntry, 'id' | 'timestamp'> & { ratings: string; note: string | null };
type ExposureRow = Omit<Exposure, 'note'> & { note: string | null };
type FoodRow = Omit<FoodEntry, 'allergenIds'> & { allergenIds: string };
type IntakeRow = Omit<MedicationIntake, 'dose'> & { dose: string | null };

export const ENTRIES_TABLE: Table<SymptomEntry, EntryRow> = {
  name: 'entries',
  idColumn: 'id',
  selectList: `id, timestamp, note,
    (SELECT json_group_object(field_id, rating) FROM ratings WHERE entry_id = entries.id) AS ratings`,
  orderBy: OLDEST_FIRST,
  toRow: (entry) => ({ ...createTimedColumns(entry, entry.note), note: entry.note ?? null }),
  fromRow: ({ id, timestamp, ratings, note }) => ({
    id,
    timestamp,
    ratings: JSON.parse(ratings),
    ...(note !== null && { note }),
  }),
  child: {
    name: 'ratings',
    parentColumn: 'entry_id',
    toRows: ({ id, ratings }) =>
      Object.entries(ratings).map(([fieldId, rating]) => ({ entry_id: id, field_id: fieldId, rating })),
  },
};

export const EXPOSURES_TABLE: Table<Exposure, ExposureRow> = {
  name: 'exposures',
  idColumn: 'id',
  selectList: 'id, allergen_id AS allergenId, timestamp, intensity, note',
  orderBy: OLDEST_FIRST,
  toRow: (exposure) => ({
    ...createTimedColumns(exposure, exposure.note),
    ...createAllergenColumns(exposure.allergenId),
    intensity: exposure.intensity,
    note: exposure.note ?? null,
  }),
  fromRow: ({ note, ...exposure }) => (note === null ? exposure : { ...exposure, note }),
};

export const FOODS_TABLE: Table<FoodEntry, FoodRow> = {
  name: 'foods',
  idColumn: 'id',
  selectList: `id, timestamp, product, amount, unit, context,
    (SELECT json_group_array(allergen_id ORDER BY position) FROM food_allergens WHERE food_id = foods.id) AS allergenIds`,
  orderBy: OLDEST_FIRST,
  toRow: (food) => ({
    ...createTimedColumns(food, food.product),
    product: food.product,
    amount: food.amount,
    unit: food.unit,
    context: food.context,
  }),
  fromRow: (row) => ({ ...row, allergenIds: JSON.parse(row.allergenIds) }),
  child: {
    name: 'food_allergens',
    parentColumn: 'food_id',
    toRows: ({ id, allergenIds }) =>
      allergenIds.map((allergenId, position) => ({ food_id: id, position, ...createAllergenColumns(allergenId) })),
  },
};

export const INTAKES_TABLE: Table<MedicationIntake, IntakeRow> = {
  name: 'intakes',
  idColumn: 'id',
  selectList: 'id, medication_id AS medicationId, timestamp, dose',
  orderBy: OLDEST_FIRST,
  toRow: (intake) => ({
    ...createTimedColumns(intake, intake.dose),
    ...createMedicationColumns(intake.medicationId),
    dose: intake.dose ?? null,
  }),
  fromRow: ({ dose, ...intake }) => (dose === null ? intake : { ...intake, dose }),
};
