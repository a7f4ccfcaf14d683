import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';

export function AnalysisScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isInTabs header={<ScreenHeader title={t('common.tabs.analysis')} />}>
      <Skeleton />
    </Screen>
  );
}
