import type { DateRange, RecordOf, RecordType, TimedRecords } from '@catkin/core';
import type { SqlDatabase, SqlValue } from './sql-database';
import { TABLES } from './tables';

export interface Selection {
  where?: string;
  /** Values of the placeholders in `where`. */
  params?: SqlValue[];
  orderBy?: string;
  limit?: number;
}

const NO_LIMIT = -1;

export async function selectRecords<Type extends RecordType>(
  database: SqlDatabase,
  type: Type,
  selection: Selection = {},
): Promise<RecordOf<Type>[]> {
  const table = TABLES[type];
  const { where = 'TRUE', params = [], orderBy = table.orderBy, limit = NO_LIMIT } = selection;
  const rows = await database.getAllAsync(
    `SELECT ${table.selectList} FROM ${table.name} WHERE ${where} ORDER BY ${orderBy} LIMIT ?`,
    [...params, limit],
  );
  return rows.map(table.fromRow);
}

export async function selectInRange(database: SqlDatabase, { startDate, endDate }: DateRange): Promise<TimedRecords> {
  const selection = { where: 'local_date BETWEEN ? AND ?', params: [startDate, endDate] };
  return {
    entries: await selectRecords(database, 'entries', selection),
    exposures: await selectRecords(database, 'exposures', selection),
    foods: await selectRecords(database, 'foods', selection),
    intakes: await selectRecords(database, 'intakes', selection),
  };
}

export async function selectByAllergen(
  database: SqlDatabase,
  allergenId: string,
): Promise<Pick<TimedRecords, 'exposures' | 'foods'>> {
  const params = [allergenId];
  return {
    exposures: await selectRecords(database, 'exposures', { where: 'allergen_id = ?', params }),
    foods: await selectRecords(database, 'foods', {
      where: 'id IN (SELECT food_id FROM food_allergens WHERE allergen_id = ?)',
      params,
    }),
  };
}
