import type { ScaledSize } from 'react-native';
import {
  createEvidenceColumn,
  MEDICATION_COLUMNS,
  TRIGGER_COLUMNS,
  type Column,
  type ComparedPair,
} from '../../../i18n/analysis-columns';
import { getSymptomName } from '../../../services/analysis-service';
import type { TableSort } from '../../../store/analysis-store';
import {
  createKey,
  listMedicationPairs,
  listTriggerPairs,
  type AnalysisView,
  type ListContent,
} from '../analysis-view';
import { openFinding } from '../open-finding';
import { PinnedView } from '../PinnedView';
import { getTableLayout } from './table-layout';
import { sortRows } from './table-sort';
import { TableHeader } from './TableHeader';
import { TableNote, type GuideTopic } from './TableNote';
import { TableRow, type TableRowData } from './TableRow';

export interface TableOptions {
  sort?: TableSort;
  window: ScaledSize;
}

interface Table<Pair> {
  nameTitles: string[];
  columns: Column<Pair>[];
  rows: (TableRowData<Pair> & { key: string })[];
  /** Counts the whole analysis, since a filter undoes no test. */
  testedPairCount: number;
  topics: GuideTopic[];
}

function getTableContent<Pair extends ComparedPair>(table: Table<Pair>, { sort, window }: TableOptions): ListContent {
  const { nameTitles, columns, rows, testedPairCount, topics } = table;
  const columnIds = columns.map(({ id }) => id);
  const layout = getTableLayout(columnIds, window);
  return {
    table: { width: layout.width, headerIndex: 1 },
    rows: [
      <PinnedView key="note">
        <TableNote testedPairCount={testedPairCount} topics={topics} />
      </PinnedView>,
      <TableHeader key="header" nameTitles={nameTitles} columnIds={columnIds} layout={layout} />,
      ...sortRows(rows, columns, sort).map((row, index) => (
        <TableRow key={row.key} row={row} columns={columns} layout={layout} isLast={index === rows.length - 1} />
      )),
    ],
  };
}

export function getTriggerTableContent(view: AnalysisView, options: TableOptions): ListContent {
  const { t, catalog } = view.context;
  return getTableContent(
    {
      nameTitles: [t('analysis.columns.allergen'), t('analysis.columns.symptom')],
      columns: [...TRIGGER_COLUMNS, createEvidenceColumn(view.result.analysis.triggers)],
      rows: listTriggerPairs(view).map((pair) => ({
        key: createKey('pair', pair.allergenId, pair.fieldId),
        pair,
        names: [catalog.getAllergenName(pair.allergenId), getSymptomName(view.result, pair.fieldId)],
        isBold: pair.evidence === 'robust',
        onPress: () => openFinding(pair),
      })),
      testedPairCount: view.result.analysis.testedPairCount,
      topics: [
        'cohensD',
        'pValue',
        'triggerOddsRatio',
        'triggerGroups',
        'interval',
        'bestWindow',
        'correctedPValue',
        'missing',
      ],
    },
    options,
  );
}

export function getMedicationTableContent(view: AnalysisView, options: TableOptions): ListContent {
  const { t, catalog } = view.context;
  return getTableContent(
    {
      nameTitles: [t('analysis.columns.medication'), t('analysis.columns.allergen'), t('analysis.columns.symptom')],
      columns: MEDICATION_COLUMNS,
      rows: listMedicationPairs(view).map((pair) => ({
        key: createKey('pair', pair.medicationId, pair.allergenId, pair.fieldId),
        pair,
        names: [
          catalog.getMedicationName(pair.medicationId),
          catalog.getAllergenName(pair.allergenId),
          getSymptomName(view.result, pair.fieldId),
        ],
      })),
      testedPairCount: view.result.analysis.medications.filter(({ comparison }) => comparison.isSufficient).length,
      topics: ['cohensD', 'pValue', 'medicationOddsRatio', 'medicationGroups', 'interval', 'missing'],
    },
    options,
  );
}
