import { getLocalDate, getLocalTime, getTrailingRange, LIMITS, listDates } from '@catkin/core';
import type { AppDependencies } from '../dependencies';
import { validateLength } from './form-errors';
import { getOptionalText, type FormModel } from './form-model';
import { setWallClock } from './form-timestamp';

/** About one pollen season. */
export const MAX_REPEAT_DAY_COUNT = 90;

export const exposureForm: FormModel<'exposures'> = {
  type: 'exposures',

  createValues: (template, { original }) => ({
    allergenId: template?.allergenId,
    intensity: template?.intensity ?? 2,
    dayCount: 1,
    note: original?.note ?? '',
  }),

  validateValues: ({ allergenId, dayCount, note }, { catalog }) => ({
    allergen: allergenId && catalog.findAllergen(allergenId) ? undefined : { code: 'noAllergen' },
    repeat:
      dayCount > MAX_REPEAT_DAY_COUNT
        ? { code: 'tooManyDays', parameters: { limit: MAX_REPEAT_DAY_COUNT } }
        : undefined,
    note: validateLength(note, LIMITS.noteLength),
  }),

  async saveValues({ repository, crypto }, { timestamp, allergenId, intensity, dayCount, note }, { recordId }) {
    if (!allergenId) throw new Error('allergenId is missing; validateValues must pass before saveValues');
    const exposures = listDates(getTrailingRange(getLocalDate(timestamp), dayCount)).map((date, index) => ({
      id: index === 0 ? recordId : crypto.createUuid(),
      timestamp: setWallClock(timestamp, date, getLocalTime(timestamp)),
      allergenId,
      intensity,
      note: getOptionalText(note),
    }));
    await repository.applyChanges(exposures.map((record) => ({ action: 'put', type: 'exposures', record })));
    return exposures.map(({ id }) => id);
  },
};

export function deleteExposures({ repository }: AppDependencies, ids: string[]): Promise<void> {
  return repository.applyChanges(ids.map((id) => ({ action: 'delete', type: 'exposures', id })));
}
