import { INITIAL_SCHEMA } from './initial-schema';
import type { SqlDatabase } from './sql-database';

/** The script at index N takes a database from `user_version` N to N + 1. Append only: never edit a released script. */
const MIGRATIONS = [INITIAL_SCHEMA];

/** Applies every pending migration in one transaction. Rejects, without a write, for a newer database. */
export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const [{ user_version: version }] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  if (version > MIGRATIONS.length) {
    throw new Error(`Database user_version ${version} is newer than the supported version ${MIGRATIONS.length}`);
  }
  if (version === MIGRATIONS.length) return;

  await database.withTransactionAsync(async () => {
    for (const script of MIGRATIONS.slice(version)) await database.execAsync(script);
    await database.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
