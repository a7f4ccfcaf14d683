import { MEDICATION_CLASSES, type Language, type Medication, type MedicationClass } from '../diary';
import antihistamine from './data/medications/antihistamine.json';
import bronchodilator from './data/medications/bronchodilator.json';
import corticosteroid from './data/medications/corticosteroid.json';
import eyeDrops from './data/medications/eye-drops.json';
import nasalSpray from './data/medications/nasal-spray.json';
import other from './data/medications/other.json';
import { TRANSLATIONS } from './translations';

export interface Brand {
  name: string;
  /** Any of `DE`, `FR`, `ES`, `UK` and `US`. Empty for the brand of a custom medication. */
  countries: string[];
}

interface MedicationDefinition {
  id: string;
  generic: string;
  brands: Brand[];
}

const DEFINITIONS_BY_CLASS: Record<MedicationClass, MedicationDefinition[]> = {
  antihistamine,
  'nasal spray': nasalSpray,
  'eye drops': eyeDrops,
  corticosteroid,
  bronchodilator,
  other,
};

const BRANDS_BY_MEDICATION_ID = new Map(
  Object.values(DEFINITIONS_BY_CLASS).flatMap((definitions) => definitions.map(({ id, brands }) => [id, brands])),
);

export const MEDICATIONS: Medication[] = MEDICATION_CLASSES.flatMap((medicationClass) =>
  DEFINITIONS_BY_CLASS[medicationClass].map(({ id, generic, brands }) => ({
    id,
    generic,
    brandNames: brands.map((brand) => brand.name),
    class: medicationClass,
    isCustom: false,
  })),
);

export function getBrands(medication: Medication): Brand[] {
  return BRANDS_BY_MEDICATION_ID.get(medication.id) ?? medication.brandNames.map((name) => ({ name, countries: [] }));
}

/** Returns the display name, followed by the search synonyms. A custom medication has only its name. */
export function getMedicationTerms(medication: Medication, language: Language): string[] {
  return medication.isCustom ? [medication.generic] : TRANSLATIONS[language].medications[medication.id];
}

export function getMedicationName(medication: Medication, language: Language): string {
  return getMedicationTerms(medication, language)[0];
}
