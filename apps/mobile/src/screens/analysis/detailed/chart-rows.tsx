import type { MedicationPair, TriggerPair } from '@catkin/core';
import type { ComponentProps, ReactElement } from 'react';
import { listComparisonBars, type ComparisonType } from '../../../components/charts/mean-bar';
import {
  findSharedPattern,
  formatGroupProgress,
  getTableEvidenceLabel,
  getMinimumMessage,
} from '../../../i18n/analysis-text';
import { getSymptomName } from '../../../services/analysis-service';
import {
  createKey,
  getProgressCount,
  listMedicationPairs,
  listTriggerPairs,
  type AnalysisView,
} from '../analysis-view';
import { listBeforeAfterRows } from '../before-after-rows';
import { createRow, listCardRows } from '../list-rows';
import { Note } from '../Note';
import { openFinding } from '../open-finding';
import { formatTreatment } from '../treatments';
import { ChartCell } from './ChartCell';
import { ChartHeading } from './ChartHeading';

type CellProps = Omit<ComponentProps<typeof ChartCell>, 'bars'> & { key: string };

/** Returns one chart per symptom, with a pair of bars for each of `pairs` that has enough entries. */
function listChartRows<Pair extends TriggerPair | MedicationPair>(
  { context, result }: AnalysisView,
  pairs: Pair[],
  comparisonType: ComparisonType,
  getCellProps: (pair: Pair) => CellProps,
): ReactElement[] {
  const createCell = (pair: Pair): ReactElement => {
    const { key, ...props } = getCellProps(pair);
    if (pair.comparison.isSufficient) {
      return <ChartCell key={key} {...props} bars={listComparisonBars(context, pair.comparison, comparisonType)} />;
    }
    const progress = formatGroupProgress(context, getProgressCount(pair));
    return (
      <ChartCell
        key={key}
        {...props}
        bars={null}
        remark={`${context.t('analysis.evidence.insufficient')} · ${progress}`}
      />
    );
  };
  const chartRows = result.analysis.fieldIds.flatMap((fieldId) =>
    listCardRows(createKey('chart', fieldId), [
      <ChartHeading key="" title={getSymptomName(result, fieldId)} />,
      ...pairs.filter((pair) => pair.fieldId === fieldId).map(createCell),
    ]),
  );
  if (pairs.some(({ comparison }) => comparison.isSufficient)) return chartRows;
  return [createRow('minimum', <Note text={getMinimumMessage(context)} />), ...chartRows];
}

export function listDetailedTriggerRows(view: AnalysisView): ReactElement[] {
  const { triggers } = view.result.analysis;
  return listChartRows(view, listTriggerPairs(view), 'exposure', (pair) => {
    const label = getTableEvidenceLabel(view.context, pair, triggers);
    const isUncertain =
      ['tentative', 'confounded'].includes(pair.evidence) || findSharedPattern(triggers, pair) !== undefined;
    return {
      key: pair.allergenId,
      title: view.context.catalog.getAllergenName(pair.allergenId),
      badge: pair.evidence === 'robust' ? label : undefined,
      remark: isUncertain ? label : undefined,
      onPress: () => openFinding(pair),
    };
  });
}

export function listDetailedMedicationRows(view: AnalysisView): ReactElement[] {
  const chartRows = listChartRows(view, listMedicationPairs(view), 'treatment', (pair) => ({
    key: createKey(pair.medicationId, pair.allergenId),
    title: formatTreatment(view.context, pair),
  }));
  return [...chartRows, ...listBeforeAfterRows(view)];
}
