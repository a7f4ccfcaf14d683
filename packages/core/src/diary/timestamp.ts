import moment from 'moment';
import type { LocalDate } from './local-date';

/** ISO 8601 with the UTC offset in force where it was logged, such as `2027-05-03T00:30:00+02:00`. */
export type Timestamp = string;

/** A 24-hour wall-clock time, `HH:mm`. */
export type LocalTime = string;

export const HOUR_MS = 3_600_000;

export function getEpochMs(timestamp: Timestamp): number {
  return Date.parse(timestamp);
}

/** Returns the wall-clock date of `timestamp`, independent of the device's time zone. */
export function getLocalDate(timestamp: Timestamp): LocalDate {
  return timestamp.slice(0, 10);
}

/** Returns the wall-clock time of `timestamp`, independent of the device's time zone. */
export function getLocalTime(timestamp: Timestamp): LocalTime {
  return timestamp.slice(11, 16);
}

/** Formats `epochMs` to the second, with the device's UTC offset at that instant. */
export function formatTimestamp(epochMs: number): Timestamp {
  return moment(epochMs).format();
}

/** Combines `date` and `time` with the UTC offset that the device's time zone has at that wall-clock time. */
export function createTimestamp(date: LocalDate, time: LocalTime): Timestamp {
  return moment(`${date}T${time}`).format();
}
