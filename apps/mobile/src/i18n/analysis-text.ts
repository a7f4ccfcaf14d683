import {
  getTriggerFinding,
  isSameWindow,
  MIN_GROUP_SIZE,
  SIGNIFICANCE_LEVEL,
  type MedicationFinding,
  type TimeWindow,
  type TriggerFinding,
  type TriggerPair,
} from '@catkin/core';
import type { TextContext } from './record-text';
import { formatHours, formatWindow } from './statistics-text';
import { AS_TEMPLATE, createName, createNameList, fillTemplate, type TextSegment } from './text-segments';

/** Below this, "about N tests" says less than a general warning. */
const MIN_CHANCE_COUNT = 2;

/** "Itching was notably higher after exposure to Cat (strong link)" */
export function getTriggerSentence(
  { t, catalog }: TextContext,
  { section, strength, allergenIds }: TriggerFinding,
  symptomName: string,
): TextSegment[] {
  return fillTemplate(t(`analysis.sentences.${section === 'lower' ? 'lower' : 'higher'}.${strength}`, AS_TEMPLATE), {
    symptom: createName(symptomName),
    allergen: createNameList(allergenIds.map(catalog.getAllergenName), t('analysis.or')),
  });
}

/** Returns the caveat that must accompany the sentence of `finding`, or null when it has none. */
export function getTriggerCaveat({ t, catalog }: TextContext, finding: TriggerFinding): string | null {
  const { section, reason, allergenIds } = finding;
  if (section === 'lower') return t('analysis.reasons.lower');
  if (reason?.type === 'chance') return t('analysis.reasons.chance');
  if (reason) return t('analysis.reasons.confounded', { allergen: catalog.getAllergenName(reason.allergenId) });
  return allergenIds.length > 1 ? t('analysis.reasons.inseparable') : null;
}

/** Returns null when ratings were lower in the finding's delay window, which has the largest d of either sign. */
export function getShownDelay({ pair, section, delay }: TriggerFinding): TimeWindow | null {
  const effect = pair.windowComparisons.find(({ window }) => isSameWindow(window, delay))?.effect;
  return section !== 'lower' && effect && effect.cohensD > 0 ? delay : null;
}

/** "Clearest 6–24 hours later". A window that opens in the first hour is no delay: "Clearest within 6 hours". */
export function formatDelay(context: TextContext, { startHours, endHours }: TimeWindow): string {
  if (startHours < 1) return context.t('analysis.delay.within', { count: Math.ceil(endHours) });
  const [start, end] = [startHours, endHours].map((hours) => formatHours(context, hours));
  return context.t('analysis.delay.later', { start, end });
}

/** Returns the robust pair whose finding also names the allergen of `pair`, as in "milk or lactose". */
export function findSharedPattern(triggers: TriggerPair[], pair: TriggerPair): TriggerPair | undefined {
  if (pair.evidence === 'robust') return undefined;
  return triggers.find(
    ({ fieldId, inseparableAllergenIds }) =>
      fieldId === pair.fieldId && inseparableAllergenIds.includes(pair.allergenId),
  );
}

/** A pair with lower ratings has the evidence level `none`, but "No clear link" would contradict its sentence. */
export function getEvidenceLabel({ t }: TextContext, pair: TriggerPair): string {
  const isLower = getTriggerFinding(pair)?.section === 'lower';
  return isLower ? t('analysis.sections.lower') : t(`analysis.evidence.${pair.evidence}`);
}

/**
 * The label beside the profile window's figures, which must not contradict it: it names the window of a pattern that
 * shows in another one, and does not clear an allergen that another pair of `triggers` names.
 */
export function getTableEvidenceLabel(context: TextContext, pair: TriggerPair, triggers: TriggerPair[]): string {
  const { t, catalog } = context;
  const robustPair = findSharedPattern(triggers, pair);
  if (robustPair)
    return t('analysis.evidence.inseparable', { allergen: catalog.getAllergenName(robustPair.allergenId) });

  const label = getEvidenceLabel(context, pair);
  const window = getTriggerFinding(pair)?.comparison.window;
  return window && !isSameWindow(window, pair.comparison.window)
    ? `${label} (${formatWindow(context, window)})`
    : label;
}

/**
 * "Itching was notably lower with Cetirizine after exposure to Cat (strong link)".
 * Only the outcomes `helps` and `higher` have a sentence.
 */
export function getMedicationSentence(
  { t, catalog }: TextContext,
  { pair, outcome, strength }: MedicationFinding,
  symptomName: string,
): TextSegment[] {
  const key = outcome === 'helps' && strength ? (`medicationHelps.${strength}` as const) : 'medicationHigher';
  return fillTemplate(t(`analysis.sentences.${key}`, AS_TEMPLATE), {
    symptom: createName(symptomName),
    medication: createName(catalog.getMedicationName(pair.medicationId)),
    allergen: createName(catalog.getAllergenName(pair.allergenId)),
  });
}

/** Returns the caveat that must accompany the sentence of `finding`, or null when it has none. */
export function getMedicationCaveat({ t }: TextContext, { outcome }: MedicationFinding): string | null {
  return outcome === 'higher' ? t('analysis.medication.higherNote') : null;
}

/** "Need at least 5 rated entries in each group" */
export function getMinimumMessage({ t }: TextContext): string {
  return t('analysis.gaps.minimum', { minimum: MIN_GROUP_SIZE });
}

/** "3 of 5" */
export function formatGroupProgress({ t }: TextContext, entryCount: number): string {
  return t('analysis.gaps.progress', { entryCount, minimum: MIN_GROUP_SIZE });
}

export function getMultipleTestingNote({ t }: TextContext, testedPairCount: number): string {
  const chanceCount = Math.round(testedPairCount * SIGNIFICANCE_LEVEL);
  const warning =
    chanceCount < MIN_CHANCE_COUNT ? t('analysis.table.chanceFew') : t('analysis.table.chance', { chanceCount });
  return `${t('analysis.table.tested', { count: testedPairCount })} ${warning}`;
}
