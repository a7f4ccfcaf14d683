import { LIMITS, type SymptomField } from '@catkin/core';
import { validateLength } from './form-errors';
import { getOptionalText, type FormContext, type FormModel } from './form-model';

type Ratings = Record<string, number>;

/** Returns a copy of `ratings`. An undefined `rating` leaves the field unrated. */
export function setRating(ratings: Ratings, fieldId: string, rating: number | undefined): Ratings {
  const ratingsById = new Map(Object.entries(ratings));
  if (rating === undefined) ratingsById.delete(fieldId);
  else ratingsById.set(fieldId, rating);
  return Object.fromEntries(ratingsById);
}

/** Returns the active fields, and the archived ones that the edited entry has a rating for. */
export function listRatableFields({ symptomFields, original }: FormContext<'entries'>): SymptomField[] {
  return symptomFields.filter(({ id, archived }) => !archived || Object.hasOwn(original?.ratings ?? {}, id));
}

/** Drops the ratings of fields that were archived or deleted while the form or its draft was open. */
function filterRatings(ratings: Ratings, context: FormContext<'entries'>): Ratings {
  const fieldIds = listRatableFields(context).map(({ id }) => id);
  return Object.fromEntries(Object.entries(ratings).filter(([fieldId]) => fieldIds.includes(fieldId)));
}

export const symptomForm: FormModel<'entries'> = {
  type: 'entries',

  createValues: (template, { original }) => ({ ratings: template?.ratings ?? {}, note: original?.note ?? '' }),

  validateValues: ({ ratings, note }, context) => ({
    ratings: Object.keys(filterRatings(ratings, context)).length === 0 ? { code: 'noRating' } : undefined,
    note: validateLength(note, LIMITS.noteLength),
  }),

  async saveValues({ repository }, { timestamp, ratings, note }, context) {
    const id = context.recordId;
    await repository.put('entries', {
      id,
      timestamp,
      ratings: filterRatings(ratings, context),
      note: getOptionalText(note),
    });
    return [id];
  },
};
