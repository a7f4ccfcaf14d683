import { RECORD_TYPES, TIMED_RECORD_TYPES, type LocalDate, type RecordType, type Timestamp } from '@catkin/core';
import type { DiaryBounds } from './repository';
import type { SqlDatabase } from './sql-database';
import { TABLES } from './tables';

type BoundsRow = { firstTimestamp: Timestamp | null; startDate: LocalDate; endDate: LocalDate };

/** Selects the first row of all timed tables in `orderBy` order. SQLite merges the tables' indexes, without a sort. */
function createFirstRowQuery(columns: string, orderBy: string): string {
  const selects = TIMED_RECORD_TYPES.map((type) => `SELECT ${columns} FROM ${TABLES[type].name}`);
  return `(${selects.join(' UNION ALL ')} ORDER BY ${orderBy} LIMIT 1)`;
}

const BOUNDS_QUERY = `SELECT
  (SELECT timestamp FROM ${createFirstRowQuery('timestamp, epoch_ms', 'epoch_ms')}) AS firstTimestamp,
  ${createFirstRowQuery('local_date', 'local_date')} AS startDate,
  ${createFirstRowQuery('local_date', 'local_date DESC')} AS endDate`;

const COUNTS_QUERY = `SELECT ${RECORD_TYPES.map((type) => `(SELECT count(*) FROM ${TABLES[type].name}) AS ${type}`).join()}`;

export async function selectBounds(database: SqlDatabase): Promise<DiaryBounds | undefined> {
  const [{ firstTimestamp, ...dateRange }] = await database.getAllAsync<BoundsRow>(BOUNDS_QUERY, []);
  return firstTimestamp === null ? undefined : { firstTimestamp, dateRange };
}

export async function countRecords(database: SqlDatabase): Promise<Record<RecordType, number>> {
  const [counts] = await database.getAllAsync<Record<RecordType, number>>(COUNTS_QUERY, []);
  return counts;
}

export async function hasRatings(database: SqlDatabase, fieldId: string): Promise<boolean> {
  const rows = await database.getAllAsync('SELECT 1 FROM ratings WHERE field_id = ? LIMIT 1', [fieldId]);
  return rows.length > 0;
}
