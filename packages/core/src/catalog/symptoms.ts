import { foldText, LANGUAGES, type Language, type SymptomField } from '../diary';
import { TRANSLATIONS } from './translations';

/** Translates an item of `suggestedSymptoms`. Free text, which an imported custom allergen can hold, is returned as is. */
export function getSymptomName(symptomId: string, language: Language): string {
  const { symptoms } = TRANSLATIONS[language];
  return Object.hasOwn(symptoms, symptomId) ? symptoms[symptomId] : symptomId;
}

/**
 * Returns the field that has the symptom's name in any language, preferring an active field to an archived one.
 * Field names are user text, so they keep the language in which they were created.
 */
export function findSymptomField(fields: SymptomField[], symptomId: string): SymptomField | undefined {
  const names = LANGUAGES.map((language) => foldText(getSymptomName(symptomId, language)));
  const matches = fields.filter((field) => names.includes(foldText(field.name)));
  return matches.find((field) => !field.archived) ?? matches[0];
}
