import { describe, expect, it } from 'vitest';
import { analyzeDiary, analyzeDiaryInSteps } from './analyze-diary';
import backup from './fixtures/sample-backup.json';
import expected from './fixtures/sample-expected.json';

const INPUT = {
  records: backup,
  symptomFields: backup.symptomFields,
  allergens: backup.customAllergens,
  nowMs: Infinity,
};

/** Matches `value` to a relative tolerance of 10 ** -`digitCount`. */
function matchRelative(value, digitCount) {
  return value === null ? null : expect.closeTo(value, digitCount - Math.log10(Math.abs(value)));
}

// sample-expected.json is the output of R's t.test and ordinal::clm for sample-backup.json.
describe('analyzeDiary on the sample diary', () => {
  const analysis = analyzeDiary(INPUT);

  it("agrees with R's trigger table", () => {
    const actual = analysis.triggers.map(({ allergenId, fieldId, comparison, oddsRatio, bestWindow }) => ({
      allergenId,
      fieldId,
      exposedCount: comparison.test.count,
      unexposedCount: comparison.control.count,
      cohensD: comparison.effect?.cohensD ?? null,
      pValue: comparison.effect?.pValue ?? null,
      oddsRatio: oddsRatio.value ?? null,
      bestWindow,
    }));
    expect(actual).toEqual(
      expected.triggers.map((row) => ({
        ...row,
        cohensD: matchRelative(row.cohensD, 6),
        pValue: matchRelative(row.pValue, 6),
        oddsRatio: matchRelative(row.oddsRatio, 4),
      })),
    );
  });

  it("agrees with R's medication table", () => {
    const actual = analysis.medications.map(({ medicationId, allergenId, fieldId, comparison }) => ({
      medicationId,
      allergenId,
      fieldId,
      treatedCount: comparison.test.count,
      untreatedCount: comparison.control.count,
      cohensD: comparison.effect?.cohensD ?? null,
      pValue: comparison.effect?.pValue ?? null,
    }));
    expect(actual).toEqual(
      expected.medications.map((row) => ({
        ...row,
        cohensD: matchRelative(row.cohensD, 6),
        pValue: matchRelative(row.pValue, 6),
      })),
    );
  });

  it('reports progress that rises to 1', () => {
    const fractions = Array.from(analyzeDiaryInSteps(INPUT), ({ fraction }) => fraction);
    expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
    expect(fractions.at(-1)).toBe(1);
  });
});
