import { DEFAULT_SETTINGS, type Settings } from './repository';
import type { SqlDatabase } from './sql-database';
import { upsertRows } from './write-rows';

export async function selectSettings(database: SqlDatabase): Promise<Settings> {
  const rows = await database.getAllAsync<{ name: string; json_value: string }>('SELECT * FROM settings', []);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(rows.map((row) => [row.name, JSON.parse(row.json_value)])) };
}

export async function mergeSettings(database: SqlDatabase, settings: Partial<Settings>): Promise<void> {
  for (const [name, value] of Object.entries(settings)) {
    if (value !== undefined)
      await upsertRows(database, 'settings', 'name', [{ name, json_value: JSON.stringify(value) }]);
  }
}

export function deleteSettings(database: SqlDatabase): Promise<void> {
  return database.execAsync('DELETE FROM settings');
}
