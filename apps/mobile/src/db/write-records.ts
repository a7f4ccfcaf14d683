import { getRecordId, RECORD_TYPES, type Diary, type RecordOf, type RecordType } from '@catkin/core';
import type { Change } from './repository';
import type { SqlDatabase } from './sql-database';
import { TABLES } from './tables';
import { insertRows, splitIntoBatches, upsertRows } from './write-rows';

// Every function here expects an open transaction.

/** Of several `records` with one id, the last is stored. */
export async function putRecords<Type extends RecordType>(
  database: SqlDatabase,
  type: Type,
  records: RecordOf<Type>[],
): Promise<void> {
  const { name, idColumn, toRow, child } = TABLES[type];
  const recordsById = new Map(records.map((record) => [getRecordId(record), record]));
  for (const batch of splitIntoBatches([...recordsById.values()])) {
    await upsertRows(database, name, idColumn, batch.map(toRow));
    if (!child) continue;
    const placeholders = batch.map(() => '?').join();
    await database.runAsync(
      `DELETE FROM ${child.name} WHERE ${child.parentColumn} IN (${placeholders})`,
      batch.map(getRecordId),
    );
    await insertRows(database, child.name, batch.flatMap(child.toRows));
  }
}

export async function deleteRecord(database: SqlDatabase, type: RecordType, id: string): Promise<void> {
  const { name, idColumn } = TABLES[type];
  await database.runAsync(`DELETE FROM ${name} WHERE ${idColumn} = ?`, [id]);
}

/** Consecutive puts of one type are written together, since linking past meals can change thousands. */
export async function applyChanges(database: SqlDatabase, changes: Change[]): Promise<void> {
  let pendingRecords: RecordOf<RecordType>[] = [];
  for (const [index, change] of changes.entries()) {
    if (change.action === 'delete') {
      await deleteRecord(database, change.type, change.id);
      continue;
    }
    pendingRecords.push(change.record);
    const nextChange = changes.at(index + 1);
    if (nextChange?.action === 'put' && nextChange.type === change.type) continue;
    await putRecords(database, change.type, pendingRecords);
    pendingRecords = [];
  }
}

export async function deleteAllRecords(database: SqlDatabase): Promise<void> {
  // Referring rows go first, so that no deletion has to search for rows that refer to it.
  for (const type of [...RECORD_TYPES].reverse()) {
    const { name, child } = TABLES[type];
    if (child) await database.execAsync(`DELETE FROM ${child.name}`);
    await database.execAsync(`DELETE FROM ${name}`);
  }
}

async function insertRecords<Type extends RecordType>(
  database: SqlDatabase,
  type: Type,
  records: RecordOf<Type>[],
): Promise<void> {
  const { name, toRow, child } = TABLES[type];
  await insertRows(database, name, records.map(toRow));
  if (child) await insertRows(database, child.name, records.flatMap(child.toRows));
}

export async function insertDiary(
  database: SqlDatabase,
  diary: Diary,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const totalCount = RECORD_TYPES.reduce((count, type) => count + diary[type].length, 0);
  let insertedCount = 0;
  for (const type of RECORD_TYPES) {
    for (const batch of splitIntoBatches<RecordOf<RecordType>>(diary[type])) {
      onProgress?.(insertedCount / totalCount);
      await insertRecords(database, type, batch);
      insertedCount += batch.length;
    }
  }
  onProgress?.(1);
}
