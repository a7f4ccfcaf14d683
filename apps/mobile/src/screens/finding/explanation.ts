import { getTriggerFinding, type Analysis, type TriggerPair } from '@catkin/core';
import { findSharedPattern, formatGroupProgress, getMinimumMessage, getTriggerCaveat } from '../../i18n/analysis-text';
import type { TextContext } from '../../i18n/record-text';
import { createNameList, joinSegments } from '../../i18n/text-segments';
import { getProgressCount, lacksTestEntries } from '../analysis/analysis-view';

export interface Explanation {
  title: string;
  /** What the analysis established. */
  facts: string[];
  /** What it leaves open. */
  caveats: string[];
}

function describeInseparable({ t, catalog }: TextContext, { allergenId, inseparableAllergenIds }: TriggerPair): string {
  const names = [allergenId, ...inseparableAllergenIds].map(catalog.getAllergenName);
  return t('analysis.finding.points.inseparable', {
    allergens: joinSegments(createNameList(names, t('analysis.and'))),
  });
}

function explainRobustPair(context: TextContext, pair: TriggerPair, testedPairCount: number): Explanation {
  const { t } = context;
  const title = t('analysis.finding.why.consistent');
  const facts = [t('analysis.finding.points.runs'), t('analysis.finding.points.standsOut', { count: testedPairCount })];
  const caveats = [t('analysis.finding.points.unlogged')];
  return pair.inseparableAllergenIds.length === 0
    ? { title, facts: [t('analysis.finding.points.otherAllergens'), ...facts], caveats }
    : { title, facts, caveats: [describeInseparable(context, pair), ...caveats] };
}

function explainInsufficientPair(context: TextContext, pair: TriggerPair): Explanation {
  const { t } = context;
  const entryCount = getProgressCount(pair);
  const group = t(`analysis.gaps.groups.${lacksTestEntries(pair) ? 'exposed' : 'unexposed'}`);
  const progress = `${group} · ${formatGroupProgress(context, entryCount)}`;
  return {
    title: t('analysis.finding.why.insufficient'),
    facts: [],
    caveats: [`${getMinimumMessage(context)}\n${progress}`, t('analysis.gaps.triggers')],
  };
}

/** Says why `pair` has its evidence level, claiming only what the evidence check established. */
export function explainPair(context: TextContext, analysis: Analysis, pair: TriggerPair): Explanation {
  const { t } = context;
  if (pair.evidence === 'robust') return explainRobustPair(context, pair, analysis.testedPairCount);

  const robustPair = findSharedPattern(analysis.triggers, pair);
  if (robustPair) {
    const caveats = [describeInseparable(context, robustPair), t('analysis.finding.points.unlogged')];
    return { title: t('analysis.finding.why.shared'), facts: [], caveats };
  }
  if (pair.evidence === 'insufficient') return explainInsufficientPair(context, pair);

  const finding = getTriggerFinding(pair);
  if (finding === null) {
    const reason = t(`analysis.finding.points.${pair.comparison.effect ? 'smallDifference' : 'noVariation'}`);
    return { title: t('analysis.finding.why.none'), facts: [], caveats: [reason, t('analysis.noFinding.message')] };
  }
  const caveats = [getTriggerCaveat(context, finding) ?? []].flat();
  if (finding.section === 'lower') {
    return {
      title: t('analysis.finding.why.lower'),
      facts: [],
      caveats: [t('analysis.finding.points.lower'), ...caveats],
    };
  }
  return {
    title: t('analysis.finding.why.uncertain'),
    facts: [t('analysis.finding.points.higher')],
    caveats: [...caveats, t('analysis.finding.points.failedCheck'), t('analysis.finding.points.unlogged')],
  };
}
