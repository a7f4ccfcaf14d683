import { countCharacters } from '@catkin/core';

export type FormFieldName =
  'timestamp' | 'ratings' | 'allergen' | 'repeat' | 'product' | 'amount' | 'medication' | 'dose' | 'note';

export interface FormError {
  /** A key of `forms.errors` in the translations. */
  code:
    | 'future'
    | 'tooLong'
    | 'noRating'
    | 'noAllergen'
    | 'tooManyDays'
    | 'noProduct'
    | 'notANumber'
    | 'ambiguous'
    | 'notPositive'
    | 'tooLarge'
    | 'noMedication'
    | 'unclearMedication';
  parameters?: Record<string, string | number>;
}

/** The keys are in the order of the fields on the screen. A valid field is absent or `undefined`. */
export type FormErrors = Partial<Record<FormFieldName, FormError>>;

export function validateLength(text: string, limit: number): FormError | undefined {
  return countCharacters(text.trim()) > limit ? { code: 'tooLong', parameters: { limit } } : undefined;
}

export function findFirstInvalidField(errors: FormErrors): FormFieldName | undefined {
  return (Object.keys(errors) as FormFieldName[]).find((name) => errors[name]);
}
