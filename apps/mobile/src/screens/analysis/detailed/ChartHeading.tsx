import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { CellTitle } from '../CellTitle';

export function ChartHeading({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <CellTitle title={title} isHeading>
      <AppText variant="detail" color="onSurfaceVariant">
        {t('analysis.charts.scale')}
      </AppText>
    </CellTitle>
  );
}
