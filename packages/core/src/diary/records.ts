import type { Timestamp } from './timestamp';

export const LANGUAGES = ['en', 'de', 'fr', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export const ALLERGEN_CATEGORIES = [
  'food',
  'pollen',
  'animal',
  'mite',
  'mould',
  'venom',
  'chemical',
  'medication',
  'other',
] as const;
export type AllergenCategory = (typeof ALLERGEN_CATEGORIES)[number];

export const MEDICATION_CLASSES = [
  'antihistamine',
  'nasal spray',
  'eye drops',
  'corticosteroid',
  'bronchodilator',
  'other',
] as const;
export type MedicationClass = (typeof MEDICATION_CLASSES)[number];

export const FOOD_UNITS = ['portion', 'g', 'ml', 'piece'] as const;
export type FoodUnit = (typeof FOOD_UNITS)[number];

export const FOOD_CONTEXTS = ['home', 'restaurant', 'cafeteria', 'other'] as const;
export type FoodContext = (typeof FOOD_CONTEXTS)[number];

export const INTENSITIES = [1, 2, 3] as const;
export type Intensity = (typeof INTENSITIES)[number];

export interface SymptomField {
  id: string;
  name: string;
  order: number;
  archived: boolean;
  createdAt: Timestamp;
}

export interface SymptomEntry {
  id: string;
  timestamp: Timestamp;
  /** Integer ratings from 0 to 10 by field id. An unrated field has no key. */
  ratings: Record<string, number>;
  note?: string;
}

export interface Allergen {
  id: string;
  /** Translation key of a catalogue allergen. */
  nameKey?: string;
  /** Name of a custom allergen, exactly as entered. */
  customName?: string;
  category: AllergenCategory;
  isCustom: boolean;
  onsetH: number;
  peakH: number;
  /** Counted from `onsetH`. */
  durationH: number;
  /** Month numbers from 1 to 12. Empty means year-round. */
  seasonMonths: number[];
  crossReactIds: string[];
  suggestedSymptoms: string[];
  keywords: string[];
}

export interface UserAllergen {
  allergenId: string;
  addedAt: Timestamp;
}

export interface Exposure {
  id: string;
  allergenId: string;
  timestamp: Timestamp;
  intensity: Intensity;
  note?: string;
}

export interface FoodEntry {
  id: string;
  timestamp: Timestamp;
  product: string;
  amount: number;
  unit: FoodUnit;
  context: FoodContext;
  allergenIds: string[];
}

export interface Medication {
  id: string;
  generic: string;
  brandNames: string[];
  class: MedicationClass;
  isCustom: boolean;
}

export interface MedicationIntake {
  id: string;
  medicationId: string;
  timestamp: Timestamp;
  dose?: string;
}

/** The records that have a timestamp and appear on a day's timeline. */
export interface TimedRecords {
  entries: SymptomEntry[];
  exposures: Exposure[];
  foods: FoodEntry[];
  intakes: MedicationIntake[];
}

/** Every user record, under the key that it has in a backup file. */
export interface Diary extends TimedRecords {
  symptomFields: SymptomField[];
  userAllergens: UserAllergen[];
  customAllergens: Allergen[];
  customMedications: Medication[];
}

export type RecordType = keyof Diary;
export type RecordOf<Type extends RecordType> = Diary[Type][number];

export const TIMED_RECORD_TYPES = ['entries', 'exposures', 'foods', 'intakes'] as const;
export type TimedRecordType = (typeof TIMED_RECORD_TYPES)[number];

/** A timed record tagged with its type, for lists that mix the four types. */
export type TimelineItem = { [Type in TimedRecordType]: { type: Type; record: RecordOf<Type> } }[TimedRecordType];
