import { foldText, getEpochMs, getLocalDate, type Timestamp } from '@catkin/core';
import type { SqlValue } from '../sql-database';

export type Row = Record<string, SqlValue>;

/** Maps one record type to its table. `SelectedRow` is the result row of `selectList`. */
export interface Table<Item, SelectedRow = unknown> {
  name: string;
  idColumn: string;
  selectList: string;
  orderBy: string;
  toRow(record: Item): Row;
  fromRow(row: SelectedRow): Item;
  /** A table whose rows belong to one record, and are replaced and deleted with it. */
  child?: { name: string; parentColumn: string; toRows(record: Item): Row[] };
}

/** `rowid` keeps records of the same instant in insertion order. */
export const OLDEST_FIRST = 'epoch_ms, rowid';
export const NEWEST_FIRST = 'epoch_ms DESC, rowid DESC';

export function createTimedColumns({ id, timestamp }: { id: string; timestamp: Timestamp }, searchableText = ''): Row {
  return {
    id,
    timestamp,
    epoch_ms: getEpochMs(timestamp),
    local_date: getLocalDate(timestamp),
    search_text: foldText(searchableText),
  };
}
