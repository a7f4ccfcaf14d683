import type { SqlDatabase } from '../../src/db/sql-database';

export const INJECTED_ERROR = new Error('Injected failure: disk I/O error');

/**
 * Wraps `database` so that a write statement rejects when `shouldFail` returns true for it.
 * `closeAsync` leaves the in-memory database open, as a file outlives its connection.
 */
export function createFailingDatabase(database: SqlDatabase, shouldFail: (source: string) => boolean): SqlDatabase {
  return {
    ...database,
    execAsync: (source) => (shouldFail(source) ? Promise.reject(INJECTED_ERROR) : database.execAsync(source)),
    runAsync: (source, params) =>
      shouldFail(source) ? Promise.reject(INJECTED_ERROR) : database.runAsync(source, params),
    closeAsync: async () => {},
  };
}
