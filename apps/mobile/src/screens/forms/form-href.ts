import type { TimedRecordType } from '@catkin/core';
import type { Href } from 'expo-router';
import { createHref } from '../../hooks/use-route-params';

/** Without `id`, the form creates a record on the date that the Day screen shows. */
export type FormParams = {
  /** The record to edit. */
  id?: string;
  /** A record whose values fill in the new one. */
  copyId?: string;
  /** The unsaved draft to continue. */
  draftId?: string;
  /** Presets every active field of the symptom form to 0. */
  noSymptoms?: '1';
  /** Preselects the allergen of the exposure form. */
  allergenId?: string;
};

const FORM_PATHS = {
  entries: '/log/symptoms',
  exposures: '/log/exposure',
  foods: '/log/food',
  intakes: '/log/medication',
} as const satisfies Record<TimedRecordType, string>;

export function getFormHref(type: TimedRecordType, params?: FormParams): Href {
  return createHref(FORM_PATHS[type], params);
}
