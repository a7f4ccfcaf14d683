import { getMean } from '../statistics/moments';
import type { BeforeAfterSummary } from './analysis-types';
import { sumRatings } from './comparison';
import { listRows } from './design';
import { MIN_GROUP_SIZE } from './thresholds';
import { UNRATED, type EventSeries, type RatingColumn, type Timeline } from './timeline';
import { getLagBoundsMs, MEDICATION_WINDOW } from './windows';

/**
 * Pairs the last rating in the 24 h up to each dose with the mean rating in the 24 h after it. A rating at the
 * instant of the dose counts as before, since the medication cannot have acted yet.
 */
function summarizeDoses(timeline: Timeline, medication: EventSeries, field: RatingColumn): BeforeAfterSummary {
  const { maxLagMs } = getLagBoundsMs(MEDICATION_WINDOW);
  const rows = listRows(timeline).filter((row) => field.ratings[row] !== UNRATED);
  const times = rows.map((row) => timeline.entryTimes[row]);
  let doseCount = 0;
  let beforeSum = 0;
  let afterSum = 0;
  let startIndex = 0;
  for (const doseMs of medication.times) {
    while (startIndex < times.length && times[startIndex] <= doseMs) startIndex++;
    let endIndex = startIndex;
    while (endIndex < times.length && times[endIndex] <= doseMs + maxLagMs) endIndex++;
    const hasRatingBefore = startIndex > 0 && times[startIndex - 1] >= doseMs - maxLagMs;
    if (!hasRatingBefore || endIndex === startIndex) continue;
    doseCount++;
    beforeSum += field.ratings[rows[startIndex - 1]];
    afterSum += getMean(sumRatings(field.ratings, rows.slice(startIndex, endIndex)));
  }
  const means = doseCount < MIN_GROUP_SIZE ? null : { before: beforeSum / doseCount, after: afterSum / doseCount };
  return { medicationId: medication.id, fieldId: field.id, doseCount, means };
}

export function listBeforeAfterSummaries(timeline: Timeline): BeforeAfterSummary[] {
  return timeline.medications.flatMap((medication) =>
    timeline.fields.map((field) => summarizeDoses(timeline, medication, field)),
  );
}
