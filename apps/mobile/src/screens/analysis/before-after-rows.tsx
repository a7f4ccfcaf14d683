import type { BeforeAfterSummary } from '@catkin/core';
import type { ReactElement } from 'react';
import { formatGroupProgress } from '../../i18n/analysis-text';
import { getSymptomName } from '../../services/analysis-service';
import { createKey, matchesFilter, type AnalysisView } from './analysis-view';
import { ChartCell } from './detailed/ChartCell';
import { ChartHeading } from './detailed/ChartHeading';
import { createRow, listCardRows, listSectionRows } from './list-rows';
import { Note } from './Note';

function createSummaryCell(
  { context, result }: AnalysisView,
  { fieldId, doseCount, means }: BeforeAfterSummary,
): ReactElement {
  const { t } = context;
  const bars = means && [
    { label: t('analysis.beforeAfter.before'), mean: means.before, isReference: true },
    { label: t('analysis.beforeAfter.after'), mean: means.after },
  ];
  return (
    <ChartCell
      key={fieldId}
      title={getSymptomName(result, fieldId)}
      remark={t('analysis.beforeAfter.doses', {
        doseCount: means ? doseCount : formatGroupProgress(context, doseCount),
      })}
      bars={bars}
    />
  );
}

/** Returns one card per medication, with each symptom's mean rating before and after a dose. */
export function listBeforeAfterRows(view: AnalysisView): ReactElement[] {
  const { t, catalog } = view.context;
  const { medicationIds, beforeAfter } = view.result.analysis;
  const cardRows = medicationIds
    .filter((medicationId) => matchesFilter(medicationId, view.filter.medicationId))
    .flatMap((medicationId) =>
      listCardRows(createKey('beforeAfter', medicationId), [
        <ChartHeading key="" title={catalog.getMedicationName(medicationId)} />,
        ...beforeAfter
          .filter((summary) => summary.medicationId === medicationId)
          .map((summary) => createSummaryCell(view, summary)),
      ]),
    );
  const note = createRow('beforeAfterNote', <Note text={t('analysis.beforeAfter.note')} />);
  return listSectionRows('beforeAfter', t('analysis.beforeAfter.title'), [note, ...cardRows]);
}
