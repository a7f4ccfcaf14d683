import type { TimeWindow } from './analysis-types';
import { getTimes, type EventSeries } from './timeline';
import { findRowsInWindow } from './windows';

/** Fewer shared meals are no habit yet. */
const MIN_EVENT_COUNT = 3;
const TOGETHER_WINDOW: TimeWindow = { startHours: -1, endHours: 1 };

function isAlwaysNear(times: Float64Array, otherTimes: Float64Array): boolean {
  return findRowsInWindow(times, otherTimes, TOGETHER_WINDOW).length === times.length;
}

/** Returns the groups of allergens that were never logged in the range without each other. */
export function findCoupledAllergenGroups(allergens: EventSeries[]): string[][] {
  const groups: { times: Float64Array; allergenIds: string[] }[] = [];
  for (const { id, eventsInRange } of allergens) {
    if (eventsInRange.length < MIN_EVENT_COUNT) continue;
    const times = getTimes(eventsInRange);
    const group = groups.find((other) => isAlwaysNear(times, other.times) && isAlwaysNear(other.times, times));
    if (group === undefined) groups.push({ times, allergenIds: [id] });
    else group.allergenIds.push(id);
  }
  return groups.map(({ allergenIds }) => allergenIds).filter((allergenIds) => allergenIds.length > 1);
}
