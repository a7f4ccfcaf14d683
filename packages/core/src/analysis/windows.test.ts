import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../diary';
import { findRowsInWindow } from './windows';

function findRows(entryMinutes, eventMinutes, startHours, endHours) {
  const toTimes = (minutes) => new Float64Array(minutes.map((minute) => (minute * HOUR_MS) / 60));
  return findRowsInWindow(toTimes(entryMinutes), toTimes(eventMinutes), { startHours, endHours });
}

describe('findRowsInWindow', () => {
  it('includes both ends of the window', () => {
    expect(findRows([59, 60, 120, 121], [0], 1, 2)).toEqual([1, 2]);
  });

  it('includes an end that is not exact in floating point', () => {
    expect(findRows([66], [0], 1.1, 2)).toEqual([0]);
  });

  it('lists a row once when windows overlap', () => {
    expect(findRows([90, 170], [0, 10, 60], 1, 2)).toEqual([0, 1]);
  });

  it('finds an earlier event when the latest is too recent', () => {
    expect(findRows([100], [0, 95], 1, 2)).toEqual([0]);
  });
});
