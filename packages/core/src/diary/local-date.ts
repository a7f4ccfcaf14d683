import moment from 'moment';

/** A calendar date without a time zone, `YYYY-MM-DD`. String order equals date order. */
export type LocalDate = string;

/** Both bounds are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

const DAY_MS = 86_400_000;

/** Returns the date of `epochMs` in the device's time zone. */
export function getDeviceDate(epochMs: number): LocalDate {
  return moment(epochMs).format(LOCAL_DATE_FORMAT);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return moment.utc(date).add(dayCount, 'days').format(LOCAL_DATE_FORMAT);
}

export function countDays({ startDate, endDate }: DateRange): number {
  return moment.utc(endDate).diff(moment.utc(startDate), 'days') + 1;
}

/** Counts in epoch milliseconds, because a moment for each of ten years' dates is slow without a JIT. */
export function listDates(range: DateRange): LocalDate[] {
  const startMs = Date.parse(range.startDate);
  return Array.from({ length: countDays(range) }, (_, index) =>
    new Date(startMs + index * DAY_MS).toISOString().slice(0, 10),
  );
}

/** Returns the range of `dayCount` days that ends on `endDate`. */
export function getTrailingRange(endDate: LocalDate, dayCount: number): DateRange {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}
