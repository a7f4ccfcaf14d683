import {
  collectDates,
  countDays,
  getRatingBand,
  listTimelineItems,
  listTriggerFindings,
  MIN_GROUP_SIZE,
} from '@catkin/core';
import type { ReportDocument, ReportSection, TimelineItem } from '@catkin/core';
import { THEMES } from '../../constants/colors';
import type { TextContext } from '../record-text';
import { createChartSection } from './chart-section';
import { createNotesSection, createWorstDaysSection } from './diary-sections';
import { createFindingSection } from './finding-section';
import { createMedicationSection } from './medication-section';
import type { ReportData } from './report-data';
import { createMedicationTableSection, createTriggerTableSection } from './table-sections';

const METHOD_TOPICS = ['groups', 'effect', 'oddsRatio', 'evidence', 'limits'] as const;

function listKeyFigures(
  { t }: TextContext,
  { range, records }: ReportData,
  items: TimelineItem[],
): ReportDocument['keyFigures'] {
  const loggedDayCount = collectDates(items.map(({ record }) => record)).size;
  const severeEntries = records.entries.filter(({ ratings }) =>
    Object.values(ratings).some((rating) => getRatingBand(rating) === 'high'),
  );
  return [
    {
      label: t('report.figures.loggedDays'),
      value: loggedDayCount,
      total: t('report.figures.total', { total: countDays(range) }),
    },
    { label: t('report.figures.entries'), value: records.entries.length },
    { label: t('report.figures.severeDays'), value: collectDates(severeEntries).size },
    { label: t('report.figures.medicationDays'), value: collectDates(records.intakes).size },
  ];
}

function createMethodSection({ t }: TextContext): ReportSection {
  return {
    title: t('report.method.title'),
    blocks: METHOD_TOPICS.map((topic) => ({
      type: 'paragraph',
      heading: t(`report.method.${topic}.term`),
      text: t(`report.method.${topic}.text`, { minimum: MIN_GROUP_SIZE }),
    })),
  };
}

/** Puts the report into the language of `context`. A section with nothing to show is left out. */
export function createReportDocument(context: TextContext, data: ReportData): ReportDocument {
  const { t, formatter } = context;
  const items = listTimelineItems(data.records);
  const { consistent, uncertain } = listTriggerFindings(data.analysis);
  const findings = [...consistent, ...uncertain];

  return {
    language: formatter.language,
    palette: THEMES.light,
    appName: t('common.appName'),
    title: t('report.title'),
    dateRange: formatter.formatDateRange(data.range),
    creationNote: t('report.created', { date: formatter.formatDate(data.creationDate, 'dayMonthYear') }),
    disclaimer: { type: 'paragraph', heading: t('common.disclaimer'), text: t('report.disclaimer') },
    keyFigures: listKeyFigures(context, data, items),
    sections: [
      // The short medication table comes first, so that no number of findings pushes it off the first page.
      createMedicationSection(context, data),
      createFindingSection(context, data, findings),
      createChartSection(context, data, consistent),
      createWorstDaysSection(context, items, data.symptomFields),
      createTriggerTableSection(context, data),
      createMedicationTableSection(context, data, findings),
      createMethodSection(context),
      createNotesSection(context, items),
    ].filter(({ blocks }) => blocks.length > 0),
  };
}
