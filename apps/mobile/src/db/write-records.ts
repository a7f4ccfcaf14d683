import { RECORD_TYPES, type Diary, type RecordOf, type RecordType } from '@catkin/core';
import type { Change } from './repository';
import type { SqlDatabase } from './sql-database';
import { TABLES } from './tables';
import { insertRows, splitIntoBatches, upsertRow } from './write-rows';

// Every function here expects an open transaction.

export async function putRecord<Type extends RecordType>(
  database: SqlDatabase,
  type: Type,
  record: RecordOf<Type>,
): Promise<void> {
  const { name, idColumn, toRow, child } = TABLES[type];
  const row = toRow(record);
  await upsertRow(database, name, idColumn, row);
  if (!child) return;
  await database.runAsync(`DELETE FROM ${child.name} WHERE ${child.parentColumn} = ?`, [row[idColumn]]);
  await insertRows(database, child.name, child.toRows(record));
}

export async function deleteRecord(database: SqlDatabase, type: RecordType, id: string): Promise<void> {
  const { name, idColumn } = TABLES[type];
  await database.runAsync(`DELETE FROM ${name} WHERE ${idColumn} = ?`, [id]);
}

export async function applyChanges(database: SqlDatabase, changes: Change[]): Promise<void> {
  for (const change of changes) {
    if (change.action === 'put') await putRecord(database, change.type, change.record);
    else await deleteRecord(database, change.type, change.id);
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
