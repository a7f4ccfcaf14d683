import type { Column } from '../../../i18n/analysis-columns';
import type { TableSort } from '../../../store/analysis-store';

export const NAME_COLUMN_ID = 'name';

/** The columns whose most telling values are the lowest. */
const ASCENDING_COLUMN_IDS = [NAME_COLUMN_ID, 'pValue', 'correctedPValue', 'bestWindow'];

/** Returns the order after a press on the header of `columnId`. A second press reverses it. */
export function getNextSort(sort: TableSort | undefined, columnId: string): TableSort {
  return {
    columnId,
    isAscending: sort?.columnId === columnId ? !sort.isAscending : ASCENDING_COLUMN_IDS.includes(columnId),
  };
}

/** Rows without a value come last in both directions. */
export function sortRows<Pair, Row extends { pair: Pair; names: string[] }>(
  rows: Row[],
  columns: Column<Pair>[],
  sort: TableSort | undefined,
): Row[] {
  if (sort === undefined) return rows;
  const direction = sort.isAscending ? 1 : -1;
  const column = columns.find(({ id }) => id === sort.columnId);
  return [...rows].sort((left, right) => {
    if (column === undefined) return direction * left.names.join(' ').localeCompare(right.names.join(' '));
    const [leftValue, rightValue] = [column.getSortValue(left.pair), column.getSortValue(right.pair)];
    if (leftValue === null || rightValue === null) return Number(leftValue === null) - Number(rightValue === null);
    return direction * (leftValue - rightValue);
  });
}
