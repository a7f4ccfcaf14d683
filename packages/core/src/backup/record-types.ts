import { TIMED_RECORD_TYPES, type RecordOf, type RecordType } from '../diary';

/** Every record type, with referenced types before the types that refer to them. */
export const RECORD_TYPES: readonly RecordType[] = [
  'symptomFields',
  'customAllergens',
  'customMedications',
  'userAllergens',
  ...TIMED_RECORD_TYPES,
];

export function getRecordId(record: RecordOf<RecordType>): string {
  return 'id' in record ? record.id : record.allergenId;
}
