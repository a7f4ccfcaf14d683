import { getTriggerFinding, isSameWindow, type Comparison, type TriggerPair } from '@catkin/core';
import type { ReactElement } from 'react';
import { ChangeColumns } from '../../components/charts/ChangeColumns';
import { useTextContext } from '../../hooks/use-text-context';
import { getShownDelay } from '../../i18n/analysis-text';
import { formatWindow } from '../../i18n/statistics-text';
import { ChartCard } from './ChartCard';

function getChange({ test, control, isSufficient }: Comparison): number | null {
  return isSufficient && test.mean !== null && control.mean !== null ? test.mean - control.mean : null;
}

/** Compares the four windows. Only a link with higher ratings has its delay highlighted. */
export function WindowsCard({ pair }: { pair: TriggerPair }): ReactElement | null {
  const context = useTextContext();
  const { t } = context;
  const finding = getTriggerFinding(pair);
  const delay = finding && getShownDelay(finding);
  const delayIndex = pair.windowComparisons.findIndex(({ window }) => delay && isSameWindow(window, delay));
  const columns = pair.windowComparisons.map((comparison, index) => {
    const hours = formatWindow(context, comparison.window);
    return {
      label: index === 0 ? `${t('analysis.finding.windows.typical')}\n${hours}` : hours,
      change: getChange(comparison),
      isHighlighted: index === delayIndex,
    };
  });
  if (columns.every(({ change }) => change === null)) return null;

  return (
    <ChartCard
      title={t(`analysis.finding.windows.${delay ? 'title' : 'neutralTitle'}`)}
      subtitle={t('analysis.finding.windows.subtitle')}
      footnote={columns.some(({ change }) => change === null) ? t('analysis.finding.windows.insufficient') : undefined}
    >
      <ChangeColumns columns={columns} />
    </ChartCard>
  );
}
