// Landing by 05:20, with these signatures:
//   analyzeDiaryInSteps(input: AnalysisInput): Generator<AnalysisProgress, Analysis>  (cancel by not calling next)
//   analyzeDiary(input: AnalysisInput): Analysis
//   getFindingDetail(input: AnalysisInput, pair: TriggerPair): FindingDetail
export type { Interval } from '../statistics/interval';
export type * from './analysis-types';
export { getStrength } from './effect-size';
export type * from './finding-types';
export { getAnalysisLoadRange } from './load-range';
export { listMedicationFindings } from './medication-findings';
export { MIN_GROUP_SIZE, SIGNIFICANCE_LEVEL } from './thresholds';
export { getTriggerFinding, listTriggerFindings } from './trigger-findings';
export { isSameWindow } from './windows';
