import { migrateDatabase } from './migrations';
import type { SqlDatabase } from './sql-database';

type Task<Result> = (database: SqlDatabase) => Promise<Result>;

export interface Connection {
  read<Result>(task: Task<Result>): Promise<Result>;
  /** Runs `task` in a transaction. */
  write(task: Task<void>): Promise<void>;
}

/** `secure_delete` overwrites deleted content with zeros, so nothing deleted stays in the file's free pages. */
const CONNECTION_PRAGMAS = 'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;';

async function prepareDatabase(database: SqlDatabase): Promise<SqlDatabase> {
  try {
    await database.execAsync(CONNECTION_PRAGMAS);
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
}

/**
 * Runs tasks one at a time, because expo-sqlite adds any concurrent query to the open transaction.
 * The first task opens and migrates the database; when that fails, the task rejects and the next one tries again.
 */
export function createConnection(openDatabase: () => Promise<SqlDatabase>): Connection {
  let database: SqlDatabase | undefined;
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: Task<Result>): Promise<Result> {
    const result = queueTail.then(async () => {
      database ??= await prepareDatabase(await openDatabase());
      return task(database);
    });
    // The caller handles a rejection through `result`; the queue only waits for it.
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    read: enqueueTask,
    write: (task) => enqueueTask((openedDatabase) => openedDatabase.withTransactionAsync(() => task(openedDatabase))),
  };
}
