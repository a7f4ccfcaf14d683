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

/** Returns the bars "With" and "Without". A group without entries has no bar. */
export function listComparisonBars({ t }: TextContext, { test, control }: Comparison, hasCounts = false): MeanBar[] {
  return [
    { ...test, label: t('analysis.charts.with'), isReference: false },
    { ...control, label: t('analysis.charts.without'), isReference: true },
  ].flatMap(({ mean, count, ...bar }) =>
    mean === null ? [] : { ...bar, mean, entryCount: hasCounts ? count : undefined },
  );
}
