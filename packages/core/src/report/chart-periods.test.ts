import { describe, expect, it } from 'vitest';
import { getTrailingRange } from '../diary';
import { listPeriodDayShares, listPeriodMeans, splitIntoPeriods } from './chart-periods';

const NINE_DAYS_IN_WEEKS = { daysPerPeriod: 7, startDates: ['2027-03-25', '2027-04-01'], dayCount: 9 };

describe('splitIntoPeriods', () => {
  it.each([
    [1, 1, 1],
    [90, 1, 90],
    [365, 7, 53],
    [3650, 30, 122],
  ])('cuts %i days into periods of %i days', (dayCount, daysPerPeriod, periodCount) => {
    const periods = splitIntoPeriods(getTrailingRange('2027-04-22', dayCount));

    expect([periods.daysPerPeriod, periods.startDates.length]).toEqual([daysPerPeriod, periodCount]);
  });
});

describe('listPeriodMeans', () => {
  it('averages the days that have a value, and leaves a period without any empty', () => {
    const valuesByDate = new Map([
      ['2027-03-25', 0],
      ['2027-03-31', 5],
    ]);

    expect(listPeriodMeans(valuesByDate, NINE_DAYS_IN_WEEKS)).toEqual([2.5, null]);
  });
});

describe('listPeriodDayShares', () => {
  it('divides by the real length of a shorter last period', () => {
    expect(listPeriodDayShares(new Set(['2027-04-01']), NINE_DAYS_IN_WEEKS)).toEqual([0, 0.5]);
  });
});
