import { groupBy } from '../analysis/group-by';
import { getLocalDate, getRating } from '../diary';
import type { LocalDate, MedicationIntake, SymptomEntry, TimedRecords, Timestamp } from '../diary';

export interface MedicationUse {
  medicationId: string;
  intakeCount: number;
  dayCount: number;
  lastDate: LocalDate;
  /** The dose text that was logged most often. */
  usualDose?: string;
}

export function collectDates(records: { timestamp: Timestamp }[]): Set<LocalDate> {
  return new Set(records.map(({ timestamp }) => getLocalDate(timestamp)));
}

/** Returns the dates with an exposure to, or a food linked to, one of `allergenIds`. */
export function collectExposureDates({ exposures, foods }: TimedRecords, allergenIds: string[]): Set<LocalDate> {
  return collectDates([
    ...exposures.filter(({ allergenId }) => allergenIds.includes(allergenId)),
    ...foods.filter((food) => food.allergenIds.some((id) => allergenIds.includes(id))),
  ]);
}

/** Returns the highest rating of the field on each date that has one. */
export function collectDailyMaxima(entries: SymptomEntry[], fieldId: string): Map<LocalDate, number> {
  const maximaByDate = new Map<LocalDate, number>();
  for (const entry of entries) {
    const rating = getRating(entry, fieldId);
    const date = getLocalDate(entry.timestamp);
    if (rating !== undefined) maximaByDate.set(date, Math.max(rating, maximaByDate.get(date) ?? 0));
  }
  return maximaByDate;
}

function findUsualDose(intakes: MedicationIntake[]): string | undefined {
  const doses = intakes.flatMap(({ dose }) => dose || []);
  const groups = [...groupBy(doses, (dose) => dose).values()];
  return groups.sort((left, right) => right.length - left.length)[0]?.[0];
}

/** Returns one summary per medication, most intakes first. `intakes` must ascend by instant. */
export function summarizeMedicationUse(intakes: MedicationIntake[]): MedicationUse[] {
  return Array.from(
    groupBy(intakes, ({ medicationId }) => medicationId),
    ([medicationId, group]) => ({
      medicationId,
      intakeCount: group.length,
      dayCount: collectDates(group).size,
      lastDate: getLocalDate(group[group.length - 1].timestamp),
      usualDose: findUsualDose(group),
    }),
  ).sort((left, right) => right.intakeCount - left.intakeCount);
}
