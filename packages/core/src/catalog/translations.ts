import type { Language, MedicationClass } from '../diary';
import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';

interface CatalogTranslation {
  /** By `nameKey`: the display name, followed by its search synonyms. */
  allergens: Record<string, string[]>;
  /** By medication id: the display name, followed by its search synonyms. */
  medications: Record<string, string[]>;
  /** Search terms that find every medication of a class. */
  medicationClasses: Record<MedicationClass, string[]>;
  symptoms: Record<string, string>;
  crossReactionReasons: Record<string, string>;
}

export const TRANSLATIONS: Record<Language, CatalogTranslation> = { en, de, fr, es };
