import {
  ALLERGENS,
  getAllergenName,
  getMedicationName,
  MEDICATIONS,
  type Allergen,
  type Diary,
  type Language,
  type Medication,
} from '@catkin/core';

/** The bundled catalogue together with the user's custom items, named in one language. */
export interface Catalog {
  allergens: Allergen[];
  medications: Medication[];
  findAllergen(id: string): Allergen | undefined;
  findMedication(id: string): Medication | undefined;
  /** Returns an empty string for an unknown `id`, which a screen can hold for a moment after a deletion. */
  getAllergenName(id: string): string;
  getMedicationName(id: string): string;
}

export function createCatalog(
  customItems: Pick<Diary, 'customAllergens' | 'customMedications'>,
  language: Language,
): Catalog {
  const allergens = [...customItems.customAllergens, ...ALLERGENS];
  const medications = [...customItems.customMedications, ...MEDICATIONS];
  const allergensById = new Map(allergens.map((allergen) => [allergen.id, allergen]));
  const medicationsById = new Map(medications.map((medication) => [medication.id, medication]));

  return {
    allergens,
    medications,
    findAllergen: (id) => allergensById.get(id),
    findMedication: (id) => medicationsById.get(id),
    getAllergenName(id) {
      const allergen = allergensById.get(id);
      return allergen ? getAllergenName(allergen, language) : '';
    },
    getMedicationName(id) {
      const medication = medicationsById.get(id);
      return medication ? getMedicationName(medication, language) : '';
    },
  };
}
