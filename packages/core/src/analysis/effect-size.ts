import type { Comparison, Effect } from './analysis-types';
import type { Strength } from './finding-types';
import { MIN_EFFECT_SIZES, SIGNIFICANCE_LEVEL } from './thresholds';

/** Returns the strength of `effect`, or null when it is no finding: p ≥ 0.05 or |d| < 0.2. */
export function getStrength(effect: Effect | null): Strength | null {
  if (effect === null || effect.pValue >= SIGNIFICANCE_LEVEL) return null;
  const effectSize = Math.abs(effect.cohensD);
  if (effectSize >= MIN_EFFECT_SIZES.strong) return 'strong';
  if (effectSize >= MIN_EFFECT_SIZES.moderate) return 'moderate';
  return effectSize >= MIN_EFFECT_SIZES.weak ? 'weak' : null;
}

/** Whether `comparison` is a finding with higher ratings in its test group. */
export function isPositiveFinding({ effect }: Comparison): boolean {
  return effect !== null && effect.cohensD > 0 && getStrength(effect) !== null;
}

/** Whether `comparison` is a finding with lower ratings in its test group. */
export function isNegativeFinding(comparison: Comparison): boolean {
  return getStrength(comparison.effect) !== null && !isPositiveFinding(comparison);
}

/** Returns |d|, or 0 when `comparison` has no effect. */
export function getEffectSize({ effect }: Comparison): number {
  return Math.abs(effect?.cohensD ?? 0);
}
