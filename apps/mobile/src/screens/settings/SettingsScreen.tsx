import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { DataSection } from './DataSection';
import { DiarySection } from './DiarySection';
import { PrivacySection } from './PrivacySection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isInTabs header={<ScreenHeader title={t('common.tabs.settings')} />}>
      <DiarySection />
      <PrivacySection />
      <DataSection />
      <ListCard>
        <ListRow
          icon="information-circle-outline"
          title={t('settings.about.title')}
          onPress={() => router.navigate('/about')}
        />
      </ListCard>
    </Screen>
  );
}
