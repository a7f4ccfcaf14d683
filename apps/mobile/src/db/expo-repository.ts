import { openDatabaseAsync } from 'expo-sqlite';
import type { Repository } from './repository';
import { createSqliteRepository } from './sqlite-repository';

export function createExpoRepository(databaseName: string): Repository {
  return createSqliteRepository(() => openDatabaseAsync(databaseName));
}
