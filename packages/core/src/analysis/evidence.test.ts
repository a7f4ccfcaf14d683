import { describe, expect, it } from 'vitest';
import { analyzeDiary } from './analyze-diary';
import { createAllergen, createEntries, createExposure, createInput, listDays } from './fixtures/create-input';

const DAYS = listDays(0, 90);
const MILK_DAYS = [2, 8, 13, 17, 24, 29, 33, 41, 46, 50, 57, 63, 67, 74, 79, 85];
const OTHER_DAYS = [5, 10, 21, 27, 37, 44, 53, 60, 71, 82];
const MILK_REACTION_ENTRIES = createEntries(DAYS, (day, hour) => (MILK_DAYS.includes(day) && hour < 15 ? 5 : 1));

function createBreakfasts(days, allergenId) {
  return days.map((day) => createExposure(day, 7, allergenId));
}

function getPairs(entries, exposures, overrides = {}) {
  return analyzeDiary(createInput({ entries, exposures }, overrides)).triggers;
}

describe('evidence levels', () => {
  it('rates a repeated reaction as robust, in its profile window', () => {
    const [milk] = getPairs(MILK_REACTION_ENTRIES, createBreakfasts(MILK_DAYS));
    expect(milk).toMatchObject({
      evidence: 'robust',
      robustWindow: { startHours: 0, endHours: 8 },
      inseparableAllergenIds: [],
    });
  });

  it('rates a reaction to an exposure on every third day as robust', () => {
    const exposureDays = DAYS.filter((day) => day % 3 === 0);
    const entries = createEntries(DAYS, (day) => (day % 3 === 0 ? 7 : 1));
    const [milk] = getPairs(entries, createBreakfasts(exposureDays), {
      allergens: [createAllergen('milk', 0, 24)],
    });
    expect(milk.evidence).toBe('robust');
  });

  it('finds a reaction that shows in a shifted window only', () => {
    const entries = createEntries(DAYS, (day) => (MILK_DAYS.includes(day - 1) || MILK_DAYS.includes(day - 2) ? 5 : 1));
    const [milk] = getPairs(entries, createBreakfasts(MILK_DAYS));
    expect(milk).toMatchObject({ evidence: 'robust', robustWindow: { startHours: 24, endHours: 72 } });
  });

  it('gives no evidence to an unrelated allergen', () => {
    const exposures = [...createBreakfasts(MILK_DAYS), ...createBreakfasts([...OTHER_DAYS, 8, 46], 'egg')];
    expect(getPairs(MILK_REACTION_ENTRIES, exposures)[1].evidence).toBe('none');
  });

  it('names the trigger that a harmless food mostly comes with', () => {
    const eggDays = [...MILK_DAYS.slice(0, 10), ...OTHER_DAYS.slice(0, 4)];
    const [, egg] = getPairs(MILK_REACTION_ENTRIES, [
      ...createBreakfasts(MILK_DAYS),
      ...createBreakfasts(eggDays, 'egg'),
    ]);
    expect(egg).toMatchObject({ evidence: 'confounded', confoundingAllergenId: 'milk' });
  });

  it('cannot separate allergens from the same meals, although their profiles differ', () => {
    const allergens = [createAllergen('milk', 0, 8), createAllergen('lactose', 0.5, 20)];
    const exposures = [...createBreakfasts(MILK_DAYS), ...createBreakfasts(MILK_DAYS, 'lactose')];
    const [milk] = getPairs(MILK_REACTION_ENTRIES, exposures, { allergens });
    expect(milk).toMatchObject({ evidence: 'robust', inseparableAllergenIds: ['lactose'] });
  });

  it('stays tentative about a food eaten during a run of bad days', () => {
    const entries = createEntries(DAYS, (day) => (day >= 28 && day < 54 ? 6 : 1));
    expect(getPairs(entries, createBreakfasts([32, 35, 37, 41, 44, 47]))[0].evidence).toBe('tentative');
  });

  it('stays tentative about a dinner food when every evening is worse', () => {
    const entries = createEntries(DAYS, (_, hour) => (hour === 21 ? 5 : 1));
    const exposures = [...MILK_DAYS, ...OTHER_DAYS].map((day) => createExposure(day, 19));
    expect(getPairs(entries, exposures)[0].evidence).toBe('tentative');
  });

  it('stays tentative about a single exposure, however bad the following days', () => {
    const entries = createEntries(DAYS, (day) => (day >= 40 && day < 43 ? 8 : 1));
    const [milk] = getPairs(entries, createBreakfasts([40]), { allergens: [createAllergen('milk', 0, 72)] });
    expect(milk.evidence).toBe('tentative');
  });

  it('gives no evidence to an allergen with lower ratings', () => {
    const entries = createEntries(DAYS, (day, hour) => (MILK_DAYS.includes(day) && hour < 15 ? 1 : 5));
    expect(getPairs(entries, createBreakfasts(MILK_DAYS))[0].evidence).toBe('none');
  });
});
