import type { Analysis, DateRange, LocalDate, SymptomField, TimedRecords } from '@catkin/core';

export interface ReportData {
  range: DateRange;
  creationDate: LocalDate;
  /** Only those in `range`. They have no notes unless the user chose to include them. */
  records: TimedRecords;
  symptomFields: readonly SymptomField[];
  analysis: Analysis;
}

export function getFieldName({ symptomFields }: ReportData, fieldId: string): string {
  return symptomFields.find(({ id }) => id === fieldId)?.name ?? '';
}
