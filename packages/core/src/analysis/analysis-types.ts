import type { Allergen, DateRange, LocalDate, SymptomField, TimedRecords, Timestamp } from '../diary';
import type { Interval } from '../statistics/interval';

export interface AnalysisInput {
  /** The whole diary, or only the records of `getAnalysisLoadRange(range, allergens)`. The result is the same. */
  records: TimedRecords;
  /** Archived fields included. */
  symptomFields: readonly SymptomField[];
  /** Catalogue and custom allergens. Those without an exposure or a linked food are skipped. */
  allergens: readonly Allergen[];
  /** Selects symptom entries by wall-clock date. Defaults to the whole diary. */
  range?: DateRange;
  /** Records after this instant are ignored. */
  nowMs: number;
  /** The earliest timed record of the whole diary, which starts the run-in. Defaults to the earliest in `records`. */
  firstTimestamp?: Timestamp | null;
  /**
   * Leaves `Analysis.medications` empty and changes nothing else. Those pairs need one regression each, which is
   * three quarters of the time on a large diary, so a view that shows triggers only should set this.
   */
  skipsMedicationPairs?: boolean;
  /** Items that get their pairs even without a record in the range. Such pairs are insufficient. */
  alwaysIncluded?: { allergenIds: string[]; medicationIds: string[] };
}

export type AnalysisStage = 'preparation' | 'table' | 'evidence' | 'medications';

export interface AnalysisProgress {
  /** The stage of the step that has just finished. */
  stage: AnalysisStage;
  /** Completed share of the whole analysis, from 0 to 1. Never decreases. */
  fraction: number;
}

/** Hours from an exposure to a symptom entry. Both bounds are inclusive. */
export interface TimeWindow {
  startHours: number;
  endHours: number;
}

export interface GroupSummary {
  count: number;
  /** Mean rating, or null when `count` is 0. */
  mean: number | null;
}

export interface Effect {
  /** Positive when the test group has the higher mean. */
  cohensD: number;
  /** 95% confidence interval of `cohensD`. */
  interval: Interval;
  /** Two-sided p-value of Welch's t-test. */
  pValue: number;
}

export interface Comparison {
  /** The exposed entries of a trigger pair, or the treated entries of a medication pair. */
  test: GroupSummary;
  /** The unexposed or untreated entries. */
  control: GroupSummary;
  /** Whether both groups have `MIN_GROUP_SIZE` entries. */
  isSufficient: boolean;
  /** Null when `isSufficient` is false or neither group varies. */
  effect: Effect | null;
}

export interface WindowComparison extends Comparison {
  window: TimeWindow;
}

/** An adjusted odds ratio with its 95% interval. Above 1 means higher ratings. A null `interval` is unbounded. */
export type OddsRatio =
  | { status: 'estimated'; value: number; interval: Interval | null }
  | { status: 'insufficient' }
  | { status: 'notEstimable' };

export type Evidence = 'insufficient' | 'robust' | 'confounded' | 'tentative' | 'none';

export interface TriggerPair {
  allergenId: string;
  fieldId: string;
  /** The comparison in the allergen's profile window: the counts, means, d and p of the pair. */
  comparison: WindowComparison;
  /** Four comparisons: the profile window, then 0–6, 6–24 and 24–72 h. */
  windowComparisons: WindowComparison[];
  /** The window with the largest |d|, or null when no window has an effect. */
  bestWindow: TimeWindow | null;
  oddsRatio: OddsRatio;
  evidence: Evidence;
  /** The window that passed the evidence check. Non-null exactly when `evidence` is `robust`. */
  robustWindow: TimeWindow | null;
  /** Adjusted for other allergens, runs of ratings and multiple testing. Null when the pair was not tested. */
  correctedPValue: number | null;
  /** The robust allergen that may explain this pair. Non-null exactly when `evidence` is `confounded`. */
  confoundingAllergenId: string | null;
  /** The allergens that the data cannot distinguish from this one. Empty unless `evidence` is `robust`. */
  inseparableAllergenIds: string[];
}

/** Treated against untreated entries, among those exposed to `allergenId`. A negative d means lower ratings. */
export interface MedicationPair {
  medicationId: string;
  allergenId: string;
  fieldId: string;
  comparison: Comparison;
  oddsRatio: OddsRatio;
}

/** Mean ratings around the doses that have a rating in the 24 h before and in the 24 h after. */
export interface BeforeAfterSummary {
  medicationId: string;
  fieldId: string;
  doseCount: number;
  /** Null when `doseCount` is below `MIN_GROUP_SIZE`. */
  means: { before: number; after: number } | null;
}

/**
 * Why an allergen has too few entries in a group.
 * - `fewEntries`: more logging will help.
 * - `runIn`: unexposed entries exist, but in the first week, where they do not count.
 * - `loggedDaily`: it is logged so often that hardly any entry is unexposed.
 * - `windowBetweenEntries`: it is logged often enough, but its short window falls between the entries.
 */
export type DataGapCause = 'fewEntries' | 'runIn' | 'loggedDaily' | 'windowBetweenEntries';

export interface DataGap {
  allergenId: string;
  /** The fields whose pair is insufficient. */
  fieldIds: string[];
  cause: DataGapCause;
  /** In the pair that is closest to sufficient: `exposed` while that group is too small, then `unexposed`. */
  limitingGroup: 'exposed' | 'unexposed';
  /** The size of that group, below `MIN_GROUP_SIZE`: the 3 of "3 of 5". */
  entryCount: number;
  /** The allergen's profile window. */
  window: TimeWindow;
}

export interface DataDiagnosis {
  /** The date on which the first week ends, while it is still running; otherwise null. */
  runInEndDate: LocalDate | null;
  /** One per allergen with an insufficient pair, closest to sufficient first. Simple hides those pairs. */
  gaps: DataGap[];
  /** Groups of two or more allergen ids that were always logged together. */
  coupledAllergenGroups: string[][];
}

export interface Analysis {
  /** The analysed allergens, in input order. */
  allergenIds: string[];
  /** The analysed fields, by `order`. An archived field without a rating in the range is left out. */
  fieldIds: string[];
  /** The medications with an intake, sorted by id. */
  medicationIds: string[];
  /** Symptom entries in the range. */
  entryCount: number;
  /** Distinct dates of those entries. */
  loggedDayCount: number;
  /** Trigger pairs that are not insufficient. */
  testedPairCount: number;
  /** Every field with every allergen, grouped by field. */
  triggers: TriggerPair[];
  /** Every medication with every field and allergen, insufficient pairs included. */
  medications: MedicationPair[];
  /** Every medication with every field. */
  beforeAfter: BeforeAfterSummary[];
  diagnosis: DataDiagnosis;
}
