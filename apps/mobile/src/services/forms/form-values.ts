import type { FoodContext, FoodEntry, FoodUnit, Intensity } from '@catkin/core';

export interface SymptomValues {
  ratings: Record<string, number>;
  note: string;
}

export interface ExposureValues {
  /** It can be the id of a custom allergen that the user has not finished creating. */
  allergenId?: string;
  intensity: Intensity;
  /** The number of consecutive days that get an exposure, ending on the timestamp's date. */
  dayCount: number;
  note: string;
}

export interface FoodValues {
  product: string;
  amountText: string;
  unit: FoodUnit;
  context: FoodContext;
  /** The meal that the values were taken from. */
  template?: FoodEntry;
  /** The user's own choices, which override the default allergen links. */
  checkedIds: string[];
  uncheckedIds: string[];
}

export interface MedicationValues {
  name: string;
  /** Absent while `name` is still being typed. */
  selection?: { medicationId: string } | 'custom';
  dose: string;
  /** The dose that was filled in with the selection. It is cleared with it, unless the user has changed it. */
  latestDose?: string;
}

export interface ValuesByType {
  entries: SymptomValues;
  exposures: ExposureValues;
  foods: FoodValues;
  intakes: MedicationValues;
}
