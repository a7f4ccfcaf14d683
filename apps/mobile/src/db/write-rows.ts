import type { SqlDatabase } from './sql-database';
import type { Row } from './tables/table';

/** Each statement crosses to native code, so rows are batched, far below SQLite's limit of 32,766 parameters. */
const BATCH_SIZE = 500;

export function splitIntoBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

/** Inserts `rows`, which all have the same keys in the same order. */
export async function insertRows(
  database: SqlDatabase,
  tableName: string,
  rows: Row[],
  conflictClause = '',
): Promise<void> {
  for (const batch of splitIntoBatches(rows)) {
    const columns = Object.keys(batch[0]);
    const placeholders = `(${columns.map(() => '?').join()})`;
    await database.runAsync(
      `INSERT INTO ${tableName} (${columns.join()}) VALUES ${batch.map(() => placeholders).join()} ${conflictClause}`,
      batch.flatMap((row) => Object.values(row)),
    );
  }
}

/**
 * `rows` must not be empty. An update keeps the row's `rowid`, and so its position in insertion order. `INSERT OR REPLACE` would not.
 * It leaves `keyColumn` unassigned, since assigning a key makes SQLite visit every row that refers to it.
 */
export function upsertRows(database: SqlDatabase, tableName: string, keyColumn: string, rows: Row[]): Promise<void> {
  const assignments = Object.keys(rows[0])
    .filter((column) => column !== keyColumn)
    .map((column) => `${column} = excluded.${column}`);
  return insertRows(database, tableName, rows, `ON CONFLICT (${keyColumn}) DO UPDATE SET ${assignments.join()}`);
}
