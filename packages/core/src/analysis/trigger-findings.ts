import type { Analysis, TriggerPair, WindowComparison } from './analysis-types';
import { getEffectSize, getStrength, isPositiveFinding } from './effect-size';
import type { FindingSection, TriggerFinding, TriggerFindings, UncertaintyReason } from './finding-types';
import { isSameWindow } from './windows';

/** Returns the comparison that the pair's sentence describes. */
export function getFindingComparison({ comparison, windowComparisons, robustWindow }: TriggerPair): WindowComparison {
  if (robustWindow === null || isPositiveFinding(comparison)) return comparison;
  return windowComparisons.find(({ window }) => isSameWindow(window, robustWindow)) ?? comparison;
}

function getSection({ evidence }: TriggerPair): FindingSection {
  if (evidence === 'robust') return 'consistent';
  return evidence === 'tentative' || evidence === 'confounded' ? 'uncertain' : 'lower';
}

function getReason({ evidence, confoundingAllergenId }: TriggerPair): UncertaintyReason | null {
  if (confoundingAllergenId !== null) return { type: 'confounded', allergenId: confoundingAllergenId };
  return evidence === 'tentative' ? { type: 'chance' } : null;
}

/** Returns the sentence of `pair`, or null when it is no finding. */
export function getTriggerFinding(pair: TriggerPair): TriggerFinding | null {
  const comparison = getFindingComparison(pair);
  const strength = getStrength(comparison.effect);
  if (comparison.effect === null || strength === null) return null;
  return {
    pair,
    section: getSection(pair),
    allergenIds: [pair.allergenId, ...pair.inseparableAllergenIds],
    strength,
    comparison,
    effect: comparison.effect,
    delay: pair.robustWindow ?? pair.bestWindow ?? comparison.window,
    reason: getReason(pair),
  };
}

function namesAllergen({ pair, allergenIds }: TriggerFinding, fieldId: string, allergenId: string): boolean {
  return pair.fieldId === fieldId && allergenIds.includes(allergenId);
}

/** Drops each finding whose allergens are all named by a wider or higher-ranked consistent finding of its symptom. */
function dropMergedFindings(rankedFindings: TriggerFinding[]): TriggerFinding[] {
  const widestFirst = [...rankedFindings].sort((left, right) => right.allergenIds.length - left.allergenIds.length);
  const mergingFindings = widestFirst.filter(({ allergenIds }) => allergenIds.length > 1);
  return rankedFindings.filter((finding) => {
    const firstNaming = mergingFindings.find((other) =>
      finding.allergenIds.every((allergenId) => namesAllergen(other, finding.pair.fieldId, allergenId)),
    );
    return firstNaming === undefined || firstNaming === finding;
  });
}

/** Returns the findings of the Simple level. `allergenId` keeps only the findings that name it. */
export function listTriggerFindings({ triggers }: Pick<Analysis, 'triggers'>, allergenId?: string): TriggerFindings {
  const rankedFindings = triggers
    .flatMap((pair) => getTriggerFinding(pair) ?? [])
    .sort((left, right) => getEffectSize(right.comparison) - getEffectSize(left.comparison));
  const findings = dropMergedFindings(rankedFindings).filter(
    ({ allergenIds }) => allergenId === undefined || allergenIds.includes(allergenId),
  );
  return {
    consistent: findings.filter(({ section }) => section === 'consistent'),
    uncertain: findings.filter(({ section }) => section === 'uncertain'),
    lower: findings.filter(({ section }) => section === 'lower'),
  };
}
