import { MIN_GROUP_SIZE } from '@catkin/core';
import type { FindingBlock, GroupSummary, ParagraphBlock, ReportSection, TriggerFinding } from '@catkin/core';
import { formatDelay, getEvidenceLabel, getTriggerCaveat, getTriggerSentence } from '../analysis-text';
import type { TextContext } from '../record-text';
import { formatMean } from '../statistics-text';
import { getFieldName, type ReportData } from './report-data';

const FIRST_PAGE_FINDING_COUNT = 5;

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
  return {
    type: 'finding',
    sentence: getTriggerSentence(context, finding, getFieldName(data, finding.pair.fieldId)),
    evidence: getEvidenceLabel(context, finding.pair),
    isConsistent: finding.section === 'consistent',
    detail: `${formatDelay(context, finding.delay)}. ${caveat ?? ''}`.trim(),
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

/** Returns the section of the first page, and one for the findings that do not fit there. */
export function createFindingSections(
  context: TextContext,
  data: ReportData,
  findings: TriggerFinding[],
): { firstPage: ReportSection; continuation: ReportSection } {
  const { t } = context;
  const blocks = findings.map((finding) => createFindingBlock(context, data, finding));
  const laterBlocks = blocks.slice(FIRST_PAGE_FINDING_COUNT);
  const title = t('report.findings.title');
  const firstPage: ReportSection =
    blocks.length === 0
      ? { title, blocks: [explainMissingFindings(context, data)] }
      : { title, description: t('report.findings.description'), blocks: blocks.slice(0, FIRST_PAGE_FINDING_COUNT) };
  if (laterBlocks.length > 0) firstPage.footnote = t('report.findings.more', { count: laterBlocks.length });
  return { firstPage, continuation: { title: t('report.findings.continued'), blocks: laterBlocks } };
}
