import { listMedicationFindings, type MedicationFinding } from '@catkin/core';
import type { ReactElement } from 'react';
import { listComparisonBars } from '../../../components/charts/mean-bar';
import { getMedicationCaveat, getMedicationSentence } from '../../../i18n/analysis-text';
import { getSymptomName } from '../../../services/analysis-service';
import { createKey, listAllergyIds, type AnalysisView } from '../analysis-view';
import { listBeforeAfterRows } from '../before-after-rows';
import { createRow, listCardRows, listSectionRows } from '../list-rows';
import { Note } from '../Note';
import { DetailCell } from './DetailCell';
import { FindingCard } from './FindingCard';
import { listMedicationGapRows } from './gap-rows';
import { formatSymptomNames, formatTreatment, groupByTreatment } from '../treatments';

function createFindingRow({ context, result }: AnalysisView, finding: MedicationFinding): ReactElement {
  const { medicationId, allergenId, fieldId, comparison } = finding.pair;
  return createRow(
    createKey('finding', medicationId, allergenId, fieldId),
    <FindingCard
      sentence={getMedicationSentence(context, finding, getSymptomName(result, fieldId))}
      caveat={getMedicationCaveat(context, finding)}
      bars={finding.outcome === 'helps' ? listComparisonBars(context, comparison, 'treatment') : undefined}
    />,
  );
}

function listAllergyRows(view: AnalysisView, allergenId: string, findings: MedicationFinding[]): ReactElement[] {
  const { t, catalog } = view.context;
  return listSectionRows(
    createKey('allergy', allergenId),
    t('analysis.medication.allergy', { allergen: catalog.getAllergenName(allergenId) }),
    findings.filter(({ pair }) => pair.allergenId === allergenId).map((finding) => createFindingRow(view, finding)),
  );
}

function listUnclearRows(view: AnalysisView, findings: MedicationFinding[]): ReactElement[] {
  if (findings.length === 0) return [];
  const { t } = view.context;
  const cells = groupByTreatment(findings.map(({ pair }) => pair)).map(([key, pairs]) => (
    <DetailCell
      key={key}
      title={formatTreatment(view.context, pairs[0])}
      details={[
        formatSymptomNames(
          view,
          pairs.map(({ fieldId }) => fieldId),
        ),
      ]}
    />
  ));
  const note = <Note key="note" text={t('analysis.medication.unclearNote')} />;
  return listSectionRows('unclear', t('analysis.medication.unclearSection'), listCardRows('unclear', [note, ...cells]));
}

export function listSimpleMedicationRows(view: AnalysisView): ReactElement[] {
  const { analysis } = view.result;
  const { helps, higher, noClearDifference } = listMedicationFindings(analysis, view.filter);
  const findingRows = [
    ...listAllergyIds(analysis).flatMap((allergenId) => listAllergyRows(view, allergenId, [...helps, ...higher])),
    ...listUnclearRows(view, noClearDifference),
  ];
  const gapRows = listMedicationGapRows(view);
  const beforeAfterRows = listBeforeAfterRows(view);
  // Without a result, the reason for that comes first.
  return findingRows.length === 0 ? [...gapRows, ...beforeAfterRows] : [...findingRows, ...beforeAfterRows, ...gapRows];
}
