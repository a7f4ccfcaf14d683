import { describe, expect, it } from 'vitest';
import { createComparison } from './fixtures/create-comparison';
import { listMedicationFindings } from './medication-findings';

function createPair(comparison, medicationId = 'cetirizine', allergenId = 'cat') {
  return { medicationId, allergenId, fieldId: 'itching', comparison };
}

describe('listMedicationFindings', () => {
  it.each([
    ['helps', -0.9, 0.01, 'strong'],
    ['higher', 0.3, 0.01, 'weak'],
    ['noClearDifference', -0.9, 0.2, null],
  ])('lists as %s a pair with d = %d and p = %d', (outcome, cohensD, pValue, strength) => {
    const findings = listMedicationFindings({ medications: [createPair(createComparison(cohensD, pValue))] });
    expect(findings[outcome]).toMatchObject([{ outcome, strength }]);
  });

  it('leaves out an insufficient pair', () => {
    const medications = [createPair({ ...createComparison(1), isSufficient: false, effect: null })];
    expect(Object.values(listMedicationFindings({ medications })).flat()).toEqual([]);
  });

  it('filters by medication and allergen', () => {
    const comparison = createComparison(-1);
    const medications = [
      createPair(comparison),
      createPair(comparison, 'loratadine'),
      createPair(comparison, 'cetirizine', 'dog'),
    ];
    const { helps } = listMedicationFindings({ medications }, { medicationId: 'cetirizine', allergenId: 'cat' });
    expect(helps.map(({ pair }) => pair)).toEqual([medications[0]]);
  });
});
