import { foldText, getMedicationName, LANGUAGES, type Medication } from '@catkin/core';

function listGenericNames(medication: Medication): string[] {
  return [medication.generic, ...LANGUAGES.map((language) => getMedicationName(medication, language))];
}

/**
 * Returns the medications that `name` can mean when it is a complete generic or brand name. A brand also counts
 * with its variants, whose ingredient can differ: `Benadryl` includes `Benadryl One a Day`.
 */
export function findMedicationsByName(medications: Medication[], name: string): Medication[] {
  const foldedName = foldText(name);
  const isEqual = (candidate: string): boolean => foldText(candidate) === foldedName;
  const isVariant = (brandName: string): boolean => `${foldText(brandName)} `.startsWith(`${foldedName} `);

  const genericMatches = medications.filter((medication) => listGenericNames(medication).some(isEqual));
  if (genericMatches.length > 0) return genericMatches;
  const isBrand = medications.some(({ brandNames }) => brandNames.some(isEqual));
  return isBrand ? medications.filter(({ brandNames }) => brandNames.some(isVariant)) : [];
}
