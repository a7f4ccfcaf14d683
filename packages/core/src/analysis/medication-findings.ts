import type { Analysis, MedicationPair } from './analysis-types';
import { getEffectSize, getStrength, isPositiveFinding } from './effect-size';
import type { MedicationFilter, MedicationFinding, MedicationFindings } from './finding-types';

function getMedicationFinding(pair: MedicationPair): MedicationFinding {
  const strength = getStrength(pair.comparison.effect);
  if (strength === null) return { pair, outcome: 'noClearDifference', strength };
  return { pair, outcome: isPositiveFinding(pair.comparison) ? 'higher' : 'helps', strength };
}

/** Returns the medication results of the Simple level. */
export function listMedicationFindings(
  { medications }: Pick<Analysis, 'medications'>,
  { medicationId, allergenId }: MedicationFilter = {},
): MedicationFindings {
  const findings = medications
    .filter((pair) => pair.comparison.isSufficient)
    .filter((pair) => medicationId === undefined || pair.medicationId === medicationId)
    .filter((pair) => allergenId === undefined || pair.allergenId === allergenId)
    .sort((left, right) => getEffectSize(right.comparison) - getEffectSize(left.comparison))
    .map(getMedicationFinding);
  return {
    helps: findings.filter(({ outcome }) => outcome === 'helps'),
    noClearDifference: findings.filter(({ outcome }) => outcome === 'noClearDifference'),
    higher: findings.filter(({ outcome }) => outcome === 'higher'),
  };
}
