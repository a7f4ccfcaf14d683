/** The entries that each group of a comparison needs. */
export const MIN_GROUP_SIZE = 5;

/** A link is a finding when its p-value is below this level. */
export const SIGNIFICANCE_LEVEL = 0.05;

/** The smallest |d| of each strength. Below `weak` there is no link. */
export const MIN_EFFECT_SIZES = { weak: 0.2, moderate: 0.5, strong: 0.8 } as const;

/** Unexposed entries count only this long after the diary's first record, as earlier exposures are unknown. */
export const RUN_IN_DAYS = 7;
