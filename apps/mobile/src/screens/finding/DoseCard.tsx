import type { FindingDetail } from '@catkin/core';
import type { ReactElement } from 'react';
import { MeanBars } from '../../components/charts/MeanBars';
import { useTextContext } from '../../hooks/use-text-context';
import { formatWindow } from '../../i18n/statistics-text';
import { ChartCard } from './ChartCard';

export function DoseCard({ detail: { doseGroups, window } }: { detail: FindingDetail }): ReactElement | null {
  const context = useTextContext();
  const { t } = context;
  const exposedGroupCount = doseGroups.filter(({ level }) => level !== 'none').length;
  if (exposedGroupCount === 0) return null;
  return (
    <ChartCard
      title={t('analysis.finding.dose.title')}
      subtitle={t('analysis.finding.dose.subtitle', { window: formatWindow(context, window) })}
      footnote={t(`analysis.finding.dose.${exposedGroupCount === 1 ? 'tooFew' : 'caution'}`)}
    >
      <MeanBars
        bars={doseGroups.map(({ level, mean, count }) => ({
          label: t(`analysis.finding.dose.${level}`),
          mean,
          entryCount: count,
          isReference: level === 'none',
        }))}
      />
    </ChartCard>
  );
}
