import { getMean } from '../statistics/moments';
import type { TimeWindow } from './analysis-types';
import { sumRatings } from './comparison';
import type { DoseGroup, DoseLevel } from './finding-types';
import { MIN_GROUP_SIZE } from './thresholds';
import { UNRATED, type EventSeries, type Timeline } from './timeline';
import { listRatedRowsAfterRunIn } from './trigger-table';
import { getLagBoundsMs } from './windows';

/** Doses this close are equal: 0.1 + 0.2 portions must match 0.3. */
const DOSE_TOLERANCE = 1e-9;

/** Returns the summed weight of the events in the window of each rated row that has one or more. */
function sumDosesByRow(
  timeline: Timeline,
  ratings: Int8Array,
  { events }: EventSeries,
  window: TimeWindow,
): Map<number, number> {
  const { minLagMs, maxLagMs } = getLagBoundsMs(window);
  const dosesByRow = new Map<number, number>();
  let startIndex = 0;
  timeline.entryTimes.forEach((entryMs, row) => {
    if (ratings[row] === UNRATED) return;
    while (startIndex < events.length && entryMs - events[startIndex].epochMs > maxLagMs) startIndex++;
    for (let index = startIndex; index < events.length && entryMs - events[index].epochMs >= minLagMs; index++) {
      dosesByRow.set(row, (dosesByRow.get(row) ?? 0) + events[index].doseWeight);
    }
  });
  return dosesByRow;
}

function getMedian(values: number[]): number {
  const ascending = [...values].sort((left, right) => left - right);
  return (ascending[Math.floor((values.length - 1) / 2)] + ascending[Math.floor(values.length / 2)]) / 2;
}

export function listDoseGroups(
  timeline: Timeline,
  ratings: Int8Array,
  allergen: EventSeries,
  window: TimeWindow,
): DoseGroup[] {
  const dosesByRow = sumDosesByRow(timeline, ratings, allergen, window);
  const medianDose = getMedian(Array.from(dosesByRow.values()));
  const unexposedRows = listRatedRowsAfterRunIn(timeline, ratings).filter((row) => !dosesByRow.has(row));
  const rowsByLevel: Record<DoseLevel, number[]> = { none: unexposedRows, below: [], median: [], above: [] };
  dosesByRow.forEach((dose, row) => {
    if (Math.abs(dose - medianDose) <= DOSE_TOLERANCE) rowsByLevel.median.push(row);
    else rowsByLevel[dose < medianDose ? 'below' : 'above'].push(row);
  });
  return (['none', 'below', 'median', 'above'] as const).flatMap((level) => {
    const moments = sumRatings(ratings, rowsByLevel[level]);
    return moments.count < MIN_GROUP_SIZE ? [] : { level, count: moments.count, mean: getMean(moments) };
  });
}
