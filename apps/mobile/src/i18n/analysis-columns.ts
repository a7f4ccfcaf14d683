import type { Comparison, Evidence, MedicationPair, OddsRatio, TriggerPair } from '@catkin/core';
import { getTableEvidenceLabel } from './analysis-text';
import type { en } from './locales/en';
import type { TextContext } from './record-text';
import {
  formatCohensD,
  formatCohensDInterval,
  formatMean,
  formatOddsRatio,
  formatOddsRatioInterval,
  formatPValue,
  formatWindow,
} from './statistics-text';

/** A column's title is the translation `analysis.columns.<id>`. */
export type ColumnId = Exclude<keyof typeof en.analysis.columns, 'allergen' | 'symptom' | 'medication'>;

export interface ComparedPair {
  comparison: Comparison;
  oddsRatio: OddsRatio;
}

/** A value column of the statistical table. */
export interface Column<Pair> {
  id: ColumnId;
  formatCell: (context: TextContext, pair: Pair) => string;
  /** Returns null for a cell without a value. */
  getSortValue: (pair: Pair) => number | null;
}

const EVIDENCE_ORDER: Evidence[] = ['insufficient', 'none', 'confounded', 'tentative', 'robust'];

/** Higher is stronger evidence. */
export function getEvidenceRank({ evidence }: TriggerPair): number {
  return EVIDENCE_ORDER.indexOf(evidence);
}

function createNumberColumn<Pair = ComparedPair>(
  id: ColumnId,
  getValue: (pair: Pair) => number | null,
  formatValue: (context: TextContext, value: number | null) => string = (_, count) => String(count),
): Column<Pair> {
  return { id, getSortValue: getValue, formatCell: (context, pair) => formatValue(context, getValue(pair)) };
}

function listComparisonColumns(testCountId: ColumnId, controlCountId: ColumnId): Column<ComparedPair>[] {
  return [
    createNumberColumn('cohensD', ({ comparison }) => comparison.effect?.cohensD ?? null, formatCohensD),
    createNumberColumn('pValue', ({ comparison }) => comparison.effect?.pValue ?? null, formatPValue),
    {
      id: 'oddsRatio',
      formatCell: (context, { oddsRatio }) => formatOddsRatio(context, oddsRatio),
      getSortValue: ({ oddsRatio }) => (oddsRatio.status === 'estimated' ? oddsRatio.value : null),
    },
    createNumberColumn(testCountId, ({ comparison }) => comparison.test.count),
    createNumberColumn(controlCountId, ({ comparison }) => comparison.control.count),
    createNumberColumn('testMean', ({ comparison }) => comparison.test.mean, formatMean),
    createNumberColumn('controlMean', ({ comparison }) => comparison.control.mean, formatMean),
    {
      id: 'cohensDInterval',
      formatCell: (context, { comparison }) => formatCohensDInterval(context, comparison.effect?.interval ?? null),
      getSortValue: ({ comparison }) => comparison.effect?.interval.lower ?? null,
    },
    {
      id: 'oddsRatioInterval',
      formatCell: (context, { oddsRatio }) => formatOddsRatioInterval(context, oddsRatio),
      getSortValue: ({ oddsRatio }) => (oddsRatio.status === 'estimated' ? (oddsRatio.interval?.lower ?? null) : null),
    },
  ];
}

export const TRIGGER_COLUMNS: Column<TriggerPair>[] = [
  ...listComparisonColumns('exposedCount', 'unexposedCount'),
  {
    id: 'bestWindow',
    formatCell: (context, { bestWindow }) => formatWindow(context, bestWindow),
    getSortValue: ({ bestWindow }) => bestWindow && bestWindow.startHours + bestWindow.endHours,
  },
  createNumberColumn<TriggerPair>('correctedPValue', ({ correctedPValue }) => correctedPValue, formatPValue),
];

/** `triggers` is the whole analysis, since one pair's label can refer to another. */
export function createEvidenceColumn(triggers: TriggerPair[]): Column<TriggerPair> {
  return {
    id: 'evidence',
    formatCell: (context, pair) => getTableEvidenceLabel(context, pair, triggers),
    getSortValue: getEvidenceRank,
  };
}

export const MEDICATION_COLUMNS: Column<MedicationPair>[] = listComparisonColumns('treatedCount', 'untreatedCount');
