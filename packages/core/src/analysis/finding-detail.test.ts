import { describe, expect, it } from 'vitest';
import { analyzeDiary } from './analyze-diary';
import { getFindingDetail } from './finding-detail';
import { createEntry, createExposure, createFood, createInput, listDays } from './fixtures/create-input';

function getDetail(records) {
  const input = createInput(records);
  return getFindingDetail(input, analyzeDiary(input).triggers[0]);
}

describe('mean by dose', () => {
  // Five days each, rated 1 to 4: no milk, then doses of 0.5, 1 and 3.
  const records = {
    entries: listDays(10, 30).map((day) => createEntry(day, 9, Math.floor(day / 5) - 1)),
    foods: [
      ...listDays(15, 20).map((day) => createFood(day, 7, { amount: 50, unit: 'g' })),
      ...listDays(20, 25).map((day) => createFood(day, 7, { amount: 100, unit: 'ml' })),
      ...listDays(25, 30).map((day) => createFood(day, 7)),
    ],
    exposures: listDays(25, 30).map((day) => createExposure(day, 8)),
  };

  it('groups entries by the summed weight in their window', () => {
    expect(getDetail(records).doseGroups).toEqual([
      { level: 'none', count: 5, mean: 1 },
      { level: 'below', count: 5, mean: 2 },
      { level: 'median', count: 5, mean: 3 },
      { level: 'above', count: 5, mean: 4 },
    ]);
  });

  it('leaves out a group with fewer than 5 entries', () => {
    const { doseGroups } = getDetail({ ...records, entries: records.entries.slice(0, -1) });
    expect(doseGroups.map(({ level }) => level)).toEqual(['none', 'below', 'median']);
  });
});

describe('days of a finding', () => {
  const records = {
    exposures: [createExposure(9, 7), createExposure(11, 23)],
    entries: [createEntry(9, 8, 6), createEntry(9, 10, 8), createEntry(9, 21, 1), createEntry(12, 2, 5)],
  };

  it('lists every date with its mean rating and exposure', () => {
    expect(getDetail(records).dailyRatings).toEqual([
      { date: '2026-01-10', meanRating: 5, hasExposure: true },
      { date: '2026-01-11', meanRating: null, hasExposure: false },
      { date: '2026-01-12', meanRating: null, hasExposure: true },
      { date: '2026-01-13', meanRating: 5, hasExposure: false },
    ]);
  });

  it('lists the dates of the exposed entries, newest first', () => {
    expect(getDetail(records).exposedDays).toEqual([
      { date: '2026-01-13', entryCount: 1, meanRating: 5 },
      { date: '2026-01-10', entryCount: 2, meanRating: 7 },
    ]);
  });

  it('refuses a pair that is not in the input', () => {
    const [pair] = analyzeDiary(createInput(records)).triggers;
    expect(() => getFindingDetail(createInput({}), pair)).toThrow('allergenId "milk"');
  });
});
