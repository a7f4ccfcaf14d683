import { describe, expect, it } from 'vitest';
import { analyzeDiary } from './analyze-diary';
import {
  createAllergen,
  createEntries,
  createEntry,
  createExposure,
  createField,
  createFood,
  createInput,
  getTimestamp,
  listDays,
} from './fixtures/create-input';

function getCounts(input) {
  const { test, control } = analyzeDiary(input).triggers[0].comparison;
  return { exposed: test.count, unexposed: control.count };
}

describe('trigger groups', () => {
  it('counts a linked food as an exposure', () => {
    const input = createInput({ foods: [createFood(8, 7)], entries: [createEntry(8, 9, 5), createEntry(9, 9, 1)] });
    expect(getCounts(input)).toEqual({ exposed: 1, unexposed: 1 });
  });

  it('counts exposed entries in the run-in, but no unexposed ones', () => {
    const entries = [createEntry(1, 9, 5), createEntry(2, 9, 1), createEntry(6, 23.99, 1)];
    expect(getCounts(createInput({ exposures: [createExposure(1, 7)], entries }))).toEqual({
      exposed: 1,
      unexposed: 0,
    });
  });

  it('ends the run-in exactly 168 hours after the earliest record of any type', () => {
    const records = { exposures: [createExposure(0, 7)], entries: [createEntry(7, 6, 1), createEntry(7, 7, 1)] };
    expect(getCounts(createInput(records, { firstTimestamp: undefined })).unexposed).toBe(1);
  });

  it('leaves out an unrated field', () => {
    const entries = [{ ...createEntry(8, 9, 5), ratings: { other: 3 } }, createEntry(8, 10, 0)];
    expect(getCounts(createInput({ exposures: [createExposure(8, 7)], entries })).exposed).toBe(1);
  });

  it('does not read an inherited property as a rating', () => {
    const records = { exposures: [createExposure(8, 7)], entries: [createEntry(8, 9, 5)] };
    expect(getCounts(createInput(records, { symptomFields: [createField('constructor')] })).exposed).toBe(0);
  });

  it('counts an exposure before the range towards an entry in it', () => {
    const records = { exposures: [createExposure(8, 22)], entries: [createEntry(8, 23, 5), createEntry(9, 1, 5)] };
    const range = { startDate: '2026-01-10', endDate: '2026-01-31' };
    expect(getCounts(createInput(records, { range }))).toEqual({ exposed: 1, unexposed: 0 });
  });

  it('takes the lag from the instant, not the wall clock', () => {
    const entries = [{ ...createEntry(8, 0, 5), timestamp: '2026-01-09T04:00:00-05:00' }];
    expect(getCounts(createInput({ exposures: [createExposure(8, 7)], entries })).exposed).toBe(1);
  });

  it('ignores records ahead of the clock', () => {
    const records = { exposures: [createExposure(8, 7)], entries: [createEntry(8, 9, 5), createEntry(8, 11, 5)] };
    expect(getCounts(createInput(records, { nowMs: Date.parse(getTimestamp(8, 10)) })).exposed).toBe(1);
  });
});

describe('trigger table', () => {
  const exposureDays = [8, 12, 16, 20, 24];
  const entries = createEntries(listDays(7, 30), (day, hour) => (exposureDays.includes(day) && hour === 14 ? 6 : 1));
  const exposures = exposureDays.map((day) => createExposure(day, 12));

  it('analyses only allergens that were logged', () => {
    expect(analyzeDiary(createInput({ entries, exposures })).allergenIds).toEqual(['milk']);
  });

  it('keeps an archived field only while it has ratings', () => {
    const symptomFields = [createField('itching', true), createField('sneezing', true)];
    expect(analyzeDiary(createInput({ entries, exposures }, { symptomFields })).fieldIds).toEqual(['itching']);
  });

  it('has an effect with 5 exposed entries', () => {
    expect(analyzeDiary(createInput({ entries, exposures })).triggers[0].comparison.effect?.cohensD).toBeGreaterThan(
      0.8,
    );
  });

  it('is insufficient with 4 exposed entries', () => {
    expect(analyzeDiary(createInput({ entries, exposures: exposures.slice(1) })).triggers[0]).toMatchObject({
      comparison: { effect: null },
      oddsRatio: { status: 'insufficient' },
      evidence: 'insufficient',
      correctedPValue: null,
    });
  });

  it('cannot estimate the odds ratio when every exposed rating is above every other', () => {
    expect(analyzeDiary(createInput({ entries, exposures })).triggers[0].oddsRatio).toEqual({ status: 'notEstimable' });
  });

  it('gives a tie for the best window to the profile window', () => {
    const input = createInput({ entries, exposures }, { allergens: [createAllergen('milk', 1, 2)] });
    expect(analyzeDiary(input).triggers[0].bestWindow).toEqual({ startHours: 1, endHours: 3 });
  });
});
