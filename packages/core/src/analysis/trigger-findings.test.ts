import { describe, expect, it } from 'vitest';
import { createComparison } from './fixtures/create-comparison';
import { getTriggerFinding, listTriggerFindings } from './trigger-findings';

const PROFILE_WINDOW = { startHours: 0, endHours: 8 };
const LATE_WINDOW = { startHours: 24, endHours: 72 };

function createPair(allergenId, evidence, cohensD, overrides = {}) {
  const comparison = { window: PROFILE_WINDOW, ...createComparison(cohensD) };
  return {
    allergenId,
    fieldId: 'itching',
    comparison,
    windowComparisons: [comparison, { window: LATE_WINDOW, ...createComparison(0.6) }],
    bestWindow: LATE_WINDOW,
    evidence,
    robustWindow: evidence === 'robust' ? PROFILE_WINDOW : null,
    confoundingAllergenId: null,
    inseparableAllergenIds: [],
    ...overrides,
  };
}

function listNames(triggers, allergenId) {
  return Object.entries(listTriggerFindings({ triggers }, allergenId)).flatMap(([section, findings]) =>
    findings.map(({ allergenIds }) => `${section}: ${allergenIds.join(' or ')}`),
  );
}

describe('getTriggerFinding', () => {
  it('describes the profile window where that is a finding, with the robust window as the delay', () => {
    const finding = getTriggerFinding(createPair('milk', 'robust', 0.9, { robustWindow: LATE_WINDOW }));
    expect(finding).toMatchObject({ strength: 'strong', comparison: { window: PROFILE_WINDOW }, delay: LATE_WINDOW });
  });

  it.each([0.1, -0.9])('describes the robust window when the profile window has d = %d', (cohensD) => {
    const finding = getTriggerFinding(createPair('milk', 'robust', cohensD, { robustWindow: LATE_WINDOW }));
    expect(finding).toMatchObject({ strength: 'moderate', comparison: { window: LATE_WINDOW } });
  });

  it('gives a tentative pair the best window and chance as the reason', () => {
    expect(getTriggerFinding(createPair('milk', 'tentative', 0.3))).toMatchObject({
      delay: LATE_WINDOW,
      reason: { type: 'chance' },
    });
  });

  it('names the confounding allergen', () => {
    const finding = getTriggerFinding(createPair('egg', 'confounded', 0.3, { confoundingAllergenId: 'milk' }));
    expect(finding?.reason).toEqual({ type: 'confounded', allergenId: 'milk' });
  });

  it('has no finding without a link', () => {
    expect(getTriggerFinding(createPair('milk', 'none', 0.1))).toBeNull();
  });
});

describe('listTriggerFindings', () => {
  const milk = createPair('milk', 'robust', 1, { inseparableAllergenIds: ['lactose'] });

  it('ranks by effect within each section', () => {
    const triggers = [
      createPair('rice', 'none', -2),
      createPair('egg', 'tentative', 0.3),
      createPair('soy', 'tentative', 1.5),
      createPair('cat', 'robust', 0.5),
    ];
    expect(listNames(triggers)).toEqual(['consistent: cat', 'uncertain: soy', 'uncertain: egg', 'lower: rice']);
  });

  it.each(['confounded', 'robust'])('has no separate row for an inseparable allergen that is %s', (evidence) => {
    expect(listNames([createPair('lactose', evidence, 2), milk])).toEqual(['consistent: milk or lactose']);
  });

  it('shows one row for two allergens that name each other', () => {
    const lactose = createPair('lactose', 'robust', 0.9, { inseparableAllergenIds: ['milk'] });
    expect(listNames([lactose, milk])).toEqual(['consistent: milk or lactose']);
  });

  it("keeps an inseparable allergen's finding for another symptom", () => {
    expect(listNames([milk, createPair('lactose', 'tentative', 1, { fieldId: 'bloating' })])).toContain(
      'uncertain: lactose',
    );
  });

  it('finds a merged finding by either allergen', () => {
    expect(listNames([milk, createPair('egg', 'robust', 1)], 'lactose')).toEqual(['consistent: milk or lactose']);
  });
});
