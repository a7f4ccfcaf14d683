import type { Analysis } from '@catkin/core';
import { useWindowDimensions } from 'react-native';
import { useAnalysisStore } from '../../store/analysis-store';
import type { AnalysisView, ListContent } from './analysis-view';
import { listBeforeAfterRows } from './before-after-rows';
import { listDetailedMedicationRows, listDetailedTriggerRows } from './detailed/chart-rows';
import { createRow } from './list-rows';
import { NoRecords, type MissingRecords } from './NoRecords';
import { getMedicationTableContent, getTriggerTableContent } from './scientific/table-content';
import { listSimpleMedicationRows } from './simple/medication-rows';
import { listSimpleTriggerRows } from './simple/trigger-rows';

function findMissingRecords(analysis: Analysis, needsMedication: boolean): MissingRecords | null {
  if (analysis.entryCount === 0) return 'entries';
  if (needsMedication && analysis.medicationIds.length === 0) return 'medications';
  return analysis.allergenIds.length === 0 ? 'allergens' : null;
}

/** Returns the rows of the selected tab and level, or null without a `view`. */
export function useListContent(view: AnalysisView | undefined): ListContent | null {
  const { tab, level, sort } = useAnalysisStore();
  const window = useWindowDimensions();
  if (view === undefined) return null;

  const isMedication = tab === 'medication';
  const missingRecords = findMissingRecords(view.result.analysis, isMedication);
  if (missingRecords !== null) {
    // The ratings around a dose need no allergen.
    const otherRows = isMedication && missingRecords === 'allergens' ? listBeforeAfterRows(view) : [];
    return { rows: [createRow('empty', <NoRecords missingRecords={missingRecords} />), ...otherRows] };
  }

  switch (level) {
    case 'simple':
      return { rows: isMedication ? listSimpleMedicationRows(view) : listSimpleTriggerRows(view) };
    case 'detailed':
      return { rows: isMedication ? listDetailedMedicationRows(view) : listDetailedTriggerRows(view) };
    case 'scientific':
      return (isMedication ? getMedicationTableContent : getTriggerTableContent)(view, { sort, window });
  }
}
