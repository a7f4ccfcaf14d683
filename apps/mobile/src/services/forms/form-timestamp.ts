import {
  createTimestamp,
  formatTimestamp,
  getEpochMs,
  getLocalDate,
  getLocalTime,
  type LocalDate,
  type LocalTime,
  type Timestamp,
} from '@catkin/core';
import type { FormError } from './form-errors';

const MINUTE_MS = 60_000;

export function formatMinuteTimestamp(epochMs: number): Timestamp {
  return formatTimestamp(epochMs - (epochMs % MINUTE_MS));
}

/** Returns `timestamp` itself when it already has `date` and `time`, so that it keeps its UTC offset and seconds. */
export function setWallClock(timestamp: Timestamp, date: LocalDate, time: LocalTime): Timestamp {
  return date === getLocalDate(timestamp) && time === getLocalTime(timestamp) ? timestamp : createTimestamp(date, time);
}

/** Returns the current time of day on `date`. */
export function getDefaultTimestamp(date: LocalDate, nowMs: number): Timestamp {
  const now = formatMinuteTimestamp(nowMs);
  return setWallClock(now, date, getLocalTime(now));
}

/** Accepts `storedTimestamp` in any case: an imported record can be ahead of the device's clock. */
export function validateTimestamp(
  timestamp: Timestamp,
  nowMs: number,
  storedTimestamp?: Timestamp,
): FormError | undefined {
  return timestamp !== storedTimestamp && getEpochMs(timestamp) > nowMs ? { code: 'future' } : undefined;
}
