import { describe, expect, it } from 'vitest';
import { analyzeDiary } from './analyze-diary';
import { createEntry, createExposure, createInput, createIntake, listDays } from './fixtures/create-input';

// One exposed entry every other day: 8 after cetirizine, 8 without medication, 2 after loratadine only.
const RATINGS = [2, 2, 2, 2, 2, 2, 6, 6, 6, 6, 6, 6, 6, 6, 2, 2, 9, 9];
const RECORDS = {
  exposures: RATINGS.map((_, index) => createExposure(2 * index, 7)),
  entries: [...RATINGS.map((rating, index) => createEntry(2 * index, 9, rating)), createEntry(0, 23, 0)],
  intakes: [
    ...listDays(0, 8).map((index) => createIntake(2 * index, 8)),
    createIntake(32, 8, 'loratadine'),
    createIntake(34, 8, 'loratadine'),
  ],
};

describe('medication pairs', () => {
  const [cetirizine, loratadine] = analyzeDiary(createInput(RECORDS)).medications;

  it('compares exposed entries after that medication with those after none', () => {
    expect(cetirizine.comparison).toMatchObject({ test: { count: 8, mean: 3 }, control: { count: 8, mean: 5 } });
  });

  it('gives insufficient pairs to an always included medication that was never taken', () => {
    const alwaysIncluded = { allergenIds: [], medicationIds: ['azelastine'] };
    const [azelastine] = analyzeDiary(createInput(RECORDS, { alwaysIncluded })).medications;
    expect(azelastine.comparison).toMatchObject({ isSufficient: false, test: { count: 0 }, control: { count: 8 } });
  });

  it('estimates the odds ratio of the treatment on those entries', () => {
    expect(cetirizine.oddsRatio).toMatchObject({ status: 'estimated', value: expect.closeTo(1 / 9, 6) });
  });

  it('is insufficient with fewer than 5 treated entries', () => {
    expect(loratadine).toMatchObject({ comparison: { effect: null }, oddsRatio: { status: 'insufficient' } });
  });

  it('can be skipped without changing the rest', () => {
    const analysis = analyzeDiary(createInput(RECORDS, { skipsMedicationPairs: true }));
    expect(analysis).toEqual({ ...analyzeDiary(createInput(RECORDS)), medications: [] });
  });
});
