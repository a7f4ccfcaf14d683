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

function getUtcOffset(timestamp: Timestamp): string {
  return timestamp.slice(-'+00:00'.length);
}

/**
 * Moves `timestamp` to `date` and `time` in the device's time zone. On its own date, a `timestamp` from another zone
 * keeps its UTC offset: a correction by minutes must not move the instant by hours.
 */
export function setWallClock(timestamp: Timestamp, date: LocalDate, time: LocalTime): Timestamp {
  if (date !== getLocalDate(timestamp)) return createTimestamp(date, time);
  if (time === getLocalTime(timestamp)) return timestamp;
  const utcOffset = getUtcOffset(timestamp);
  const isInDeviceZone = utcOffset === getUtcOffset(createTimestamp(date, getLocalTime(timestamp)));
  return isInDeviceZone ? createTimestamp(date, time) : `${date}T${time}:00${utcOffset}`;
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
