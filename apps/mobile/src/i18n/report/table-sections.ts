import { getTriggerFinding } from '@catkin/core';
import type { ReportSection, TableBlock, TriggerFinding, TriggerPair } from '@catkin/core';
import {
  MEDICATION_COLUMNS,
  TRIGGER_COLUMNS,
  type Column,
  type ColumnId,
  type ComparedPair,
} from '../analysis-columns';
import { findSharedPattern, getMultipleTestingNote, getTableEvidenceLabel } from '../analysis-text';
import type { TextContext } from '../record-text';
import { formatMean } from '../statistics-text';
import { getFieldName, type ReportData } from './report-data';

/** The app's table scrolls sideways. A page has room for these, beside the paired counts and means. */
const PRINTED_COLUMN_IDS: ColumnId[] = ['cohensD', 'cohensDInterval', 'pValue', 'oddsRatio', 'correctedPValue'];

function selectPrintedColumns<Pair>(columns: Column<Pair>[]): Column<Pair>[] {
  return PRINTED_COLUMN_IDS.flatMap((printedId) => columns.filter(({ id }) => id === printedId));
}

function listValueColumns<Pair>({ t }: TextContext, columns: Column<Pair>[]): TableBlock['columns'] {
  const titles = selectPrintedColumns(columns).map(({ id }) => t(`analysis.columns.${id}`));
  return [t('report.table.counts'), t('report.table.means'), ...titles].map((title) => ({ title, isNumeric: true }));
}

function listValueCells<Pair extends ComparedPair>(
  context: TextContext,
  columns: Column<Pair>[],
  pair: Pair,
): string[] {
  const { test, control } = pair.comparison;
  return [
    `${test.count} / ${control.count}`,
    `${formatMean(context, test.mean)} / ${formatMean(context, control.mean)}`,
    ...selectPrintedColumns(columns).map(({ formatCell }) => formatCell(context, pair)),
  ];
}

function getCohensD({ comparison }: ComparedPair): number {
  return comparison.effect?.cohensD ?? 0;
}

function createTriggerTable(context: TextContext, symptomName: string, pairs: TriggerPair[]): TableBlock {
  const { t, catalog } = context;
  return {
    type: 'table',
    title: symptomName,
    columns: [
      { title: t('analysis.columns.allergen') },
      ...listValueColumns(context, TRIGGER_COLUMNS),
      { title: t('analysis.columns.evidence') },
    ],
    rows: pairs.map((pair) => ({
      cells: [
        catalog.getAllergenName(pair.allergenId),
        ...listValueCells(context, TRIGGER_COLUMNS, pair),
        getTriggerFinding(pair) || findSharedPattern(pairs, pair) ? getTableEvidenceLabel(context, pair, pairs) : '',
      ],
      isEmphasized: pair.evidence === 'robust',
    })),
  };
}

export function createTriggerTableSection(context: TextContext, data: ReportData): ReportSection {
  const { t } = context;
  const pairs = data.analysis.triggers
    .filter(({ comparison }) => comparison.isSufficient)
    .sort((left, right) => getCohensD(right) - getCohensD(left));
  const tables = data.analysis.fieldIds.map((fieldId) =>
    createTriggerTable(
      context,
      getFieldName(data, fieldId),
      pairs.filter((pair) => pair.fieldId === fieldId),
    ),
  );
  return {
    title: t('report.table.title'),
    description: `${getMultipleTestingNote(context, pairs.length)} ${t('report.table.description')}`,
    blocks: tables.filter(({ rows }) => rows.length > 0),
  };
}

/** Covers the pairs of `findings` only: without a link, there is no reaction for a medication to ease. */
export function createMedicationTableSection(
  context: TextContext,
  data: ReportData,
  findings: TriggerFinding[],
): ReportSection {
  const { t, catalog } = context;
  const rows = findings.flatMap(({ pair: { allergenId, fieldId } }) =>
    data.analysis.medications
      .filter((pair) => pair.allergenId === allergenId && pair.fieldId === fieldId && pair.comparison.isSufficient)
      .map((pair) => ({
        cells: [
          `${getFieldName(data, fieldId)} · ${catalog.getAllergenName(allergenId)}`,
          catalog.getMedicationName(pair.medicationId),
          ...listValueCells(context, MEDICATION_COLUMNS, pair),
        ],
      })),
  );
  const columns = [
    { title: `${t('analysis.columns.symptom')} · ${t('analysis.columns.allergen')}` },
    { title: t('analysis.columns.medication') },
    ...listValueColumns(context, MEDICATION_COLUMNS),
  ];
  return {
    title: t('report.table.medicationTitle'),
    description: t('report.table.medicationDescription'),
    blocks: rows.length > 0 ? [{ type: 'table', columns, rows }] : [],
  };
}
