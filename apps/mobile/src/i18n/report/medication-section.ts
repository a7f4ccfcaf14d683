import { summarizeMedicationUse, type MedicationUse, type ReportSection, type TableBlock } from '@catkin/core';
import type { TextContext } from '../record-text';
import { MISSING_VALUE } from '../statistics-text';
import type { ReportData } from './report-data';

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
    rows,
  };
}

export function createMedicationSection(context: TextContext, { records }: ReportData): ReportSection {
  const uses = summarizeMedicationUse(records.intakes);
  return {
    title: context.t('report.medication.title'),
    blocks: [
      uses.length > 0
        ? createUseTable(context, uses)
        : { type: 'paragraph', text: context.t('report.medication.none') },
    ],
  };
}
