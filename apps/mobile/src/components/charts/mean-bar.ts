import type { Comparison } from '@catkin/core';
import type { TextContext } from '../../i18n/record-text';

export interface MeanBar {
  /** Unique within a chart. */
  label: string;
  mean: number;
  entryCount?: number;
  /** The group that the others are compared with. */
  isReference?: boolean;
}

const GROUP_NAMES = {
  exposure: { test: 'with', control: 'without' },
  // Beside both a medication and an allergen, "With" could refer to either.
  treatment: { test: 'treated', control: 'untreated' },
} as const;

export type ComparisonType = keyof typeof GROUP_NAMES;

/** Returns the bars of the test and the control group. A group without entries has no bar. */
export function listComparisonBars({ t }: TextContext, comparison: Comparison, type: ComparisonType): MeanBar[] {
  return (['test', 'control'] as const).flatMap((group) => {
    const { mean, count } = comparison[group];
    const label = t(`analysis.charts.${GROUP_NAMES[type][group]}`);
    return mean === null ? [] : { label, mean, entryCount: count, isReference: group === 'control' };
  });
}
