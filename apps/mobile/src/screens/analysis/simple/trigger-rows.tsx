import { listTriggerFindings, type FindingSection, type TriggerFinding } from '@catkin/core';
import type { ReactElement } from 'react';
import { listComparisonBars } from '../../../components/charts/mean-bar';
import { EmptyState } from '../../../components/EmptyState';
import { formatDelay, getShownDelay, getTriggerCaveat, getTriggerSentence } from '../../../i18n/analysis-text';
import { getSymptomName } from '../../../services/analysis-service';
import { createKey, listTriggerPairs, type AnalysisView } from '../analysis-view';
import { createRow, listSectionRows } from '../list-rows';
import { Note } from '../Note';
import { openFinding } from '../open-finding';
import { FindingCard } from './FindingCard';
import { listCoupledRows, listTriggerGapRows } from './gap-rows';

function createFindingRow({ context, result }: AnalysisView, finding: TriggerFinding): ReactElement {
  const { pair, section } = finding;
  const delay = getShownDelay(finding);
  return createRow(
    createKey('finding', pair.allergenId, pair.fieldId),
    <FindingCard
      sentence={getTriggerSentence(context, finding, getSymptomName(result, pair.fieldId))}
      caveat={getTriggerCaveat(context, finding)}
      delay={delay && formatDelay(context, delay)}
      bars={section === 'consistent' ? listComparisonBars(context, finding.comparison, 'exposure') : undefined}
      onPress={() => openFinding(pair)}
    />,
  );
}

export function listSimpleTriggerRows(view: AnalysisView): ReactElement[] {
  const { t } = view.context;
  const findings = listTriggerFindings(view.result.analysis, view.filter.allergenId);
  const listFindingRows = (section: FindingSection): ReactElement[] =>
    listSectionRows(
      section,
      t(`analysis.sections.${section}`),
      findings[section].map((finding) => createFindingRow(view, finding)),
    );

  const rows = [...listFindingRows('consistent'), ...listFindingRows('uncertain')];
  if (rows.length > 0) {
    rows.push(createRow('advice', <Note text={t('analysis.advice')} />));
  } else if (listTriggerPairs(view).some(({ comparison }) => comparison.isSufficient)) {
    rows.push(
      createRow(
        'noFinding',
        <EmptyState
          icon="search-outline"
          title={t('analysis.noFinding.title')}
          message={t('analysis.noFinding.message')}
        />,
      ),
    );
  }
  return [...rows, ...listFindingRows('lower'), ...listTriggerGapRows(view), ...listCoupledRows(view)];
}
