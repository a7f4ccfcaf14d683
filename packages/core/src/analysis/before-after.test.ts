import { describe, expect, it } from 'vitest';
import { analyzeDiary } from './analyze-diary';
import { createEntry, createInput, createIntake } from './fixtures/create-input';

const DOSE_DAYS = [0, 4, 8, 12, 16];

function summarize(ratingsByHour, days = DOSE_DAYS) {
  const entries = days.flatMap((day) =>
    Object.entries(ratingsByHour).map(([hour, rating]) => createEntry(day, Number(hour), rating)),
  );
  return analyzeDiary(createInput({ entries, intakes: days.map((day) => createIntake(day, 12)) })).beforeAfter[0];
}

describe('ratings before and after a dose', () => {
  it('pairs the last rating before with the mean of the next 24 hours', () => {
    expect(summarize({ 6: 1, 11: 8, 15: 5, 36: 3, 37: 10 })).toMatchObject({
      doseCount: 5,
      means: { before: 8, after: 4 },
    });
  });

  it('counts a rating at the time of the dose as before', () => {
    expect(summarize({ 12: 8, 15: 5 }).means).toEqual({ before: 8, after: 5 });
  });

  it('skips a dose without a rating in the 24 hours before', () => {
    expect(summarize({ 15: 5 }).doseCount).toBe(0);
  });

  it('has no means for fewer than 5 doses', () => {
    expect(summarize({ 11: 8, 15: 5 }, DOSE_DAYS.slice(1))).toMatchObject({ doseCount: 4, means: null });
  });
});
