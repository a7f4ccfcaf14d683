import { getDeviceDate, getTrailingRange, type DateRange } from '@catkin/core';
import type { AppDependencies } from './dependencies';

export type RangeSelection =
  { kind: 'trailing'; dayCount: number } | { kind: 'all' } | ({ kind: 'custom' } & DateRange);

export const DEFAULT_RANGE_SELECTION: RangeSelection = { kind: 'trailing', dayCount: 90 };

/** Turns `selection` into dates. An empty diary's whole range is today. */
export async function resolveRange(
  { repository, clock }: AppDependencies,
  selection: RangeSelection,
): Promise<DateRange> {
  const today = getDeviceDate(clock.getNowMs());
  if (selection.kind === 'trailing') return getTrailingRange(today, selection.dayCount);
  if (selection.kind === 'custom') return { startDate: selection.startDate, endDate: selection.endDate };
  const firstDate = (await repository.getBounds())?.dateRange.startDate ?? today;
  return { startDate: firstDate < today ? firstDate : today, endDate: today };
}
