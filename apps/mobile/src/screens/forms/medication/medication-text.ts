import type { Medication, MedicationMatch } from '@catkin/core';
import type { TFunction } from 'i18next';
import type { TextContext } from '../../../i18n/record-text';

/** `medication` is undefined for a custom medication that is not stored yet. */
export function getMedicationKind(t: TFunction, medication: Medication | undefined): string {
  return !medication || medication.isCustom
    ? t('forms.medication.custom')
    : t(`common.medicationClasses.${medication.class}`);
}

/** A brand is shown with its ingredient and countries, because one brand can mean several ingredients. */
export function formatMedicationMatch(
  { t, catalog }: TextContext,
  { medication, brand }: MedicationMatch,
): { title: string; detail: string } {
  const name = catalog.getMedicationName(medication.id);
  if (!brand) return { title: name, detail: getMedicationKind(t, medication) };
  return { title: brand.name, detail: [name, brand.countries.join(', ')].filter(Boolean).join(' · ') };
}
