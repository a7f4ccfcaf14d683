import { describe, expect, it } from 'vitest';
import { analyzeDiary } from './analyze-diary';
import {
  createAllergen,
  createEntries,
  createExposure,
  createFood,
  createInput,
  getTimestamp,
  listDays,
} from './fixtures/create-input';

function diagnose(dayCount, records, overrides = {}) {
  const entries = createEntries(listDays(0, dayCount), () => 2);
  const nowMs = Date.parse(getTimestamp(dayCount, 0));
  return analyzeDiary(createInput({ entries, ...records }, { nowMs, ...overrides })).diagnosis;
}

function createExposures(days, hour) {
  return { exposures: days.map((day) => createExposure(day, hour)) };
}

describe('data gaps', () => {
  it('has none when both groups are large enough', () => {
    expect(diagnose(30, createExposures([8, 12, 16], 7)).gaps).toEqual([]);
  });

  it('counts the exposed entries so far', () => {
    expect(diagnose(30, createExposures([8, 12, 16], 12)).gaps).toMatchObject([
      { allergenId: 'milk', fieldIds: ['itching'], cause: 'fewEntries', limitingGroup: 'exposed', entryCount: 3 },
    ]);
  });

  it('names the first week when the unexposed entries lie in it', () => {
    expect(diagnose(6, createExposures([0, 2, 4], 7)).gaps).toMatchObject([
      { cause: 'runIn', limitingGroup: 'unexposed', entryCount: 0 },
    ]);
  });

  it.each([6, 30])('names an allergen logged on every one of %d days', (dayCount) => {
    const allergens = [createAllergen('milk', 0, 24)];
    expect(diagnose(dayCount, createExposures(listDays(0, dayCount), 7), { allergens }).gaps).toMatchObject([
      { cause: 'loggedDaily' },
    ]);
  });

  it('names a short window that falls between the entries', () => {
    const allergens = [createAllergen('milk', 0, 2)];
    expect(diagnose(30, createExposures([8, 11, 14, 17, 20, 23], 10), { allergens }).gaps).toMatchObject([
      { cause: 'windowBetweenEntries', window: { startHours: 0, endHours: 2 } },
    ]);
  });

  it('does not blame the window when no entries follow the exposures', () => {
    const records = { ...createExposures([8, 11, 14, 17, 20, 23], 10), entries: [] };
    expect(diagnose(30, records).gaps).toMatchObject([{ cause: 'fewEntries' }]);
  });
});

describe('run-in end date', () => {
  it('is given during the first week', () => {
    expect(diagnose(6, {}).runInEndDate).toBe('2026-01-08');
  });

  it('is absent afterwards', () => {
    expect(diagnose(7, {}).runInEndDate).toBeNull();
  });
});

describe('coupled allergens', () => {
  const foods = [8, 12, 16].map((day) => createFood(day, 7, { allergenIds: ['milk', 'lactose'] }));

  it('groups allergens that were always logged together', () => {
    expect(diagnose(30, { foods }).coupledAllergenGroups).toEqual([['milk', 'lactose']]);
  });

  it('does not group them once one was logged alone', () => {
    expect(diagnose(30, { foods, exposures: [createExposure(20, 7, 'lactose')] }).coupledAllergenGroups).toEqual([]);
  });
});
