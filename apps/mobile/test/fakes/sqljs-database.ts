import initSqlJs from 'sql.js';
import type { SqlDatabase, SqlValue } from '../../src/db/sql-database';

export interface SqlJsDatabase extends SqlDatabase {
  /** Returns the bytes of the database file. sql.js reopens the connection for this, which resets its pragmas. */
  exportFile(): Uint8Array;
}

/** Opens an in-memory SQLite database, empty or as a copy of `fileBytes`, behind expo-sqlite's interface. */
export async function openSqlJsDatabase(fileBytes?: Uint8Array): Promise<SqlJsDatabase> {
  const { Database } = await initSqlJs();
  const database = new Database(fileBytes && Uint8Array.from(fileBytes));

  return {
    async execAsync(source) {
      database.run(source);
    },
    async runAsync(source, params) {
      database.run(source, params);
    },
    async getAllAsync<Row>(source: string, params: SqlValue[]) {
      const statement = database.prepare(source, params);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
    // Like expo-sqlite, this sends its statements through `this.execAsync`, where a test can make them fail.
    async withTransactionAsync(this: SqlDatabase, task) {
      try {
        await this.execAsync('BEGIN');
        await task();
        await this.execAsync('COMMIT');
      } catch (error) {
        await this.execAsync('ROLLBACK');
        throw error;
      }
    },
    async closeAsync() {
      database.close();
    },
    exportFile: () => database.export(),
  };
}
