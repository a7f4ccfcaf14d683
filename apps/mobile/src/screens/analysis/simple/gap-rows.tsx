import type { DataGap, MedicationPair } from '@catkin/core';
import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { getMinimumMessage } from '../../../i18n/analysis-text';
import { formatWindow } from '../../../i18n/statistics-text';
import { AS_TEMPLATE, createNameList, fillTemplate } from '../../../i18n/text-segments';
import {
  createKey,
  getProgressCount,
  lacksTestEntries,
  listMedicationPairs,
  matchesFilter,
  type AnalysisView,
} from '../analysis-view';
import { createRow, listCardRows, listSectionRows } from '../list-rows';
import { Sentence } from '../Sentence';
import { DetailCell } from './DetailCell';
import { formatSymptomNames, formatTreatment, groupByTreatment } from '../treatments';

/** Returns the card for the pairs that Simple hides, or nothing when `cells` is empty. */
function listGapRows(
  { context }: AnalysisView,
  explanations: (string | false)[],
  cells: ReactElement[],
): ReactElement[] {
  if (cells.length === 0) return [];
  const header = <DetailCell key="" title={getMinimumMessage(context)} details={explanations} />;
  return listSectionRows('gaps', context.t('analysis.gaps.section'), listCardRows('gaps', [header, ...cells]));
}

/** Names the symptoms only when the others have enough entries. */
function describeGroup(
  view: AnalysisView,
  group: DataGap['limitingGroup'] | 'treated' | 'untreated',
  fieldIds: string[],
): string {
  const groupName = view.context.t(`analysis.gaps.groups.${group}`);
  const affectsEveryField = fieldIds.length === view.result.analysis.fieldIds.length;
  return affectsEveryField ? groupName : `${groupName} · ${formatSymptomNames(view, fieldIds)}`;
}

function createTriggerGapCell(view: AnalysisView, gap: DataGap): ReactElement {
  const { context } = view;
  const { t, catalog } = context;
  const { allergenId, fieldIds, cause } = gap;
  return (
    <DetailCell
      key={allergenId}
      title={catalog.getAllergenName(allergenId)}
      entryCount={gap.entryCount}
      details={[
        describeGroup(view, gap.limitingGroup, fieldIds),
        cause !== 'fewEntries' && t(`analysis.gaps.causes.${cause}`, { window: formatWindow(context, gap.window) }),
      ]}
    />
  );
}

export function listTriggerGapRows(view: AnalysisView): ReactElement[] {
  const { t, formatter } = view.context;
  const { gaps, runInEndDate } = view.result.analysis.diagnosis;
  const shownGaps = gaps.filter(({ allergenId }) => matchesFilter(allergenId, view.filter.allergenId));
  const isRunInRelevant = runInEndDate !== null || shownGaps.some(({ cause }) => cause === 'runIn');
  const explanations = [
    t('analysis.gaps.triggers'),
    isRunInRelevant && t('analysis.gaps.firstWeek'),
    runInEndDate !== null &&
      t('analysis.gaps.firstWeekEnd', { date: formatter.formatDate(runInEndDate, 'weekdayDayMonth') }),
  ];
  return listGapRows(
    view,
    explanations,
    shownGaps.map((gap) => createTriggerGapCell(view, gap)),
  );
}

export function listCoupledRows({ context: { t, catalog }, result, filter }: AnalysisView): ReactElement[] {
  const rows = result.analysis.diagnosis.coupledAllergenGroups
    .filter((allergenIds) => allergenIds.some((id) => matchesFilter(id, filter.allergenId)))
    .map((allergenIds) => {
      const allergens = createNameList(allergenIds.map(catalog.getAllergenName), t('analysis.and'));
      return createRow(
        createKey('coupled', ...allergenIds),
        <Card>
          <Sentence variant="body" segments={fillTemplate(t('analysis.gaps.coupled', AS_TEMPLATE), { allergens })} />
        </Card>,
      );
    });
  return listSectionRows('coupled', t('analysis.gaps.coupledSection'), rows);
}

/** Shows the progress of the first of `pairs`. */
function createMedicationGapCell(view: AnalysisView, key: string, pairs: MedicationPair[]): ReactElement {
  const [closestPair] = pairs;
  const entryCount = getProgressCount(closestPair);
  const group = lacksTestEntries(closestPair) ? 'treated' : 'untreated';
  return (
    <DetailCell
      key={key}
      title={formatTreatment(view.context, closestPair)}
      entryCount={entryCount}
      details={[
        describeGroup(
          view,
          group,
          pairs.map(({ fieldId }) => fieldId),
        ),
      ]}
    />
  );
}

export function listMedicationGapRows(view: AnalysisView): ReactElement[] {
  const hiddenPairs = listMedicationPairs(view)
    .filter(({ comparison }) => !comparison.isSufficient)
    .sort((left, right) => getProgressCount(right) - getProgressCount(left));
  const cells = groupByTreatment(hiddenPairs).map(([key, pairs]) => createMedicationGapCell(view, key, pairs));
  return listGapRows(view, [view.context.t('analysis.gaps.medication')], cells);
}
