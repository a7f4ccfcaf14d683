import { getLocalDate, getLocalTime, getNote, getRating } from '@catkin/core';
import type { CsvCell, SymptomField, TimelineItem } from '@catkin/core';
import type { TextContext } from '../record-text';

const RECORD_COLUMNS = ['name', 'intensity', 'amount', 'unit', 'context', 'allergens', 'dose'] as const;
const UTC_OFFSET_LENGTH = '+00:00'.length;

export interface CsvLayout {
  /** Each gets a column of ratings. */
  symptomFields: readonly SymptomField[];
  includesNotes: boolean;
}

export function createCsvHeader({ t }: TextContext, { symptomFields, includesNotes }: CsvLayout): CsvCell[] {
  return [
    ...(['date', 'time', 'timeZone', 'type', ...RECORD_COLUMNS] as const).map((column) => t(`report.csv.${column}`)),
    ...symptomFields.map(({ name }) => t('report.csv.rating', { symptom: name })),
    ...(includesNotes ? [t('report.csv.note')] : []),
  ];
}

function getRecordCells(
  { t, catalog }: TextContext,
  { type, record }: TimelineItem,
): Partial<Record<(typeof RECORD_COLUMNS)[number], CsvCell>> {
  switch (type) {
    case 'entries':
      return {};
    case 'exposures':
      return {
        name: catalog.getAllergenName(record.allergenId),
        intensity: t(`common.intensities.${record.intensity}`),
      };
    case 'foods':
      return {
        name: record.product,
        amount: record.amount,
        unit: t(`common.units.${record.unit}`),
        context: t(`common.contexts.${record.context}`),
        allergens: record.allergenIds.map(catalog.getAllergenName).join(', '),
      };
    case 'intakes':
      return { name: catalog.getMedicationName(record.medicationId), dose: record.dose };
  }
}

/** Dates are ISO 8601 and times use 24 hours, the only forms that spreadsheets read alike in every locale. */
export function createCsvRow(
  context: TextContext,
  { symptomFields, includesNotes }: CsvLayout,
  item: TimelineItem,
): CsvCell[] {
  const { timestamp } = item.record;
  const cells = getRecordCells(context, item);
  return [
    getLocalDate(timestamp),
    getLocalTime(timestamp),
    `UTC${timestamp.slice(-UTC_OFFSET_LENGTH)}`,
    context.t(`common.recordTypes.${item.type}`),
    ...RECORD_COLUMNS.map((column) => cells[column]),
    ...symptomFields.map(({ id }) => (item.type === 'entries' ? getRating(item.record, id) : undefined)),
    ...(includesNotes ? [getNote(item)] : []),
  ];
}
