import { addDays, getLocalDate, type LocalDate } from '../diary';
import type { Analysis, AnalysisInput, AnalysisProgress, AnalysisStage } from './analysis-types';
import { listBeforeAfterSummaries } from './before-after';
import { findCoupledAllergenGroups } from './coupled-allergens';
import { listDataGaps } from './data-gaps';
import { createDesign } from './design';
import { checkEvidence } from './evidence';
import { createMedicationPairs } from './medication-table';
import { mapYields } from './map-yields';
import { RUN_IN_DAYS } from './thresholds';
import { createTimeline, type Timeline } from './timeline';
import { createTableRows, type TableRow } from './trigger-table';

/** The part of the progress bar that each stage fills. */
const STAGE_SPANS: Record<AnalysisStage, { start: number; end: number }> = {
  preparation: { start: 0, end: 0.05 },
  table: { start: 0.05, end: 0.25 },
  evidence: { start: 0.25, end: 0.6 },
  medications: { start: 0.6, end: 1 },
};

function getProgress(stage: AnalysisStage, stageFraction: number): AnalysisProgress {
  const { start, end } = STAGE_SPANS[stage];
  return { stage, fraction: start * (1 - stageFraction) + end * stageFraction };
}

function getRunInEndDate({ firstTimestamp, runInEndMs }: Timeline, nowMs: number): LocalDate | null {
  return firstTimestamp === null || nowMs >= runInEndMs ? null : addDays(getLocalDate(firstTimestamp), RUN_IN_DAYS);
}

/**
 * Analyses a diary in small steps. To cancel, stop calling `next`. There can be hundreds of steps, most under a
 * millisecond, so run several before giving way to the UI.
 */
export function* analyzeDiaryInSteps(input: AnalysisInput): Generator<AnalysisProgress, Analysis> {
  const timeline = createTimeline(input);
  yield getProgress('preparation', 1);

  const design = createDesign(timeline);
  const table: TableRow[][] = [];
  yield getProgress('table', 0);
  for (const field of design.fields) {
    table.push(createTableRows(design, field));
    yield getProgress('table', table.length / design.fields.length);
  }

  const triggers = yield* mapYields(checkEvidence(design, table), (fraction) => getProgress('evidence', fraction));
  const medications = input.skipsMedicationPairs
    ? []
    : yield* mapYields(createMedicationPairs(design), (fraction) => getProgress('medications', fraction));
  const beforeAfter = listBeforeAfterSummaries(design);
  yield getProgress('medications', 1);

  return {
    allergenIds: design.allergens.map(({ id }) => id),
    fieldIds: design.fields.map(({ id }) => id),
    medicationIds: design.medications.map(({ id }) => id),
    entryCount: design.entryTimes.length,
    loggedDayCount: new Set(design.entryDates).size,
    testedPairCount: triggers.filter(({ comparison }) => comparison.isSufficient).length,
    triggers,
    medications,
    beforeAfter,
    diagnosis: {
      runInEndDate: getRunInEndDate(design, input.nowMs),
      gaps: listDataGaps(design, table),
      coupledAllergenGroups: findCoupledAllergenGroups(design.allergens),
    },
  };
}

/** Runs every step at once. */
export function analyzeDiary(input: AnalysisInput): Analysis {
  const steps = analyzeDiaryInSteps(input);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
