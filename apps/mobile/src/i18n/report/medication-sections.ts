import { summarizeMedicationUse, type MedicationUse, type ReportSection, type TableBlock } from '@catkin/core';
import type { TextContext } from '../record-text';
import { MISSING_VALUE } from '../statistics-text';
import type { ReportData } from './report-data';

const FIRST_PAGE_MEDICATION_COUNT = 5;

function createUseTable({ t, formatter, catalog }: TextContext, uses: MedicationUse[]): TableBlock {
  const rows = uses.map(({ medicationId, usualDose, intakeCount, dayCount, lastDate }) => ({
    cells: [
      catalog.getMedicationName(medicationId),
      usualDose ?? MISSING_VALUE,
      String(intakeCount),
      String(dayCount),
      formatter.formatDate(lastDate, 'dayMonthYear'),
    ],
  }));
  return {
    type: 'table',
    columns: [
      { title: t('analysis.columns.medication') },
      { title: t('report.medication.usualDose') },
      { title: t('report.medication.intakes'), isNumeric: true },
      { title: t('report.medication.days'), isNumeric: true },
      { title: t('report.medication.last'), isNumeric: true },
    ],
    rowGroups: [{ rows }],
  };
}

/** Returns the section of the first page, and one for the medications that do not fit there. */
export function createMedicationSections(
  context: TextContext,
  { records }: ReportData,
): { firstPage: ReportSection; continuation: ReportSection } {
  const { t } = context;
  const uses = summarizeMedicationUse(records.intakes);
  const laterUses = uses.slice(FIRST_PAGE_MEDICATION_COUNT);
  return {
    firstPage: {
      title: t('report.medication.title'),
      blocks: [
        uses.length === 0
          ? { type: 'paragraph', text: t('report.medication.none') }
          : createUseTable(context, uses.slice(0, FIRST_PAGE_MEDICATION_COUNT)),
      ],
      footnote: laterUses.length > 0 ? t('report.medication.more', { count: laterUses.length }) : undefined,
    },
    continuation: {
      title: t('report.medication.continued'),
      blocks: laterUses.length > 0 ? [createUseTable(context, laterUses)] : [],
    },
  };
}
