import { SIGNIFICANCE_LEVEL, type Interval, type OddsRatio, type TimeWindow } from '@catkin/core';
import type { TextContext } from './record-text';

export const MISSING_VALUE = '–';

const P_VALUE_RESOLUTION = 0.001;
const RATIO_LIMITS = { lower: 0.01, upper: 999 };

export function formatMean({ formatter }: TextContext, mean: number | null): string {
  return mean === null ? MISSING_VALUE : formatter.formatNumber(mean, 1);
}

/** "+1.5" */
export function formatChange(context: TextContext, change: number | null): string {
  const isIncrease = change !== null && Number(change.toFixed(1)) > 0;
  return `${isIncrease ? '+' : ''}${formatMean(context, change)}`;
}

export function formatCohensD({ formatter }: TextContext, cohensD: number | null): string {
  return cohensD === null ? MISSING_VALUE : formatter.formatNumber(cohensD, 2);
}

export function formatPValue({ formatter }: TextContext, pValue: number | null): string {
  if (pValue === null) return MISSING_VALUE;
  if (pValue < P_VALUE_RESOLUTION) return `<${formatter.formatNumber(P_VALUE_RESOLUTION)}`;
  if (pValue >= SIGNIFICANCE_LEVEL) return formatter.formatNumber(pValue, pValue < 0.1 ? 3 : 2);
  // A significant p such as 0.0498 must not round up to the significance level.
  return formatter.formatNumber(Math.min(pValue, SIGNIFICANCE_LEVEL - P_VALUE_RESOLUTION), 3);
}

function formatRatio({ formatter }: TextContext, ratio: number): string {
  if (ratio < RATIO_LIMITS.lower) return `<${formatter.formatNumber(RATIO_LIMITS.lower)}`;
  if (ratio > RATIO_LIMITS.upper) return `>${formatter.formatNumber(RATIO_LIMITS.upper)}`;
  return formatter.formatNumber(ratio, ratio < 10 ? 2 : 1);
}

export function formatOddsRatio(context: TextContext, oddsRatio: OddsRatio): string {
  if (oddsRatio.status !== 'estimated') return context.t(`analysis.table.${oddsRatio.status}`);
  // Without a bounded interval, the data does not determine the value.
  return oddsRatio.interval ? formatRatio(context, oddsRatio.value) : context.t('analysis.table.notEstimable');
}

function formatInterval(
  context: TextContext,
  interval: Interval | null,
  formatBound: (context: TextContext, bound: number) => string,
): string {
  if (interval === null) return MISSING_VALUE;
  const [lower, upper] = [interval.lower, interval.upper].map((bound) => formatBound(context, bound));
  return context.t('analysis.interval', { lower, upper });
}

export function formatCohensDInterval(context: TextContext, interval: Interval | null): string {
  return formatInterval(context, interval, formatCohensD);
}

export function formatOddsRatioInterval(context: TextContext, oddsRatio: OddsRatio): string {
  return formatInterval(context, oddsRatio.status === 'estimated' ? oddsRatio.interval : null, formatRatio);
}

export function formatHours({ formatter }: TextContext, hours: number): string {
  return formatter.formatNumber(Number(hours.toFixed(2)));
}

/** "6–24 h" */
export function formatWindow(context: TextContext, window: TimeWindow | null): string {
  if (window === null) return MISSING_VALUE;
  const [start, end] = [window.startHours, window.endHours].map((hours) => formatHours(context, hours));
  return context.t('analysis.window', { start, end });
}
