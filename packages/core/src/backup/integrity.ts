import { ALLERGENS, MEDICATIONS } from '../catalog';
import type { Diary, RecordType } from '../diary';
import { createBackupError, type BackupError } from './backup-error';
import { getRecordId, RECORD_TYPES } from './record-types';

type Identified = { readonly id: string };

const CATALOG_ITEMS: Partial<Record<RecordType, readonly Identified[]>> = {
  customAllergens: ALLERGENS,
  customMedications: MEDICATIONS,
};

function collectIds(items: readonly Identified[]): Set<string> {
  return new Set(items.map(({ id }) => id));
}

function findDuplicateId(diary: Diary): BackupError | undefined {
  for (const type of RECORD_TYPES) {
    const usedIds = collectIds(CATALOG_ITEMS[type] ?? []);
    const idKey = type === 'userAllergens' ? 'allergenId' : 'id';
    for (const [index, id] of diary[type].map(getRecordId).entries()) {
      if (usedIds.has(id)) return createBackupError('duplicateId', [type, index, idKey], id);
      usedIds.add(id);
    }
  }
  return undefined;
}

/** `crossReactIds` are not checked: they only feed the profile card, and can outlive a deleted custom allergen. */
function findUnknownReference(diary: Diary): BackupError | undefined {
  const fieldIds = collectIds(diary.symptomFields);
  const allergenIds = collectIds([...ALLERGENS, ...diary.customAllergens]);
  const medicationIds = collectIds([...MEDICATIONS, ...diary.customMedications]);
  const references: [type: RecordType, key: string, knownIds: Set<string>, idsByRecord: string[][]][] = [
    ['entries', 'ratings', fieldIds, diary.entries.map(({ ratings }) => Object.keys(ratings))],
    ['exposures', 'allergenId', allergenIds, diary.exposures.map(({ allergenId }) => [allergenId])],
    ['foods', 'allergenIds', allergenIds, diary.foods.map((food) => food.allergenIds)],
    ['intakes', 'medicationId', medicationIds, diary.intakes.map(({ medicationId }) => [medicationId])],
    ['userAllergens', 'allergenId', allergenIds, diary.userAllergens.map(({ allergenId }) => [allergenId])],
  ];
  for (const [type, key, knownIds, idsByRecord] of references) {
    for (const [index, ids] of idsByRecord.entries()) {
      const unknownId = ids.find((id) => !knownIds.has(id));
      if (unknownId !== undefined) return createBackupError('unknownReference', [type, index, key], unknownId);
    }
  }
  return undefined;
}

/** Returns the first duplicate id, or else the first reference that neither `diary` nor the catalogue resolves. */
export function findIntegrityError(diary: Diary): BackupError | undefined {
  return findDuplicateId(diary) ?? findUnknownReference(diary);
}
