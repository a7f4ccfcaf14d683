import { afterEach, describe, expect, test, vi } from 'vitest';
import { addDays, countDays, getDeviceDate, getTrailingRange, listDates } from './local-date';
import { getMonthRange } from './month';
import { createTimestamp, formatTimestamp, getEpochMs, getLocalDate, getLocalTime } from './timestamp';

afterEach(() => vi.unstubAllEnvs());

describe.each([
  { timeZone: 'Europe/Berlin', marchOffset: '+01:00', aprilOffset: '+02:00' },
  { timeZone: 'America/Los_Angeles', marchOffset: '-07:00', aprilOffset: '-07:00' },
  { timeZone: 'Asia/Kolkata', marchOffset: '+05:30', aprilOffset: '+05:30' },
])('on a device in $timeZone', ({ timeZone, marchOffset, aprilOffset }) => {
  const testInZone = (title, run) =>
    test(title, () => {
      vi.stubEnv('TZ', timeZone);
      run();
    });

  testInZone('a record logged elsewhere keeps its wall clock', () => {
    const timestamp = '2027-05-03T00:30:00+02:00';
    expect([getLocalDate(timestamp), getLocalTime(timestamp)]).toEqual(['2027-05-03', '00:30']);
  });

  testInZone('a past date gets the offset of that date', () => {
    expect(createTimestamp('2027-03-27', '21:15')).toBe(`2027-03-27T21:15:00${marchOffset}`);
  });

  testInZone('formatting an instant uses the device offset', () => {
    const timestamp = `2027-04-22T00:05:00${aprilOffset}`;
    expect(formatTimestamp(getEpochMs(timestamp))).toBe(timestamp);
  });

  testInZone('the device date changes at local midnight', () => {
    const midnightMs = getEpochMs(`2027-04-22T00:00:00${aprilOffset}`);
    expect([getDeviceDate(midnightMs - 1), getDeviceDate(midnightMs)]).toEqual(['2027-04-21', '2027-04-22']);
  });

  testInZone('a range across a clock change lists each date once', () => {
    expect(listDates({ startDate: '2027-03-27', endDate: '2027-03-29' })).toEqual([
      '2027-03-27',
      '2027-03-28',
      '2027-03-29',
    ]);
  });

  testInZone('a trailing range holds exactly its day count', () => {
    expect(countDays(getTrailingRange('2027-04-22', 90))).toBe(90);
  });

  testInZone('adding a day reaches 29 February in a leap year', () => {
    expect(addDays('2028-02-28', 1)).toBe('2028-02-29');
  });

  testInZone('the month before 31 March is all of February', () => {
    expect(getMonthRange('2027-03-31', -1)).toEqual({ startDate: '2027-02-01', endDate: '2027-02-28' });
  });
});
