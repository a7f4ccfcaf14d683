import type { Diary, TimedRecordType } from '@catkin/core';
import type { Settings } from '../db/repository';
import type { AppDependencies } from './dependencies';

/** The small record sets that most screens refer to. They are loaded before the first screen and after each write. */
export interface ReferenceData extends Omit<Diary, TimedRecordType> {
  settings: Settings;
}

export async function loadReferenceData({ repository }: AppDependencies): Promise<ReferenceData> {
  await repository.open();
  return {
    settings: await repository.getSettings(),
    symptomFields: await repository.list('symptomFields'),
    userAllergens: await repository.list('userAllergens'),
    customAllergens: await repository.list('customAllergens'),
    customMedications: await repository.list('customMedications'),
  };
}
