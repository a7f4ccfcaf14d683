import {
  collectDailyMaxima,
  collectDates,
  collectExposureDates,
  listPeriodDayShares,
  listPeriodMeans,
  splitIntoPeriods,
} from '@catkin/core';
import type { ChartBlock, ChartPeriods, ReportSection, TriggerFinding } from '@catkin/core';
import type { TextContext } from '../record-text';
import { createNameList, joinSegments } from '../text-segments';
import type { ReportData } from './report-data';

const AXIS_LABEL_COUNT = 7;
const MAX_ALLERGEN_STRIP_COUNT = 3;

function listAxisLabels(
  { formatter }: TextContext,
  { startDates, daysPerPeriod }: ChartPeriods,
): ChartBlock['axisLabels'] {
  const step = Math.ceil(startDates.length / AXIS_LABEL_COUNT);
  const style = daysPerPeriod === 1 ? 'dayMonth' : 'dayMonthYear';
  return startDates.flatMap((date, periodIndex) =>
    periodIndex % step === 0 ? { periodIndex, text: formatter.formatDate(date, style) } : [],
  );
}

/** One chart per rated symptom, over strips for the allergens of its consistent findings and for medication. */
export function createChartSection(
  context: TextContext,
  { range, records, symptomFields }: ReportData,
  consistentFindings: TriggerFinding[],
): ReportSection {
  const { t, catalog } = context;
  const periods = splitIntoPeriods(range);
  const axisLabels = listAxisLabels(context, periods);
  const medicationStrip = {
    label: t('common.recordTypes.intakes'),
    dayShares: listPeriodDayShares(collectDates(records.intakes), periods),
  };
  const createAllergenStrip = ({ allergenIds }: TriggerFinding): ChartBlock['strips'][number] => ({
    label: joinSegments(createNameList(allergenIds.map(catalog.getAllergenName), t('analysis.or'))),
    dayShares: listPeriodDayShares(collectExposureDates(records, allergenIds), periods),
  });

  const blocks = symptomFields.flatMap(({ id, name }): ChartBlock[] => {
    const maximaByDate = collectDailyMaxima(records.entries, id);
    const maxima = [...maximaByDate.values()];
    if (maxima.length === 0) return [];
    const summary = t('report.charts.summary', {
      ratedCount: maxima.length,
      symptomCount: maxima.filter((rating) => rating > 0).length,
      highest: maxima.reduce((highest, rating) => Math.max(highest, rating)),
    });
    const findings = consistentFindings.filter(({ pair }) => pair.fieldId === id).slice(0, MAX_ALLERGEN_STRIP_COUNT);
    const strips = [...findings.map(createAllergenStrip), ...(records.intakes.length > 0 ? [medicationStrip] : [])];
    return [
      { type: 'chart', title: name, summary, ratings: listPeriodMeans(maximaByDate, periods), axisLabels, strips },
    ];
  });

  const description = t('report.charts.description', { count: periods.daysPerPeriod });
  return { title: t('report.charts.title'), description, blocks };
}
