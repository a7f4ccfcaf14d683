import type { LocalDate } from '../diary';
import type { Effect, MedicationPair, TimeWindow, TriggerPair, WindowComparison } from './analysis-types';

/** |d| from 0.2, from 0.5 and from 0.8. */
export type Strength = 'weak' | 'moderate' | 'strong';

/** `consistent` is a robust pair, `uncertain` a tentative or confounded one, and `lower` one with d ≤ −0.2. */
export type FindingSection = 'consistent' | 'uncertain' | 'lower';

export type UncertaintyReason = { type: 'chance' } | { type: 'confounded'; allergenId: string };

/** One sentence of the Simple level. */
export interface TriggerFinding {
  pair: TriggerPair;
  section: FindingSection;
  /** The pair's allergen, then those inseparable from it: "milk or lactose". */
  allergenIds: string[];
  strength: Strength;
  /** The means to show: the profile window where that is a finding, otherwise the robust window. */
  comparison: WindowComparison;
  /** The effect of `comparison`. */
  effect: Effect;
  /** The delay to show: `robustWindow` for a robust pair, otherwise `bestWindow`. */
  delay: TimeWindow;
  /** Non-null exactly when `section` is `uncertain`. */
  reason: UncertaintyReason | null;
}

/** Each section is ranked by |d|, largest first. */
export type TriggerFindings = Record<FindingSection, TriggerFinding[]>;

/** `higher` must never be worded as "worse": people take medication on bad days. */
export type MedicationOutcome = 'helps' | 'noClearDifference' | 'higher';

export interface MedicationFinding {
  pair: MedicationPair;
  outcome: MedicationOutcome;
  /** Null exactly when `outcome` is `noClearDifference`. */
  strength: Strength | null;
}

/** Each outcome is ranked by |d|, largest first. Insufficient pairs are left out. */
export type MedicationFindings = Record<MedicationOutcome, MedicationFinding[]>;

export interface MedicationFilter {
  medicationId?: string;
  allergenId?: string;
}

/** `none` is the unexposed group. The others are exposed entries below, at and above their median dose. */
export type DoseLevel = 'none' | 'below' | 'median' | 'above';

export interface DoseGroup {
  level: DoseLevel;
  count: number;
  mean: number;
}

export interface DailyRating {
  date: LocalDate;
  /** Mean rating of the symptom on `date`, or null when it was not rated. */
  meanRating: number | null;
  /** Whether the allergen was logged on `date`. */
  hasExposure: boolean;
}

export interface ExposedDay {
  date: LocalDate;
  /** The exposed, rated entries on `date`. */
  entryCount: number;
  meanRating: number;
}

export interface FindingDetail {
  /** The window behind `doseGroups` and `exposedDays`: that of the pair's finding, or else the profile window. */
  window: TimeWindow;
  /** The groups that have `MIN_GROUP_SIZE` entries, in the order none, below, median, above. */
  doseGroups: DoseGroup[];
  /** Every date from the first to the last rating or exposure in the range, ascending. */
  dailyRatings: DailyRating[];
  /** The days behind the finding, newest first. */
  exposedDays: ExposedDay[];
}
