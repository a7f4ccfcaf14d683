import { MIN_GROUP_SIZE } from '@catkin/core';
import type { FindingBlock, GroupSummary, ParagraphBlock, ReportSection, TriggerFinding } from '@catkin/core';
import { formatDelay, getEvidenceLabel, getShownDelay, getTriggerCaveat, getTriggerSentence } from '../analysis-text';
import type { TextContext } from '../record-text';
import { formatMean } from '../statistics-text';
import { getFieldName, type ReportData } from './report-data';

function createFindingBlock(context: TextContext, data: ReportData, finding: TriggerFinding): FindingBlock {
  const { t } = context;
  const createBar = (label: string, { mean, count }: GroupSummary): FindingBlock['bars'][number] => ({
    label,
    mean: mean ?? 0,
    meanText: formatMean(context, mean),
    countText: t('analysis.charts.count', { entryCount: count }),
  });
  // The evidence label of a chance finding already says what its caveat would.
  const caveat = finding.reason?.type === 'chance' ? null : getTriggerCaveat(context, finding);
  const delay = getShownDelay(finding);
  return {
    type: 'finding',
    sentence: getTriggerSentence(context, finding, getFieldName(data, finding.pair.fieldId)),
    evidence: getEvidenceLabel(context, finding.pair),
    isConsistent: finding.section === 'consistent',
    detail: [delay && `${formatDelay(context, delay)}.`, caveat].filter(Boolean).join(' '),
    bars: [
      createBar(t('analysis.charts.with'), finding.comparison.test),
      createBar(t('analysis.charts.without'), finding.comparison.control),
    ],
  };
}

function explainMissingFindings({ t }: TextContext, { analysis }: ReportData): ParagraphBlock {
  if (analysis.testedPairCount > 0) {
    return { type: 'paragraph', heading: `${t('analysis.noFinding.title')}.`, text: t('analysis.noFinding.message') };
  }
  const text = t('report.findings.untestedText', { minimum: MIN_GROUP_SIZE });
  return { type: 'paragraph', heading: t('report.findings.untested'), text };
}

/** Names the allergens of the range without a tested pair, so that their absence is not read as a result. */
function describeUntestedAllergens({ t, catalog }: TextContext, { records, analysis }: ReportData): string | undefined {
  const untestedIds = new Set([
    ...records.exposures.map(({ allergenId }) => allergenId),
    ...records.foods.flatMap(({ allergenIds }) => allergenIds),
  ]);
  for (const { allergenId, comparison } of analysis.triggers) {
    if (comparison.isSufficient) untestedIds.delete(allergenId);
  }
  if (untestedIds.size === 0) return undefined;
  return `${t('report.findings.untestedAllergens')} ${[...untestedIds].map(catalog.getAllergenName).join(', ')}`;
}

export function createFindingSection(
  context: TextContext,
  data: ReportData,
  findings: TriggerFinding[],
): ReportSection {
  const title = context.t('report.findings.title');
  const footnote = describeUntestedAllergens(context, data);
  if (findings.length === 0) return { title, blocks: [explainMissingFindings(context, data)], footnote };
  const blocks = findings.map((finding) => createFindingBlock(context, data, finding));
  return { title, description: context.t('report.findings.description'), blocks, footnote };
}
