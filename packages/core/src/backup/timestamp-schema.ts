import moment from 'moment';
import * as v from 'valibot';
import { getLocalDate } from '../diary';

const DATE = /\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])/;
const TIME = /(?:[01]\d|2[0-3]):[0-5]\d(?::[0-5]\d(?:\.\d{1,9})?)?/;
const OFFSET = /(?:Z|[+-](?:[01]\d|2[0-3]):[0-5]\d)/;
const TIMESTAMP_PATTERN = new RegExp(`^${DATE.source}T${TIME.source}${OFFSET.source}$`);

/** Rewrites a space before the time, and an offset without a colon, as scripts often write them. */
function normalizeSeparators(text: string): string {
  return text.replace(/^(\d{4}-\d\d-\d\d) /, '$1T').replace(/(:[\d.]+[+-]\d\d)(\d\d)$/, '$1:$2');
}

/** `Date` rolls 30 February over into March, so an existing date is one that keeps its day of the month. */
function isValidTimestamp(text: string): boolean {
  return TIMESTAMP_PATTERN.test(text) && new Date(getLocalDate(text)).getUTCDate() === Number(text.slice(8, 10));
}

/** A `Z` timestamp has no wall clock, so it takes the device's UTC offset at that instant. */
function applyDeviceOffset(timestamp: string): string {
  if (!timestamp.endsWith('Z')) return timestamp;
  const instant = moment(Date.parse(timestamp));
  return instant.millisecond() === 0 ? instant.format() : instant.toISOString(true);
}

export const TimestampSchema = v.pipe(
  v.string(),
  v.transform(normalizeSeparators),
  v.check(isValidTimestamp, 'invalidTimestamp'),
  v.transform(applyDeviceOffset),
  // The offset can move an instant out of the four-digit years.
  v.regex(TIMESTAMP_PATTERN, 'invalidTimestamp'),
);
