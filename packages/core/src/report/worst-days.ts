import { getEpochMs, getLocalDate, HOUR_MS, type SymptomEntry, type TimelineItem } from '../diary';

export const WORST_DAY_LOOKBACK_HOURS = 24;

export interface WorstDay {
  /** The day's entry with the highest rating. */
  entry: SymptomEntry;
  /** The exposures, foods and intakes within the lookback of `entry`, oldest first. */
  precedingItems: TimelineItem[];
}

function listPrecedingItems(items: TimelineItem[], entryIndex: number): TimelineItem[] {
  const getItemMs = (index: number): number => getEpochMs(items[index].record.timestamp);
  const entryMs = getItemMs(entryIndex);
  let start = entryIndex;
  while (start > 0 && entryMs - getItemMs(start - 1) <= WORST_DAY_LOOKBACK_HOURS * HOUR_MS) start--;
  let end = entryIndex;
  while (end < items.length && getItemMs(end) === entryMs) end++;
  return items.slice(start, end).filter(({ type }) => type !== 'entries');
}

/**
 * Returns at most `limit` days with symptoms, ranked by highest rating, then by the sum of that entry's ratings,
 * then newest first. `items` must ascend by instant.
 */
export function listWorstDays(items: TimelineItem[], limit: number): WorstDay[] {
  const rankedEntries = items
    .flatMap((item, index) => {
      if (item.type !== 'entries') return [];
      const ratings = Object.values(item.record.ratings);
      const sum = ratings.reduce((total, rating) => total + rating, 0);
      return sum === 0 ? [] : { entry: item.record, index, maximum: Math.max(...ratings), sum };
    })
    .sort((left, right) => right.maximum - left.maximum || right.sum - left.sum || right.index - left.index);

  const worstDaysByDate = new Map<string, WorstDay>();
  for (const { entry, index } of rankedEntries) {
    if (worstDaysByDate.size === limit) break;
    const date = getLocalDate(entry.timestamp);
    if (!worstDaysByDate.has(date))
      worstDaysByDate.set(date, { entry, precedingItems: listPrecedingItems(items, index) });
  }
  return [...worstDaysByDate.values()];
}
