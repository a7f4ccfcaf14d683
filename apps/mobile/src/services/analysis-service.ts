import {
  ALLERGENS,
  analyzeDiaryInSteps,
  getAnalysisLoadRange,
  type Analysis,
  type AnalysisInput,
  type DateRange,
} from '@catkin/core';
import type { AppDependencies } from './dependencies';
import { resolveRange, type RangeSelection } from './range-service';
import { yieldToUi } from './yield-to-ui';

/** How long the analysis runs before the UI gets a turn. The step that crosses this limit still finishes. */
const TIME_SLICE_MS = 16;

export interface AnalysisResult {
  range: DateRange;
  /** The records behind `analysis`. They start some days before `range`. */
  input: AnalysisInput;
  analysis: Analysis;
}

interface AnalysisOptions extends Pick<AnalysisInput, 'skipsMedicationPairs'> {
  signal?: AbortSignal;
  /** Receives the completed share, from 0 to 1, before each time slice. */
  onProgress?: (fraction: number) => void;
}

async function loadAnalysisInput({ repository, clock }: AppDependencies, range: DateRange): Promise<AnalysisInput> {
  const allergens = [...(await repository.list('customAllergens')), ...ALLERGENS];
  return {
    records: await repository.listInRange(getAnalysisLoadRange(range, allergens)),
    symptomFields: await repository.list('symptomFields'),
    firstTimestamp: (await repository.getBounds())?.firstTimestamp ?? null,
    allergens,
    range,
    nowMs: clock.getNowMs(),
  };
}

async function analyzeInTimeSlices(input: AnalysisInput, { signal, onProgress }: AnalysisOptions): Promise<Analysis> {
  const steps = analyzeDiaryInSteps(input);
  let fraction = 0;
  while (true) {
    await yieldToUi(signal);
    onProgress?.(fraction);
    const deadlineMs = performance.now() + TIME_SLICE_MS;
    do {
      const step = steps.next();
      if (step.done) return step.value;
      fraction = step.value.fraction;
    } while (performance.now() < deadlineMs);
  }
}

/** Loads and analyses the dates of `selection` without blocking the UI. Rejects once `options.signal` is aborted. */
export async function runAnalysis(
  dependencies: AppDependencies,
  selection: RangeSelection,
  options: AnalysisOptions = {},
): Promise<AnalysisResult> {
  const range = await resolveRange(dependencies, selection);
  const { skipsMedicationPairs } = options;
  const input = { ...(await loadAnalysisInput(dependencies, range)), skipsMedicationPairs };
  return { range, input, analysis: await analyzeInTimeSlices(input, options) };
}

export function getSymptomName({ input }: AnalysisResult, fieldId: string): string {
  return input.symptomFields.find(({ id }) => id === fieldId)?.name ?? '';
}
