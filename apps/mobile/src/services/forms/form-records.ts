import { foldText, type RecordOf, type TimedRecordType } from '@catkin/core';
import type { AppDependencies } from '../dependencies';

/** Bounds the read, so that a form opens as fast on a ten-year diary as on a new one. */
const SCANNED_RECORD_COUNT = 200;

export type RepeatableType = Exclude<TimedRecordType, 'entries'>;

const SUBJECT_KEY_GETTERS: { [Type in RepeatableType]: (record: RecordOf<Type>) => string } = {
  exposures: ({ allergenId }) => allergenId,
  foods: ({ product }) => foldText(product),
  intakes: ({ medicationId }) => medicationId,
};

/** Returns a key that is equal for records of the same allergen, product or medication. */
export function getSubjectKey<Type extends RepeatableType>(type: Type, record: RecordOf<Type>): string {
  return SUBJECT_KEY_GETTERS[type](record);
}

export async function loadRecord<Type extends TimedRecordType>(
  { repository }: AppDependencies,
  type: Type,
  id: string,
): Promise<RecordOf<Type> | null> {
  return (await repository.get(type, id)) ?? null;
}

/** Returns the newest record of each recently logged allergen, product or medication, newest first. */
export async function listRecentRecords<Type extends RepeatableType>(
  { repository }: AppDependencies,
  type: Type,
): Promise<RecordOf<Type>[]> {
  const recordsByKey = new Map<string, RecordOf<Type>>();
  for (const record of await repository.listLatest(type, SCANNED_RECORD_COUNT)) {
    const key = getSubjectKey(type, record);
    if (!recordsByKey.has(key)) recordsByKey.set(key, record);
  }
  return [...recordsByKey.values()];
}
