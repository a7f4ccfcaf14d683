import * as v from 'valibot';
import {
  ALLERGEN_CATEGORIES,
  countCharacters,
  FOOD_CONTEXTS,
  FOOD_UNITS,
  INTENSITIES,
  LANGUAGES,
  LIMITS,
  MEDICATION_CLASSES,
} from '../diary';
import { BACKUP_SCHEMA_VERSION, type Backup } from './backup';
import { TimestampSchema } from './timestamp-schema';
import {
  createIntegerSchema,
  createNumberSchema,
  OptionalTextSchema,
  RatingsSchema,
  RequiredTextSchema,
  TextSchema,
} from './value-schemas';

const IdSchema = RequiredTextSchema;
const HoursSchema = createNumberSchema(0, LIMITS.profileHours);

const SymptomFieldSchema = v.object({
  id: IdSchema,
  name: v.pipe(
    RequiredTextSchema,
    v.check((name) => countCharacters(name) <= LIMITS.fieldNameLength, 'outOfRange'),
  ),
  order: v.pipe(v.number(), v.safeInteger()),
  archived: v.boolean(),
  createdAt: TimestampSchema,
});

const SymptomEntrySchema = v.object({
  id: IdSchema,
  timestamp: TimestampSchema,
  ratings: RatingsSchema,
  note: OptionalTextSchema,
});

const ExposureSchema = v.object({
  id: IdSchema,
  allergenId: IdSchema,
  timestamp: TimestampSchema,
  intensity: v.picklist(INTENSITIES),
  note: OptionalTextSchema,
});

const FoodEntrySchema = v.object({
  id: IdSchema,
  timestamp: TimestampSchema,
  product: RequiredTextSchema,
  amount: v.pipe(createNumberSchema(0, LIMITS.amount), v.gtValue(0, 'outOfRange')),
  unit: v.picklist(FOOD_UNITS),
  context: v.picklist(FOOD_CONTEXTS),
  // A repeated link would count the food's dose twice.
  allergenIds: v.pipe(
    v.array(IdSchema),
    v.transform((ids) => [...new Set(ids)]),
  ),
});

const MedicationIntakeSchema = v.object({
  id: IdSchema,
  medicationId: IdSchema,
  timestamp: TimestampSchema,
  dose: OptionalTextSchema,
});

const UserAllergenSchema = v.object({ allergenId: IdSchema, addedAt: TimestampSchema });

const CustomAllergenSchema = v.object({
  id: IdSchema,
  customName: RequiredTextSchema,
  category: v.picklist(ALLERGEN_CATEGORIES),
  isCustom: v.literal(true),
  onsetH: HoursSchema,
  peakH: HoursSchema,
  durationH: HoursSchema,
  seasonMonths: v.array(createIntegerSchema(1, 12)),
  crossReactIds: v.array(IdSchema),
  suggestedSymptoms: v.array(TextSchema),
  keywords: v.array(TextSchema),
});

const CustomMedicationSchema = v.object({
  id: IdSchema,
  generic: RequiredTextSchema,
  brandNames: v.array(TextSchema),
  class: v.picklist(MEDICATION_CLASSES),
  isCustom: v.literal(true),
});

/** An unreadable setting takes its default, since it is no reason to refuse the records. */
const SettingsSchema = v.object({
  language: v.fallback(v.nullable(v.picklist(LANGUAGES)), null),
  biometrics: v.fallback(v.boolean(), false),
  disclaimerAccepted: v.fallback(v.boolean(), false),
});

export const BackupSchema: v.GenericSchema<unknown, Backup> = v.object({
  schemaVersion: v.literal(BACKUP_SCHEMA_VERSION),
  exportedAt: TimestampSchema,
  settings: v.nullish(SettingsSchema, v.getFallbacks(SettingsSchema)),
  symptomFields: v.array(SymptomFieldSchema),
  entries: v.array(SymptomEntrySchema),
  exposures: v.array(ExposureSchema),
  foods: v.array(FoodEntrySchema),
  intakes: v.array(MedicationIntakeSchema),
  userAllergens: v.array(UserAllergenSchema),
  customAllergens: v.array(CustomAllergenSchema),
  customMedications: v.array(CustomMedicationSchema),
});
