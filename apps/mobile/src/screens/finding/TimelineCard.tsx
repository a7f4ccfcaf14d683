import { listPeriodDayShares, listPeriodMeans, splitIntoPeriods, type DailyRating } from '@catkin/core';
import type { ReactElement } from 'react';
import { RatingLine } from '../../components/charts/RatingLine';
import { useTextContext } from '../../hooks/use-text-context';
import { formatMean } from '../../i18n/statistics-text';
import { ChartCard } from './ChartCard';

interface TimelineCardProps {
  dailyRatings: DailyRating[];
  symptomName: string;
  allergenName: string;
}

/** The symptom over time. A long range is drawn in periods of several days, so that it stays readable. */
export function TimelineCard({ dailyRatings, symptomName, allergenName }: TimelineCardProps): ReactElement | null {
  const context = useTextContext();
  const { t, formatter } = context;
  const meansByDate = new Map(
    dailyRatings.flatMap(({ date, meanRating }) => (meanRating === null ? [] : [[date, meanRating] as const])),
  );
  if (meansByDate.size === 0) return null;

  const exposureDates = new Set(dailyRatings.filter(({ hasExposure }) => hasExposure).map(({ date }) => date));
  const range = { startDate: dailyRatings[0].date, endDate: dailyRatings[dailyRatings.length - 1].date };
  const periods = splitIntoPeriods(range);
  const dateStyle = periods.daysPerPeriod === 1 ? 'dayMonth' : 'dayMonthYear';
  return (
    <ChartCard
      title={t('analysis.finding.timeline.title', { symptom: symptomName })}
      subtitle={t('analysis.finding.timeline.subtitle', { count: periods.daysPerPeriod })}
    >
      <RatingLine
        means={listPeriodMeans(meansByDate, periods)}
        exposureShares={listPeriodDayShares(exposureDates, periods)}
        startLabel={formatter.formatDate(range.startDate, dateStyle)}
        endLabel={formatter.formatDate(range.endDate, dateStyle)}
        markLabel={allergenName}
        description={t('analysis.finding.timeline.spoken', {
          range: formatter.formatDateRange(range),
          lowest: formatMean(context, Math.min(...meansByDate.values())),
          highest: formatMean(context, Math.max(...meansByDate.values())),
          exposureDayCount: exposureDates.size,
          dayCount: periods.dayCount,
        })}
      />
    </ChartCard>
  );
}
