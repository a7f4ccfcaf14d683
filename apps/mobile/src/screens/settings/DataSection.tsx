import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { ExportBackupRow } from '../backup/ExportBackupRow';
import { ImportBackupRow } from '../backup/ImportBackupRow';
import { WipeDialog } from '../lock/WipeDialog';

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const [isWipeOpen, setIsWipeOpen] = useState(false);
  return (
    <Section title={t('settings.sections.data')}>
      <ListCard>
        <ListRow
          icon="document-text-outline"
          title={t('settings.share.title')}
          detail={t('settings.share.detail')}
          onPress={() => router.navigate('/share')}
        />
        <ExportBackupRow />
        <ImportBackupRow />
        <ListRow isDestructive icon="trash-outline" title={t('lock.wipe.action')} onPress={() => setIsWipeOpen(true)} />
      </ListCard>
      {isWipeOpen && <WipeDialog onClose={() => setIsWipeOpen(false)} />}
    </Section>
  );
}
