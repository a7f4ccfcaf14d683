import { addDays, countDays, HOUR_MS, type DateRange, type LocalDate } from '../diary';

/** A printed chart has room for about this many bars. */
const MAX_PERIOD_COUNT = 130;
const PERIOD_DAY_COUNTS = [1, 7, 30, 90];
const YEAR_DAY_COUNT = 365;

/** A range cut into equal periods, of which the last may be shorter. */
export interface ChartPeriods {
  daysPerPeriod: number;
  startDates: LocalDate[];
  /** The days in the whole range. */
  dayCount: number;
}

export function splitIntoPeriods(range: DateRange): ChartPeriods {
  const dayCount = countDays(range);
  const daysPerPeriod = PERIOD_DAY_COUNTS.find((days) => dayCount / days <= MAX_PERIOD_COUNT) ?? YEAR_DAY_COUNT;
  const startDates = Array.from({ length: Math.ceil(dayCount / daysPerPeriod) }, (_, index) =>
    addDays(range.startDate, index * daysPerPeriod),
  );
  return { daysPerPeriod, startDates, dayCount };
}

/** Returns the values of each period. Every date of `valuesByDate` must lie in the periods' range. */
function groupByPeriod(valuesByDate: Iterable<[LocalDate, number]>, periods: ChartPeriods): number[][] {
  const groups = periods.startDates.map((): number[] => []);
  const startMs = Date.parse(periods.startDates[0]);
  const periodMs = periods.daysPerPeriod * 24 * HOUR_MS;
  // A date without a time parses as UTC midnight, so clock changes play no part.
  for (const [date, value] of valuesByDate) groups[Math.floor((Date.parse(date) - startMs) / periodMs)].push(value);
  return groups;
}

/** Returns the mean of each period's values, or null for a period without any. */
export function listPeriodMeans(valuesByDate: Map<LocalDate, number>, periods: ChartPeriods): (number | null)[] {
  return groupByPeriod(valuesByDate, periods).map((values) =>
    values.length === 0 ? null : values.reduce((sum, value) => sum + value) / values.length,
  );
}

/** Returns the share of each period's days that are in `dates`. */
export function listPeriodDayShares(dates: Set<LocalDate>, periods: ChartPeriods): number[] {
  const { daysPerPeriod, dayCount } = periods;
  return groupByPeriod(
    Array.from(dates, (date) => [date, 1]),
    periods,
  ).map((days, index) => days.length / Math.min(daysPerPeriod, dayCount - index * daysPerPeriod));
}
